import type { PgClient } from '../../wire/pg-client';
import { execute, selectRecords } from '../../wire/select';
import { majorVersion } from '../long-job';
import { keyOf, type DumpObject, type Rank } from './dump-object';

/** OIDs below this belong to what initdb made. */
export const FIRST_USER_OID = 16384;

/** Describes one kind of object. Its strings are SQL, in which the catalog's row is `o`. */
export interface Family {
  catalog: string;
  rank: Rank;
  kind: string;
  name?: string;
  schema?: string;
  owner?: string;
  /** The column, its letter for acldefault() and its word in GRANT. */
  acl?: [column: string, letter: string, word: string];
  /** Gives the CREATE, when SQL alone can. `id.identity` is the object's name. */
  sql?: string;
  /** More of the select list, for the fields of `Row`. */
  columns?: string;
  joins?: string;
  where?: string;
  /** Replaces the test for objects that a user made and that are not made with another. */
  only?: string;
}

export const dependsAs = (catalog: string, oid: string, types: string): string => `
  EXISTS (SELECT FROM pg_depend WHERE classid = '${catalog}'::regclass AND objid = ${oid}
          AND objsubid = 0 AND deptype = ANY ('{${types}}'))`;

export const isUserObject = (catalog: string, oid: string): string =>
  `${oid} >= ${FIRST_USER_OID} AND NOT ${dependsAs(catalog, oid, 'e,i')}`;

/** For a family whose objects hang on a table, which becomes `t`. */
export const onTable = (column: string) => ({
  schema: 't.relnamespace',
  joins: `JOIN pg_class t ON t.oid = ${column} AND ${isUserObject('pg_class', 't.oid')}`,
});

export const optionList = (options: string, pattern = '%I = %L'): string => `
  (SELECT string_agg(format('${pattern}', option_name, option_value), ', ')
   FROM pg_options_to_table(${options}))`;

/** The clause for a foreign object, with a space before it, or null. */
export const foreignOptions = (options: string): string =>
  `' OPTIONS (' || ${optionList(options, '%I %L')} || ')'`;

/** The prefix and the name of what an OID points to, or null when it is 0. */
export const reference = (prefix: string, oid: string, type = 'regproc'): string =>
  `'${prefix}' || nullif(${oid}::oid, 0)::${type}::text`;

export const identityOf = (catalog: string, oid: string): string =>
  `(pg_identify_object('${catalog}'::regclass, ${oid}, 0)).identity`;

/** A COLLATE clause with a space before it, or null when the type implies the collation. */
export const collateClause = (collation: string, type: string): string => `
  (SELECT ' COLLATE ' || ${identityOf('pg_collation', collation)} FROM pg_type
   WHERE oid = ${type} AND ${collation} NOT IN (0, typcollation))`;

/** A CREATE that ends in a list of settings, of which the null ones are left out. */
export const definition = (head: string, settings: string[]): string =>
  `format(E'%s (\\n    %s\\n);', ${head}, concat_ws(E',\\n    ', ${settings.join(', ')}))`;

export type Read<Row> = DumpObject & Row & { oid: string };

type FamilyRow = Pick<DumpObject, 'kind' | 'name' | 'schema'> & {
  oid: string;
  sql: string | null;
  acl?: string[] | null;
  initial?: string[];
};

/** Reads the source's catalogs, within the backup's snapshot. */
export class Catalog {
  readonly version: number;

  constructor(private readonly client: PgClient) {
    this.version = majorVersion(client);
  }

  /** Picks the SQL that this server understands. */
  since(version: number, sql: string, before = 'NULL'): string {
    return this.version >= version ? sql : before;
  }

  /** OIDs arrive as strings. */
  select<Row>(query: string): Promise<Row[]> {
    return selectRecords(this.client, query);
  }

  /** Gives back the locks that the query took, of which a server has only so many. */
  async selectAndUnlock<Row>(query: string): Promise<Row[]> {
    await execute(this.client, 'SAVEPOINT unlocked');
    const rows = await this.select<Row>(query);
    await execute(this.client, 'ROLLBACK TO unlocked; RELEASE unlocked');
    return rows;
  }

  async read<Row = object>(family: Family): Promise<Read<Row>[]> {
    const { catalog, rank, acl, owner = 'NULL' } = family;
    const rows = await this.select<Row & FamilyRow>(`
      SELECT o.oid, ${family.kind} AS kind, ${family.name ?? 'id.identity'} AS name,
        home.nspname AS schema, pg_get_userbyid(${owner}) AS owner, ${family.sql ?? 'NULL'} AS sql,
        (SELECT description FROM pg_description
         WHERE objoid = o.oid AND classoid = o.tableoid AND objsubid = 0) AS comment
        ${acl ? `, o.${acl[0]} AS acl, acldefault('${acl[1]}', ${owner}) AS initial` : ''}
        ${family.columns ? `, ${family.columns}` : ''}
      FROM ${catalog} o ${family.joins ?? ''}
      LEFT JOIN pg_namespace home ON home.oid = ${family.schema ?? 'NULL'}
      CROSS JOIN LATERAL pg_identify_object(o.tableoid, o.oid, 0) id
      WHERE ${family.only ?? isUserObject(catalog, 'o.oid')} AND (${family.where ?? 'true'})
        AND coalesce(home.nspname, '') !~ '^pg_(toast|temp_)'`);
    return rows.map((row) => ({
      ...row,
      key: keyOf(catalog, row.oid),
      rank,
      sql: row.sql ?? '',
      needs: [],
      privileges:
        acl && row.acl
          ? [{ on: `${acl[2]} ${row.name}`, actual: row.acl, initial: row.initial ?? [] }]
          : [],
    }));
  }

  async readAll(families: Family[]): Promise<DumpObject[]> {
    return (await Promise.all(families.map((family) => this.read(family)))).flat();
  }
}
