import { definition, reference, type Catalog, type Family } from './catalog';
import type { DumpObject } from './dump-object';

const routine = {
  catalog: 'pg_proc',
  rank: 'routine',
  schema: 'o.pronamespace',
  owner: 'o.proowner',
  acl: ['proacl', 'f', 'ROUTINE'],
} satisfies Partial<Family>;

// Without OR REPLACE, a restore cannot quietly change a routine that the target already has.
const functions: Family = {
  ...routine,
  kind: `CASE o.prokind WHEN 'p' THEN 'PROCEDURE' ELSE 'FUNCTION' END`,
  sql: `regexp_replace(rtrim(pg_get_functiondef(o.oid), E'\\n'), ' OR REPLACE', '') || ';'`,
  where: `o.prokind <> 'a'`,
};

/** The settings of an aggregate's plain mode (no prefix) or of its moving one ("m"). */
const transition = (mode: '' | 'm') => [
  reference(`${mode}sfunc = `, `a.agg${mode}transfn`),
  reference(`${mode}stype = `, `a.agg${mode}transtype`, 'regtype'),
  `'${mode}sspace = ' || nullif(a.agg${mode}transspace, 0)`,
  `'${mode}initcond = ' || quote_literal(a.agg${mode}initval)`,
  reference(`${mode}finalfunc = `, `a.agg${mode}finalfn`),
  `CASE WHEN a.agg${mode}finalextra THEN '${mode}finalfunc_extra' END`,
  `'${mode}finalfunc_modify = ' || CASE nullif(a.agg${mode}finalmodify::text,
     CASE a.aggkind WHEN 'n' THEN 'r' ELSE 'w' END)
     WHEN 'r' THEN 'read_only' WHEN 's' THEN 'shareable' WHEN 'w' THEN 'read_write' END`,
];

export const operatorName = (oid: string): string => `
  (SELECT format('%s.%s', oprnamespace::regnamespace, oprname) FROM pg_operator WHERE oid = ${oid})`;

const aggregates: Family = {
  ...routine,
  // ALTER and COMMENT take the plain list of argument types only after this word.
  kind: `'ROUTINE'`,
  joins: 'JOIN pg_aggregate a ON a.aggfnoid = o.oid',
  sql: definition(
    `format('CREATE AGGREGATE %I.%I(%s)', home.nspname, o.proname,
       coalesce(nullif(pg_get_function_arguments(o.oid), ''), '*'))`,
    [
      ...transition(''),
      reference('combinefunc = ', 'a.aggcombinefn'),
      reference('serialfunc = ', 'a.aggserialfn'),
      reference('deserialfunc = ', 'a.aggdeserialfn'),
      ...transition('m'),
      reference('minvfunc = ', 'a.aggminvtransfn'),
      `'sortop = OPERATOR(' || ${operatorName('a.aggsortop')} || ')'`,
      `CASE a.aggkind WHEN 'h' THEN 'hypothetical' END`,
      `'parallel = ' || CASE o.proparallel WHEN 's' THEN 'safe' WHEN 'r' THEN 'restricted' END`,
    ],
  ),
};

const casts: Family = {
  catalog: 'pg_cast',
  rank: 'operator',
  kind: `'CAST'`,
  sql: `format('CREATE CAST %s %s%s;', id.identity,
    CASE o.castmethod WHEN 'b' THEN 'WITHOUT FUNCTION' WHEN 'i' THEN 'WITH INOUT'
      ELSE 'WITH FUNCTION ' || o.castfunc::regprocedure END,
    CASE o.castcontext WHEN 'a' THEN ' AS ASSIGNMENT' WHEN 'i' THEN ' AS IMPLICIT' END)`,
};

const languages: Family = {
  catalog: 'pg_language',
  rank: 'support',
  kind: `'LANGUAGE'`,
  owner: 'o.lanowner',
  acl: ['lanacl', 'l', 'LANGUAGE'],
  sql: `concat('CREATE ', CASE WHEN o.lanpltrusted THEN 'TRUSTED ' END, 'LANGUAGE ', id.identity,
    ${reference(' HANDLER ', 'o.lanplcallfoid')}, ${reference(' INLINE ', 'o.laninline')},
    ${reference(' VALIDATOR ', 'o.lanvalidator')}, ';')`,
};

const TRANSFORM = `format('FOR %s LANGUAGE %I', o.trftype::regtype, l.lanname)`;
const transforms: Family = {
  catalog: 'pg_transform',
  rank: 'support',
  kind: `'TRANSFORM'`,
  name: TRANSFORM,
  joins: 'JOIN pg_language l ON l.oid = o.trflang',
  sql: definition(`'CREATE TRANSFORM ' || ${TRANSFORM}`, [
    reference('FROM SQL WITH FUNCTION ', 'o.trffromsql', 'regprocedure'),
    reference('TO SQL WITH FUNCTION ', 'o.trftosql', 'regprocedure'),
  ]),
};

export const readRoutines = (catalog: Catalog): Promise<DumpObject[]> =>
  catalog.readAll([functions, aggregates, casts, languages, transforms]);
