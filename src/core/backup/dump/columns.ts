import { quoteLiteral } from '../../sql/quoting';
import {
  collateClause,
  FIRST_USER_OID,
  foreignOptions,
  onTable,
  optionList,
  type Catalog,
  type Read,
} from './catalog';
import { groupBy, lines } from './dump-object';
import { storageName } from './types';

// Some servers keep notes of their own among a column's options, such as pg_attver.
const USER_OPTIONS = `ARRAY(SELECT option FROM unnest(attoptions) option WHERE option !~ '^pg_')`;

interface ColumnRow {
  relation: string;
  number: number;
  /** Quoted. */
  name: string;
  type: string;
  collate: string | null;
  isLocal: boolean;
  notNull: boolean;
  generated: '' | 's' | 'v';
  storage: string;
  typeStorage: string;
  compression: string | null;
  statistics: number | null;
  options: string | null;
  foreignOptions: string | null;
  comment: string | null;
  acl: string[] | null;
}

type Default = Read<{ relation: string; number: number; expression: string }>;

export type Column = ColumnRow & { default?: Default };

/** Gives a function from a relation's OID to its columns, in order. */
export async function readColumns(catalog: Catalog): Promise<(relation: string) => Column[]> {
  const columns = await catalog.select<ColumnRow>(`
    SELECT attrelid AS relation, attnum AS number, quote_ident(attname) AS name,
      format_type(atttypid, atttypmod) AS type, ${collateClause('attcollation', 'atttypid')} AS collate,
      attislocal AS "isLocal", attnotnull AS "notNull", attgenerated AS generated,
      ${storageName('attstorage')} AS storage, ${storageName('ty.typstorage')} AS "typeStorage",
      ${catalog.since(14, `CASE attcompression WHEN 'p' THEN 'pglz' WHEN 'l' THEN 'lz4' END`)} AS compression,
      nullif(attstattarget, -1) AS statistics, ${optionList(USER_OPTIONS)} AS options,
      ${foreignOptions('attfdwoptions')} AS "foreignOptions", d.description AS comment, attacl AS acl
    FROM pg_attribute JOIN pg_class c ON c.oid = attrelid JOIN pg_type ty ON ty.oid = atttypid
    LEFT JOIN pg_description d ON (d.objoid, d.classoid, d.objsubid) = (c.oid, c.tableoid, attnum)
    WHERE attrelid >= ${FIRST_USER_OID} AND attnum > 0 AND NOT attisdropped
      AND c.relkind IN ('r', 'p', 'f', 'v', 'm')
    ORDER BY attrelid, attnum`);
  const { schema, joins } = onTable('o.adrelid');
  const defaults: Default[] = await catalog.read({
    catalog: 'pg_attrdef',
    rank: 'alteration',
    kind: `'DEFAULT'`,
    schema,
    joins: `${joins} JOIN pg_attribute a ON (a.attrelid, a.attnum) = (o.adrelid, o.adnum)
      CROSS JOIN LATERAL pg_get_expr(o.adbin, o.adrelid) expression`,
    only: 'true',
    columns: 'o.adrelid AS relation, o.adnum AS number, expression',
    sql: `format(CASE a.attgenerated WHEN '' THEN 'ALTER TABLE ONLY %s ALTER COLUMN %I SET DEFAULT %s;'
      ELSE 'ALTER TABLE ONLY %s ALTER COLUMN %I SET EXPRESSION AS (%s);' END,
      o.adrelid::regclass, a.attname, expression)`,
  });
  const placeOf = (item: ColumnRow | Default) => `${item.relation}.${item.number}`;
  const defaultAt = new Map(defaults.map((found) => [placeOf(found), found]));
  return groupBy(
    columns.map((column) => ({ ...column, default: defaultAt.get(placeOf(column)) })),
    ({ relation }) => relation,
  );
}

/** What CREATE cannot say of a column, or would wrongly take from the same column of a parent. */
export function columnSettings(relation: string, column: Column, inherited: Column[]): string {
  const alter = (change: string) =>
    `ALTER TABLE ONLY ${relation} ALTER COLUMN ${column.name} ${change};`;
  const { storage, compression, statistics, options, comment } = column;
  const impliedStorage = [column.typeStorage, ...inherited.map((parent) => parent.storage)];
  return lines(
    !column.default && inherited.some((parent) => parent.default) && alter('DROP DEFAULT'),
    impliedStorage.some((implied) => implied !== storage) && alter(`SET STORAGE ${storage}`),
    [column, ...inherited].some((each) => each.compression) &&
      alter(`SET COMPRESSION ${compression ?? 'default'}`),
    statistics !== null && alter(`SET STATISTICS ${statistics}`),
    options && alter(`SET (${options})`),
    column.foreignOptions && alter(column.foreignOptions.trim()),
    comment !== null && `COMMENT ON COLUMN ${relation}.${column.name} IS ${quoteLiteral(comment)};`,
  );
}
