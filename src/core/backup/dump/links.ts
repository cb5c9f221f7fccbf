import { foreignOptions, reference, type Catalog, type Family } from './catalog';
import type { DumpObject } from './dump-object';

const wrappers: Family = {
  catalog: 'pg_foreign_data_wrapper',
  rank: 'support',
  kind: `'FOREIGN DATA WRAPPER'`,
  owner: 'o.fdwowner',
  acl: ['fdwacl', 'F', 'FOREIGN DATA WRAPPER'],
  sql: `concat('CREATE FOREIGN DATA WRAPPER ', id.identity, ${reference(' HANDLER ', 'o.fdwhandler')},
    ${reference(' VALIDATOR ', 'o.fdwvalidator')}, ${foreignOptions('o.fdwoptions')}, ';')`,
};

const MAPPINGS = 'FROM pg_user_mappings m WHERE m.srvid = o.oid';
const servers: Family = {
  catalog: 'pg_foreign_server',
  rank: 'support',
  kind: `'SERVER'`,
  owner: 'o.srvowner',
  acl: ['srvacl', 'S', 'FOREIGN SERVER'],
  joins: 'JOIN pg_foreign_data_wrapper w ON w.oid = o.srvfdw',
  columns: `ARRAY(SELECT m.usename ${MAPPINGS} AND m.umuser <> 0) AS roles`,
  sql: `concat('CREATE SERVER ', id.identity, ' TYPE ' || quote_literal(o.srvtype),
    ' VERSION ' || quote_literal(o.srvversion), ' FOREIGN DATA WRAPPER ', quote_ident(w.fdwname),
    ${foreignOptions('o.srvoptions')}, ';',
    (SELECT string_agg(format(E'\\nCREATE USER MAPPING FOR %I SERVER %I%s;', m.usename, o.srvname,
       ${foreignOptions('m.umoptions')}), '' ORDER BY m.usename) ${MAPPINGS}))`,
};

const publications = (catalog: Catalog): Family => ({
  catalog: 'pg_publication',
  rank: 'behaviour',
  kind: `'PUBLICATION'`,
  owner: 'o.pubowner',
  sql: `format('CREATE PUBLICATION %I%s WITH (publish = %L%s%s);', o.pubname,
    CASE WHEN o.puballtables THEN ' FOR ALL TABLES' END,
    concat_ws(', ', ${['insert', 'update', 'delete', 'truncate']
      .map((action) => `CASE WHEN o.pub${action} THEN '${action}' END`)
      .join(', ')}),
    CASE WHEN o.pubviaroot THEN ', publish_via_partition_root = true' END,
    ${catalog.since(18, `CASE o.pubgencols WHEN 's' THEN ', publish_generated_columns = stored' END`)})`,
});

const publishedTables = (catalog: Catalog): Family => ({
  catalog: 'pg_publication_rel',
  rank: 'behaviour',
  kind: `'PUBLISHED TABLE'`,
  joins: 'JOIN pg_publication p ON p.oid = o.prpubid',
  sql: `format('ALTER PUBLICATION %I ADD TABLE ONLY %s%s;', p.pubname, o.prrelid::regclass,
    ${catalog.since(
      15,
      `concat((SELECT ' (' || string_agg(quote_ident(attname), ', ' ORDER BY attnum) || ')'
               FROM pg_attribute WHERE attrelid = o.prrelid AND attnum = ANY (o.prattrs)),
         ' WHERE (' || pg_get_expr(o.prqual, o.prrelid) || ')')`,
    )})`,
});

const publishedSchemas: Family = {
  catalog: 'pg_publication_namespace',
  rank: 'behaviour',
  kind: `'PUBLISHED SCHEMA'`,
  joins: 'JOIN pg_publication p ON p.oid = o.pnpubid',
  sql: `format('ALTER PUBLICATION %I ADD TABLES IN SCHEMA %s;', p.pubname, o.pnnspid::regnamespace)`,
};

/** What links a database to others: foreign servers and publications. */
export const readLinks = (catalog: Catalog): Promise<DumpObject[]> =>
  catalog.readAll([
    wrappers,
    servers,
    publications(catalog),
    publishedTables(catalog),
    ...(catalog.version >= 15 ? [publishedSchemas] : []),
  ]);
