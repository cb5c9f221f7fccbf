import { z } from 'zod';

import type { PgClient } from '../wire/pg-client';
import { selectRecords } from '../wire/select';

// Checked only in outline: it is a cache, and can hold tens of thousands of names.
const list = <Item>() => z.custom<Item[]>(Array.isArray);

export interface SchemaObject {
  schema: string;
  name: string;
}

export interface Relation extends SchemaObject {
  kind: 'table' | 'view';
  columns: string[];
}

export interface ForeignKey {
  /** Each is a schema and a name. */
  table: [string, string];
  target: [string, string];
  columns: string[];
  targetColumns: string[];
}

export const metadataSchema = z.object({
  searchPath: list<string>(),
  schemas: list<string>(),
  relations: list<Relation>(),
  functions: list<SchemaObject>(),
  /** Those that return rows, with the columns that they declare. */
  tableFunctions: list<SchemaObject & { columns: string[] }>(),
  indexes: list<SchemaObject>(),
  sequences: list<SchemaObject>(),
  foreignKeys: list<ForeignKey>(),
  types: list<string>(),
  roles: list<string>(),
  databases: list<string>(),
  extensions: list<string>(),
  settings: list<string>(),
});

/** The names that completion draws on. */
export type Metadata = z.infer<typeof metadataSchema>;

export const noMetadata: Metadata = {
  searchPath: [],
  schemas: [],
  relations: [],
  functions: [],
  tableFunctions: [],
  indexes: [],
  sequences: [],
  foreignKeys: [],
  types: [],
  roles: [],
  databases: [],
  extensions: [],
  settings: [],
};

const USABLE_SCHEMA = "n.nspname !~ '^pg_(toast|temp)'";
const keyColumns = (table: string, key: string) =>
  `array(select attname from unnest(${key}) with ordinality k (number, place)
     join pg_attribute on attrelid = ${table} and attnum = number order by place)`;
const schemaAndName = (oid: string) =>
  `(select array[nspname, relname] from pg_class r join pg_namespace n on n.oid = relnamespace where r.oid = ${oid})`;
const columnsOf = (oid: string) =>
  `array(select attname::text from pg_attribute where attrelid = ${oid} and attnum > 0 and not attisdropped order by attnum)`;
const ownRelations = (kinds: string) =>
  `array(select json_build_object('schema', nspname, 'name', relname) from pg_class join pg_namespace n on n.oid = relnamespace
     where relkind in (${kinds}) and nspname !~ '^pg_' order by relname)`;

const METADATA = `
  select current_schemas(true) as "searchPath",
    array(select nspname from pg_namespace n where ${USABLE_SCHEMA}
      order by nspname in ('pg_catalog', 'information_schema'), 1) as schemas,
    array(select json_build_object('schema', nspname, 'name', relname,
        'kind', case when relkind in ('v', 'm') then 'view' else 'table' end,
        'columns', ${columnsOf('c.oid')})
      from pg_class c join pg_namespace n on n.oid = relnamespace
      where relkind in ('r', 'p', 'v', 'm', 'f') and ${USABLE_SCHEMA} order by relispartition, relname) as relations,
    array(select json_build_object('schema', nspname, 'name', proname) from pg_proc p join pg_namespace n on n.oid = pronamespace
      where nspname <> 'pg_catalog' or not (
        p.oid in (select oprcode from pg_operator union select amproc from pg_amproc union select aggtransfn from pg_aggregate)
        or proname ~ '^binary_upgrade_'
        or array['internal', 'cstring']::regtype[]::oid[] && (proargtypes::oid[] || prorettype))
      group by nspname, proname order by nspname = 'pg_catalog', length(proname), proname) as functions,
    array(select json_build_object('schema', nspname, 'name', proname,
        'columns', ${columnsOf('(select typrelid from pg_type where oid = prorettype)')} || array(
          select name from unnest(proargnames, proargmodes) a (name, mode) where mode in ('o', 'b', 't') and name <> ''))
      from pg_proc join pg_namespace n on n.oid = pronamespace
      where proretset or 'o' = any (proargmodes) order by proname) as "tableFunctions",
    ${ownRelations("'i', 'I'")} as indexes,
    ${ownRelations("'S'")} as sequences,
    array(select json_build_object('table', ${schemaAndName('conrelid')}, 'target', ${schemaAndName('confrelid')},
        'columns', ${keyColumns('conrelid', 'conkey')}, 'targetColumns', ${keyColumns('confrelid', 'confkey')})
      from pg_constraint where contype = 'f' order by conname) as "foreignKeys",
    array(select format_type(t.oid, null) from pg_type t join pg_namespace n on n.oid = typnamespace
      where typtype in ('b', 'd', 'e', 'r') and typcategory <> 'A' and nspname <> 'information_schema'
      order by nspname = 'pg_catalog', typname) as types,
    array(select name from pg_available_extensions order by 1) as extensions,
    array(select name from pg_settings order by context <> 'user', lower(name)) as settings,
    array(select rolname from pg_roles order by rolname ~ '^pg_', 1) as roles,
    array(select datname from pg_database where datallowconn order by datistemplate, 1) as databases`;

export async function readMetadata(client: PgClient): Promise<Metadata> {
  return metadataSchema.parse((await selectRecords(client, METADATA))[0]);
}
