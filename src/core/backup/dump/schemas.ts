import { isUserObject, type Catalog } from './catalog';
import type { DumpObject } from './dump-object';

const PUBLIC_COMMENT = 'standard public schema';

export async function readSchemas(catalog: Catalog): Promise<DumpObject[]> {
  const schemas = await catalog.read<{ acl: string[] | null; initial: string[]; usage: string }>({
    catalog: 'pg_namespace',
    rank: 'schema',
    kind: `'SCHEMA'`,
    schema: 'o.oid',
    owner: 'o.nspowner',
    acl: ['nspacl', 'n', 'SCHEMA'],
    sql: `format('CREATE SCHEMA %I;', o.nspname)`,
    columns: `makeaclitem(0, o.nspowner, 'USAGE', false) AS usage`,
    only: `(o.nspname = 'public' OR ${isUserObject('pg_namespace', 'o.oid')})`,
  });
  // Every new database has `public`, so only what differs from a new one is written.
  return schemas.map((schema) =>
    schema.schema !== 'public'
      ? schema
      : {
          ...schema,
          sql: '',
          ownerIsImplied: schema.owner === 'pg_database_owner',
          comment: schema.comment === PUBLIC_COMMENT ? null : (schema.comment ?? ''),
          privileges: [
            {
              on: `SCHEMA ${schema.name}`,
              actual: schema.acl ?? schema.initial,
              initial: [...schema.initial, schema.usage],
            },
          ],
        },
  );
}

export async function readExtensions(catalog: Catalog): Promise<DumpObject[]> {
  const extensions = await catalog.read<{ stockComment: string | null }>({
    catalog: 'pg_extension',
    rank: 'extension',
    kind: `'EXTENSION'`,
    schema: 'o.extnamespace',
    sql: `format('CREATE EXTENSION IF NOT EXISTS %I WITH SCHEMA %I;', o.extname, home.nspname)`,
    joins: 'LEFT JOIN pg_available_extensions stock ON stock.name = o.extname',
    columns: 'stock.comment AS "stockComment"',
  });
  // Only an extension's owner may comment on it, so the comment that it brings is not repeated.
  return extensions.map((extension) =>
    extension.comment === extension.stockComment ? { ...extension, comment: null } : extension,
  );
}
