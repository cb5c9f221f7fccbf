import { foreignOptions, onTable, reference, type Catalog, type Read } from './catalog';
import { columnSettings, type Column } from './columns';
import { groupBy, itemList, lines, words, type DumpObject } from './dump-object';
import { defaultsOf, readRelations, type Relation } from './relations';

type Table = Relation<{
  isUnlogged: boolean;
  ofType: string | null;
  parents: { oid: string; name: string }[] | null;
  /** Present for a partition. */
  bound: string | null;
  partitionKey: string | null;
  server: string | null;
  replicaIdentity: string | null;
  hasRowSecurity: boolean;
  forcesRowSecurity: boolean;
}>;

/** A CHECK or, from PostgreSQL 18 on, a NOT NULL. */
type Constraint = Read<{
  relation: string;
  clause: string;
  /** For a NOT NULL: its column, and how it is written beside that. */
  column: number | null;
  columnClause: string;
  isLocal: boolean;
  followsRows: boolean;
}>;

/** A NOT NULL that is valid here and in no parent, so that inheriting it would weaken it. */
const IS_STRICTER_THAN_PARENTS = `o.contype = 'n' AND o.convalidated AND NOT EXISTS (
  SELECT FROM pg_inherits JOIN pg_constraint p ON p.conrelid = inhparent AND p.contype = 'n'
  JOIN pg_attribute theirs ON (theirs.attrelid, theirs.attnum) = (inhparent, p.conkey[1])
  JOIN pg_attribute ours ON (ours.attrelid, ours.attname) = (inhrelid, theirs.attname)
  WHERE inhrelid = t.oid AND ours.attnum = o.conkey[1] AND p.convalidated)`;

/** A CHECK whose function may look at rows that a restore has not loaded yet. */
const MAY_READ_TABLES = `EXISTS (
  SELECT FROM pg_depend JOIN pg_proc f ON f.oid = refobjid AND refclassid = 'pg_proc'::regclass
  WHERE classid = 'pg_constraint'::regclass AND objid = o.oid AND f.provolatile <> 'i')`;

const readConstraints = (catalog: Catalog): Promise<Constraint[]> =>
  catalog.read({
    catalog: 'pg_constraint',
    rank: 'constraint',
    kind: `'CONSTRAINT'`,
    ...onTable('o.conrelid'),
    where: `o.contype IN ('c', 'n')`,
    // Without ONLY, so that it reaches the children, whose copies are not written.
    sql: `CASE WHEN o.conislocal THEN format('ALTER TABLE %s ADD CONSTRAINT %I %s;',
      t.oid::regclass, o.conname, pg_get_constraintdef(o.oid)) END`,
    columns: `t.oid AS relation, o.conislocal OR ${IS_STRICTER_THAN_PARENTS} AS "isLocal",
      NOT o.convalidated OR ${MAY_READ_TABLES} AS "followsRows",
      format('CONSTRAINT %I %s', o.conname, pg_get_constraintdef(o.oid)) AS clause,
      CASE o.contype WHEN 'n' THEN o.conkey[1] END AS column,
      concat((SELECT format('CONSTRAINT %I ', o.conname) FROM pg_attribute
              WHERE (attrelid, attnum) = (t.oid, o.conkey[1])
                AND o.conname::text <> format('%s_%s_not_null', t.relname, attname)),
        'NOT NULL', CASE WHEN o.connoinherit THEN ' NO INHERIT' END) AS "columnClause"`,
  });

/** A partition is made whole and then attached, which keeps its own column order. */
const isDeclared = (table: Table, item: Column | Constraint) =>
  item.isLocal || table.bound !== null;

function columnDefinition(table: Table, column: Column, notNull: string | undefined): string {
  const { generated, default: value } = column;
  const details = words(
    generated
      ? `GENERATED ALWAYS AS (${value?.expression}) ${generated === 's' ? 'STORED' : 'VIRTUAL'}`
      : value?.partOf && `DEFAULT ${value.expression}`,
    notNull,
  );
  if (table.ofType) return details && `${column.name} WITH OPTIONS ${details}`;
  return words(column.name, column.type + (column.collate ?? ''), details);
}

function createTable(table: Table, constraints: Constraint[], plainNotNull: Set<Column>): string {
  const inline = new Set(constraints.filter((each) => each.partOf && isDeclared(table, each)));
  const columns = table.columns
    .filter((column) => isDeclared(table, column))
    .map((column) => {
      const notNull = [...inline].find((each) => each.column === column.number);
      if (notNull) inline.delete(notNull);
      const unnamed = plainNotNull.has(column) ? 'NOT NULL' : undefined;
      return columnDefinition(table, column, notNull?.columnClause ?? unnamed);
    });
  const items = [...columns, ...[...inline].map(({ clause }) => clause)];
  const parents = table.parents?.map(({ name }) => name).join(', ');
  const create = words(
    'CREATE',
    table.isUnlogged && 'UNLOGGED',
    table.kind,
    table.name,
    table.ofType,
    (!table.ofType || items.some(Boolean)) && itemList(items),
    !table.bound && parents && `INHERITS (${parents})`,
    table.partitionKey,
    table.storage,
    table.server,
  );
  return lines(
    `${create};`,
    table.bound && `ALTER TABLE ONLY ${parents} ATTACH PARTITION ${table.name} ${table.bound};`,
    table.replicaIdentity &&
      `ALTER TABLE ONLY ${table.name} REPLICA IDENTITY ${table.replicaIdentity};`,
  );
}

/** Comes after the rows, which COPY refuses to load where policies apply. */
function rowSecurity(table: Table): DumpObject {
  const alter = (verb: string) => `ALTER TABLE ONLY ${table.name} ${verb} ROW LEVEL SECURITY;`;
  return {
    key: `security:${table.oid}`,
    rank: 'behaviour',
    kind: 'ROW SECURITY',
    name: table.name,
    schema: table.schema,
    sql: lines(table.hasRowSecurity && alter('ENABLE'), table.forcesRowSecurity && alter('FORCE')),
    needs: [table.key],
  };
}

export async function readTables(
  catalog: Catalog,
  columnsOf: (relation: string) => Column[],
): Promise<DumpObject[]> {
  const tables: Table[] = await readRelations(catalog, columnsOf, {
    rank: 'table',
    kind: `CASE o.relkind WHEN 'f' THEN 'FOREIGN TABLE' ELSE 'TABLE' END`,
    where: `o.relkind IN ('r', 'p', 'f')`,
    columns: `o.relpersistence = 'u' AND o.relkind = 'r' AS "isUnlogged",
      ${reference('OF ', 'o.reloftype', 'regtype')} AS "ofType",
      (SELECT json_agg(json_build_object('oid', inhparent, 'name', inhparent::regclass) ORDER BY inhseqno)
       FROM pg_inherits WHERE inhrelid = o.oid) AS parents,
      pg_get_expr(o.relpartbound, o.oid) AS bound,
      'PARTITION BY ' || pg_get_partkeydef(o.oid) AS "partitionKey",
      (SELECT concat('SERVER ', quote_ident(srvname), ${foreignOptions('ftoptions')})
       FROM pg_foreign_table JOIN pg_foreign_server s ON s.oid = ftserver WHERE ftrelid = o.oid) AS server,
      CASE WHEN o.relkind <> 'f' THEN
        CASE o.relreplident WHEN 'f' THEN 'FULL' WHEN 'n' THEN 'NOTHING' END END AS "replicaIdentity",
      o.relrowsecurity AS "hasRowSecurity", o.relforcerowsecurity AS "forcesRowSecurity"`,
  });
  const constraintsOf = groupBy(await readConstraints(catalog), ({ relation }) => relation);

  return tables.flatMap((table) => {
    const constraints = constraintsOf(table.oid);
    for (const constraint of constraints)
      if (!constraint.followsRows) constraint.partOf = table.key;

    const parentColumns = table.bound ? [] : table.parents?.flatMap(({ oid }) => columnsOf(oid));
    // Before PostgreSQL 18 a NOT NULL is a mark on the column, not a constraint with a name.
    const plainNotNull = new Set<Column>();
    const settings = table.columns.map((column) => {
      const inherited = parentColumns?.filter(({ name }) => name === column.name) ?? [];
      const declared = isDeclared(table, column);
      const value = column.default;
      const comesFromParents = inherited.every(
        (each) => each.default?.expression === value?.expression,
      );
      if (value && (declared || (column.generated && comesFromParents))) {
        value.partOf = table.key;
        // A generated column has no form that could stand apart.
        if (column.generated) value.sql = '';
      }
      if (catalog.version < 18 && column.notNull && !inherited.some((each) => each.notNull)) {
        plainNotNull.add(column);
      }
      return lines(
        !declared &&
          plainNotNull.has(column) &&
          `ALTER TABLE ONLY ${table.name} ALTER COLUMN ${column.name} SET NOT NULL;`,
        columnSettings(table.name, column, inherited),
      );
    });
    return [
      { ...table, sql: () => lines(createTable(table, constraints, plainNotNull), ...settings) },
      ...defaultsOf(table.columns),
      ...constraints,
      rowSecurity(table),
    ];
  });
}
