import {
  collateClause,
  definition,
  identityOf,
  reference,
  type Catalog,
  type Family,
} from './catalog';
import { groupBy, keyOf, lines, type DumpObject } from './dump-object';

const type = (where: string, sql: string, more?: Partial<Family>): Family => ({
  catalog: 'pg_type',
  rank: 'type',
  kind: `'TYPE'`,
  name: 'format_type(o.oid, NULL)',
  schema: 'o.typnamespace',
  owner: 'o.typowner',
  acl: ['typacl', 'T', 'TYPE'],
  where,
  sql,
  ...more,
});

const SHELL = `format('CREATE TYPE %s;', id.identity)`;
const shells = type('NOT o.typisdefined', SHELL, { name: 'id.identity' });

const enums = type(
  `o.typtype = 'e'`,
  definition(`format('CREATE TYPE %s AS ENUM', id.identity)`, [
    `(SELECT string_agg(quote_literal(enumlabel), E',\\n    ' ORDER BY enumsortorder)
      FROM pg_enum WHERE enumtypid = o.oid)`,
  ]),
);

const ATTRIBUTES = 'FROM pg_attribute WHERE attrelid = o.typrelid AND NOT attisdropped';
const composites = type(
  `o.typtype = 'c'`,
  `concat(${definition(`format('CREATE TYPE %s AS', id.identity)`, [
    `(SELECT string_agg(format('%I %s%s', attname, format_type(atttypid, atttypmod),
        ${collateClause('attcollation', 'atttypid')}), E',\\n    ' ORDER BY attnum) ${ATTRIBUTES})`,
  ])}, (SELECT string_agg(format(E'\\nCOMMENT ON COLUMN %s.%I IS %L;', id.identity, attname,
          col_description(attrelid, attnum)), '' ORDER BY attnum)
        ${ATTRIBUTES} AND col_description(attrelid, attnum) IS NOT NULL))`,
);

const ranges = (catalog: Catalog) =>
  type(
    `o.typtype = 'r'`,
    definition(`format('CREATE TYPE %s AS RANGE', id.identity)`, [
      `'subtype = ' || format_type(r.rngsubtype, NULL)`,
      catalog.since(14, `'multirange_type_name = ' || format_type(r.rngmultitypid, NULL)`),
      `(SELECT format('subtype_opclass = %s.%I', opcnamespace::regnamespace, opcname)
        FROM pg_opclass WHERE oid = r.rngsubopc AND NOT opcdefault)`,
      `(SELECT 'collation = ' || ${identityOf('pg_collation', 'r.rngcollation')} FROM pg_type
        WHERE oid = r.rngsubtype AND typcollation <> r.rngcollation)`,
      reference('canonical = ', 'r.rngcanonical'),
      reference('subtype_diff = ', 'r.rngsubdiff'),
    ]),
    { joins: 'JOIN pg_range r ON r.rngtypid = o.oid', columns: `${SHELL} AS declaration` },
  );

const baseTypes = (catalog: Catalog) =>
  type(
    `o.typtype = 'b' AND o.typisdefined`,
    definition(`'CREATE TYPE ' || id.identity`, [
      `'internallength = ' || CASE o.typlen WHEN -1 THEN 'variable' ELSE o.typlen::text END`,
      ...['input', 'output', 'receive', 'send', 'analyze'].map((task) =>
        reference(`${task} = `, `o.typ${task}`),
      ),
      reference('typmod_in = ', 'o.typmodin'),
      reference('typmod_out = ', 'o.typmodout'),
      catalog.since(14, reference('subscript = ', 'o.typsubscript')),
      reference('element = ', 'o.typelem', 'regtype'),
      `'default = ' || quote_literal(o.typdefault)`,
      `format('category = %L, delimiter = %L', o.typcategory, o.typdelim)`,
      `'preferred = ' || o.typispreferred`,
      `'collatable = ' || (o.typcollation <> 0)`,
      `'passedbyvalue = ' || o.typbyval`,
      `'alignment = ' || CASE o.typalign
         WHEN 'c' THEN 'char' WHEN 's' THEN 'int2' WHEN 'i' THEN 'int4' ELSE 'double' END`,
      `'storage = ' || ${storageName('o.typstorage')}`,
    ]),
    { columns: `${SHELL} AS declaration` },
  );

export const storageName = (letter: string): string => `CASE ${letter}
  WHEN 'p' THEN 'PLAIN' WHEN 'e' THEN 'EXTERNAL' WHEN 'm' THEN 'MAIN' ELSE 'EXTENDED' END`;

async function readDomains(catalog: Catalog): Promise<DumpObject[]> {
  const domains = await catalog.read<{ sql: string }>(
    type(
      `o.typtype = 'd'`,
      `concat('CREATE DOMAIN ', id.identity, ' AS ', format_type(o.typbasetype, o.typtypmod),
         ${collateClause('o.typcollation', 'o.typbasetype')},
         ' DEFAULT ' || pg_get_expr(o.typdefaultbin, 0),
         ${catalog.since(17, 'NULL', `CASE WHEN o.typnotnull THEN ' NOT NULL' END`)})`,
      { kind: `'DOMAIN'` },
    ),
  );
  const constraints = await catalog.read<{ domain: string; clause: string; valid: boolean }>({
    catalog: 'pg_constraint',
    rank: 'constraint',
    kind: `'CONSTRAINT'`,
    name: `format('%I ON DOMAIN %s', o.conname, o.contypid::regtype)`,
    schema: 'o.connamespace',
    joins: `CROSS JOIN LATERAL
      format('CONSTRAINT %I %s', o.conname, pg_get_constraintdef(o.oid)) clause`,
    sql: `format('ALTER DOMAIN %s ADD %s;', o.contypid::regtype, clause)`,
    columns: 'o.contypid AS domain, clause, o.convalidated AS valid',
    where: 'o.contypid <> 0',
  });
  const constraintsOf = groupBy(constraints, ({ domain }) => domain);
  return domains.flatMap((domain) => {
    const own = constraintsOf(domain.oid);
    for (const constraint of own) {
      if (constraint.valid) constraint.partOf = keyOf('pg_type', domain.oid);
    }
    const clauses = () => own.map(({ partOf, clause }) => partOf && `    ${clause}`);
    return [{ ...domain, sql: () => `${lines(domain.sql, ...clauses())};` }, ...own];
  });
}

export async function readTypes(catalog: Catalog): Promise<DumpObject[]> {
  return [
    ...(await catalog.readAll([shells, enums, composites, ranges(catalog), baseTypes(catalog)])),
    ...(await readDomains(catalog)),
  ];
}
