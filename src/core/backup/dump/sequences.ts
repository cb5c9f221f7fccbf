import { dependsAs, FIRST_USER_OID, type Catalog } from './catalog';
import { keyOf, lines, words, type DumpObject } from './dump-object';

interface SequenceRow {
  type: string;
  options: string;
  isUnlogged: boolean;
  /** The column that owns it, if one does. */
  table: string | null;
  tableName: string;
  tableIsUnlogged: boolean;
  column: string;
  identity: 'ALWAYS' | 'BY DEFAULT' | null;
}

export async function readSequences(catalog: Catalog): Promise<DumpObject[]> {
  const sequences = await catalog.read<SequenceRow>({
    catalog: 'pg_class',
    rank: 'sequence',
    kind: `'SEQUENCE'`,
    schema: 'o.relnamespace',
    owner: 'o.relowner',
    acl: ['relacl', 's', 'SEQUENCE'],
    joins: `JOIN pg_sequence s ON s.seqrelid = o.oid
      LEFT JOIN pg_depend d ON (d.classid, d.objid, d.refclassid) = (o.tableoid, o.oid, o.tableoid)
        AND d.deptype IN ('a', 'i')
      LEFT JOIN pg_class t ON t.oid = d.refobjid
      LEFT JOIN pg_attribute a ON (a.attrelid, a.attnum) = (t.oid, d.refobjsubid)`,
    only: `o.oid >= ${FIRST_USER_OID} AND NOT ${dependsAs('pg_class', 'o.oid', 'e')}`,
    columns: `format_type(s.seqtypid, NULL) AS type, o.relpersistence = 'u' AS "isUnlogged",
      format('START %s INCREMENT %s MINVALUE %s MAXVALUE %s CACHE %s%s', s.seqstart, s.seqincrement,
        s.seqmin, s.seqmax, s.seqcache, CASE WHEN s.seqcycle THEN ' CYCLE' END) AS options,
      t.oid AS table, t.oid::regclass AS "tableName", t.relpersistence = 'u' AS "tableIsUnlogged",
      quote_ident(a.attname) AS column, CASE WHEN d.deptype = 'i' THEN
        CASE a.attidentity WHEN 'a' THEN 'ALWAYS' ELSE 'BY DEFAULT' END END AS identity`,
  });
  return sequences.flatMap((sequence): DumpObject[] => {
    const { name, options, table, tableName, column, identity, isUnlogged } = sequence;
    if (identity) {
      const sql = lines(
        `ALTER TABLE ${tableName} ALTER COLUMN ${column} ADD GENERATED ${identity} AS IDENTITY (`,
        `    SEQUENCE NAME ${name} ${options}\n);`,
        catalog.version >= 15 &&
          isUnlogged !== sequence.tableIsUnlogged &&
          `ALTER SEQUENCE ${name} SET ${isUnlogged ? 'UNLOGGED' : 'LOGGED'};`,
      );
      return [{ ...sequence, rank: 'alteration', sql, ownerIsImplied: true }];
    }
    sequence.sql = `${words('CREATE', isUnlogged && 'UNLOGGED', 'SEQUENCE', name, 'AS', sequence.type, options)};`;
    if (!table) return [sequence];
    const ownership: DumpObject = {
      key: `ownership:${sequence.oid}`,
      rank: 'alteration',
      kind: 'SEQUENCE',
      name,
      schema: sequence.schema,
      sql: `ALTER SEQUENCE ${name} OWNED BY ${tableName}.${column};`,
      needs: [sequence.key, keyOf('pg_class', table)],
    };
    return [sequence, ownership];
  });
}
