import { dependsAs, onTable, optionList, type Catalog, type Family } from './catalog';
import type { DumpObject } from './dump-object';

const addConstraint = (only: string) => `format('ALTER TABLE %s%s ADD CONSTRAINT %I %s;',
  CASE WHEN ${only} THEN 'ONLY ' END, t.oid::regclass, o.conname, pg_get_constraintdef(o.oid))`;

const keys: Family = {
  catalog: 'pg_constraint',
  rank: 'constraint',
  kind: `'CONSTRAINT'`,
  ...onTable('o.conrelid'),
  where: `o.contype IN ('p', 'u', 'x')`,
  sql: addConstraint('true'),
};

// A foreign key on a partitioned table makes those of its partitions.
const foreignKeys: Family = {
  ...keys,
  rank: 'foreignKey',
  where: `o.contype = 'f' AND o.conparentid = 0`,
  sql: addConstraint(`t.relkind <> 'p'`),
};

/** The index of a constraint is made by it, but has settings and a comment of its own. */
const indexes: Family = {
  catalog: 'pg_class',
  rank: 'index',
  kind: `'INDEX'`,
  schema: 'o.relnamespace',
  joins: `JOIN pg_index i ON i.indexrelid = o.oid
    ${onTable('i.indrelid').joins}`,
  // That of a partitioned table is invalid until each partition has one.
  only: `(i.indisvalid OR o.relkind = 'I')`,
  sql: `concat_ws(E'\\n',
    CASE WHEN ${dependsAs('pg_class', 'o.oid', 'i')}
      THEN 'ALTER INDEX ' || id.identity || ' SET (' || ${optionList('o.reloptions')} || ');'
      ELSE pg_get_indexdef(o.oid) || ';' END,
    (SELECT format('ALTER INDEX %s ATTACH PARTITION %s;', inhparent::regclass, id.identity)
     FROM pg_inherits WHERE inhrelid = o.oid),
    (SELECT string_agg(format('ALTER INDEX %s ALTER COLUMN %s SET STATISTICS %s;',
       id.identity, attnum, attstattarget), E'\\n' ORDER BY attnum)
     FROM pg_attribute WHERE attrelid = o.oid AND attstattarget >= 0),
    CASE WHEN i.indisclustered THEN format('ALTER TABLE %s CLUSTER ON %I;', t.oid::regclass, o.relname) END,
    CASE WHEN i.indisreplident THEN
      format('ALTER TABLE ONLY %s REPLICA IDENTITY USING INDEX %I;', t.oid::regclass, o.relname) END)`,
};

const statistics: Family = {
  catalog: 'pg_statistic_ext',
  rank: 'index',
  kind: `'STATISTICS'`,
  schema: 'o.stxnamespace',
  owner: 'o.stxowner',
  sql: `concat(pg_get_statisticsobjdef(o.oid), ';', CASE WHEN o.stxstattarget >= 0 THEN
    format(E'\\nALTER STATISTICS %s SET STATISTICS %s;', id.identity, o.stxstattarget) END)`,
};

export const readIndexes = (catalog: Catalog): Promise<DumpObject[]> =>
  catalog.readAll([keys, foreignKeys, indexes, statistics]);
