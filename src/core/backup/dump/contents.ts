import { quoteLiteral } from '../../sql/quoting';
import { dependsAs, FIRST_USER_OID, type Catalog } from './catalog';
import type { Column } from './columns';
import { keyOf, type DumpObject } from './dump-object';

const LARGE_OBJECT_PIECE_BYTES = 256 * 1024;
const SEQUENCES_AT_ONCE = 100;

interface HolderRow {
  oid: string;
  name: string;
  schema: string;
  isSequence: boolean;
  /** The WHERE clause by which an extension tells the user's rows from its own. */
  condition: string | null;
  target: string;
  bytes: number;
}

/** The tables and sequences that hold the user's data, those that extensions declare among them. */
const HOLDERS = `
  pg_class o JOIN pg_namespace home ON home.oid = o.relnamespace
  LEFT JOIN (SELECT unnest(extconfig) AS oid, unnest(extcondition) AS condition FROM pg_extension) config
    ON config.oid = o.oid
  WHERE o.oid >= ${FIRST_USER_OID} AND o.relpersistence <> 't'
    AND (config.oid IS NOT NULL OR NOT ${dependsAs('pg_class', 'o.oid', 'e')})`;

export const LOCKABLE_TABLES = `
  SELECT format('%I.%I', home.nspname, o.relname) AS name, home.nspname AS schema FROM ${HOLDERS}
  AND o.relkind IN ('r', 'p') AND has_table_privilege(o.oid, 'SELECT')
  AND has_schema_privilege(home.oid, 'USAGE') ORDER BY o.oid`;

// An enum's hash comes from its OID, so after a restore such rows belong in other partitions.
const TARGET = `
  CASE WHEN EXISTS (
    SELECT FROM pg_partition_ancestors(o.oid) ancestor
    JOIN pg_partitioned_table p ON p.partrelid = ancestor.relid AND p.partstrat = 'h'
    JOIN pg_opclass class ON class.oid = ANY (p.partclass) AND class.opcname = 'enum_ops')
  THEN pg_partition_root(o.oid) ELSE o.oid::regclass END`;

function rowsOf({ name, ...holder }: HolderRow, columns: Column[]) {
  const stored = columns.flatMap((column) => (column.generated ? [] : column.name)).join(', ');
  const list = stored && ` (${stored})`;
  const source = holder.condition
    ? `(SELECT ${stored} FROM ONLY ${name} ${holder.condition})`
    : name + list;
  return {
    sql: `COPY ${holder.target}${list} FROM stdin;`,
    stream: { query: `COPY ${source} TO STDOUT`, end: '\\.\n', estimatedBytes: holder.bytes },
  };
}

/** The arguments of setval for each sequence, by OID. */
async function readPositions(
  catalog: Catalog,
  sequences: HolderRow[],
): Promise<Map<string, string>> {
  const positions = new Map<string, string>();
  for (let first = 0; first < sequences.length; first += SEQUENCES_AT_ONCE) {
    const queries = sequences
      .slice(first, first + SEQUENCES_AT_ONCE)
      .map(
        ({ oid, name }) =>
          `SELECT '${oid}' AS oid, last_value || ', ' || is_called AS position FROM ${name}`,
      );
    const rows = await catalog.selectAndUnlock<{ oid: string; position: string }>(
      queries.join(' UNION ALL '),
    );
    for (const { oid, position } of rows) positions.set(oid, position);
  }
  return positions;
}

export async function readContents(
  catalog: Catalog,
  columnsOf: (relation: string) => Column[],
  inScope: (schema: string) => boolean,
): Promise<DumpObject[]> {
  const holders = await catalog.select<HolderRow>(`
    SELECT o.oid, o.oid::regclass AS name, home.nspname AS schema, o.relkind = 'S' AS "isSequence",
      config.condition, ${TARGET} AS target, o.relpages * current_setting('block_size')::int8 AS bytes
    FROM ${HOLDERS} AND o.relkind IN ('r', 'S')`);
  const chosen = holders.filter(({ schema }) => inScope(schema));
  const positions = await readPositions(
    catalog,
    chosen.filter(({ isSequence }) => isSequence),
  );
  return chosen.map((holder): DumpObject => {
    const { oid, name, schema } = holder;
    const base = { key: `contents:${oid}`, name, schema, needs: [keyOf('pg_class', oid)] };
    if (!holder.isSequence)
      return { ...base, rank: 'rows', kind: 'TABLE', ...rowsOf(holder, columnsOf(oid)) };
    const sql = `SELECT pg_catalog.setval(${quoteLiteral(name)}, ${positions.get(oid)});`;
    return { ...base, rank: 'position', kind: 'SEQUENCE', sql };
  });
}

export async function readLargeObjects(catalog: Catalog): Promise<DumpObject[]> {
  const objects = await catalog.select<{
    oid: string;
    owner: string;
    comment: string | null;
    acl: string[] | null;
    initial: string[];
  }>(`
    SELECT oid, pg_get_userbyid(lomowner) AS owner, obj_description(oid, 'pg_largeobject') AS comment,
      lomacl AS acl, acldefault('L', lomowner) AS initial
    FROM pg_largeobject_metadata`);
  return objects.map(({ oid, owner, comment, acl, initial }) => ({
    key: keyOf('pg_largeobject', oid),
    rank: 'rows',
    kind: 'LARGE OBJECT',
    name: oid,
    schema: null,
    sql: `SELECT pg_catalog.lo_create(${oid});`,
    needs: [],
    owner,
    comment,
    privileges: acl ? [{ on: `LARGE OBJECT ${oid}`, actual: acl, initial }] : [],
    // The server writes the statements, a piece each. They hold nothing that COPY would escape.
    stream: {
      query: `COPY (
        SELECT format('SELECT pg_catalog.lo_put(${oid}, %s, pg_catalog.decode(%L, ''hex''));',
          start, encode(lo_get(${oid}, start, ${LARGE_OBJECT_PIECE_BYTES}), 'hex'))
        FROM generate_series(0, lo_lseek64(lo_open(${oid}, x'40000'::int), 0, 2) - 1,
          ${LARGE_OBJECT_PIECE_BYTES}) start) TO STDOUT`,
      end: '',
      estimatedBytes: 0,
    },
  }));
}
