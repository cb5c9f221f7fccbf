import { definition, identityOf, reference, type Catalog, type Family } from './catalog';
import type { DumpObject } from './dump-object';
import { operatorName } from './routines';

const operators: Family = {
  catalog: 'pg_operator',
  rank: 'operator',
  kind: `'OPERATOR'`,
  schema: 'o.oprnamespace',
  owner: 'o.oprowner',
  // An operator without code is a placeholder, made again by the operator that names it.
  where: 'o.oprcode <> 0',
  sql: definition(`format('CREATE OPERATOR %I.%s', home.nspname, o.oprname)`, [
    reference('function = ', 'o.oprcode'),
    reference('leftarg = ', 'o.oprleft', 'regtype'),
    reference('rightarg = ', 'o.oprright', 'regtype'),
    `'commutator = OPERATOR(' || ${operatorName('o.oprcom')} || ')'`,
    `'negator = OPERATOR(' || ${operatorName('o.oprnegate')} || ')'`,
    reference('restrict = ', 'o.oprrest'),
    reference('join = ', 'o.oprjoin'),
    `CASE WHEN o.oprcanmerge THEN 'merges' END`,
    `CASE WHEN o.oprcanhash THEN 'hashes' END`,
  ]),
};

const accessMethods: Family = {
  catalog: 'pg_am',
  rank: 'support',
  kind: `'ACCESS METHOD'`,
  sql: `format('CREATE ACCESS METHOD %I TYPE %s HANDLER %s;', o.amname,
    CASE o.amtype WHEN 'i' THEN 'INDEX' ELSE 'TABLE' END, o.amhandler)`,
};

const familyName = (oid: string) =>
  `(SELECT format('%s.%I', opfnamespace::regnamespace, opfname) FROM pg_opfamily WHERE oid = ${oid})`;

const operatorMember = (row: string) => `
  concat('OPERATOR ', ${row}.amopstrategy, ' ', ${row}.amopopr::regoperator,
    ' FOR ORDER BY ' || ${familyName(`${row}.amopsortfamily`)})`;

const functionMember = (row: string) => `
  format('FUNCTION %s (%s, %s) %s', ${row}.amprocnum, ${row}.amproclefttype::regtype,
    ${row}.amprocrighttype::regtype, ${row}.amproc::regprocedure)`;

const families: Family = {
  catalog: 'pg_opfamily',
  rank: 'operator',
  kind: `'OPERATOR FAMILY'`,
  schema: 'o.opfnamespace',
  owner: 'o.opfowner',
  sql: `format('CREATE OPERATOR FAMILY %s;', id.identity)`,
};

const classMembers = (catalog: string, member: typeof operatorMember) => `
  (SELECT string_agg(${member('m')}, E',\\n    ' ORDER BY m.oid)
   FROM ${catalog} m JOIN pg_depend d ON d.classid = m.tableoid AND d.objid = m.oid
   WHERE d.refclassid = o.tableoid AND d.refobjid = o.oid)`;

const classes: Family = {
  catalog: 'pg_opclass',
  rank: 'operator',
  kind: `'OPERATOR CLASS'`,
  schema: 'o.opcnamespace',
  owner: 'o.opcowner',
  joins: 'JOIN pg_am am ON am.oid = o.opcmethod',
  // The list may not be empty, and naming the indexed type as the storage changes nothing.
  sql: `format(E'CREATE OPERATOR CLASS %I.%I%s FOR TYPE %s USING %I FAMILY %s AS\\n    %s;',
    home.nspname, o.opcname, CASE WHEN o.opcdefault THEN ' DEFAULT' END, o.opcintype::regtype,
    am.amname, ${familyName('o.opcfamily')},
    concat_ws(E',\\n    ', 'STORAGE ' || coalesce(nullif(o.opckeytype, 0), o.opcintype)::regtype,
      ${classMembers('pg_amop', operatorMember)}, ${classMembers('pg_amproc', functionMember)}))`,
};

/** Members that belong to a family but to none of its classes. */
const looseMembers = (catalog: string, column: string, member: typeof operatorMember): Family => ({
  catalog,
  rank: 'operator',
  kind: `'MEMBER'`,
  schema: 'f.opfnamespace',
  joins: `JOIN pg_opfamily f ON f.oid = o.${column}`,
  where: `NOT EXISTS (SELECT FROM pg_depend
    WHERE classid = f.tableoid AND objid = f.oid AND deptype = 'e')`,
  sql: `format('ALTER OPERATOR FAMILY %s ADD %s;', ${identityOf('pg_opfamily', 'f.oid')}, ${member('o')})`,
});

export const readOperators = (catalog: Catalog): Promise<DumpObject[]> =>
  catalog.readAll([
    operators,
    accessMethods,
    families,
    classes,
    looseMembers('pg_amop', 'amopfamily', operatorMember),
    looseMembers('pg_amproc', 'amprocfamily', functionMember),
  ]);
