import { definition, identityOf, reference, type Catalog, type Family } from './catalog';
import type { DumpObject } from './dump-object';

function collations(catalog: Catalog): Family {
  const locale = catalog.since(17, 'o.colllocale', catalog.since(15, 'o.colliculocale'));
  return {
    catalog: 'pg_collation',
    rank: 'support',
    kind: `'COLLATION'`,
    schema: 'o.collnamespace',
    owner: 'o.collowner',
    sql: definition(`'CREATE COLLATION ' || id.identity`, [
      `'provider = ' || CASE o.collprovider WHEN 'i' THEN 'icu' WHEN 'b' THEN 'builtin' ELSE 'libc' END`,
      `CASE WHEN o.collprovider = 'c'
         THEN format('lc_collate = %L, lc_ctype = %L', o.collcollate, o.collctype)
         ELSE format('locale = %L', coalesce(${locale}, o.collcollate::text)) END`,
      catalog.since(16, `'rules = ' || quote_literal(o.collicurules)`),
      `CASE WHEN NOT o.collisdeterministic THEN 'deterministic = false' END`,
    ]),
  };
}

const conversions: Family = {
  catalog: 'pg_conversion',
  rank: 'support',
  kind: `'CONVERSION'`,
  schema: 'o.connamespace',
  owner: 'o.conowner',
  sql: `format('CREATE %sCONVERSION %s FOR %L TO %L FROM %s;',
    CASE WHEN o.condefault THEN 'DEFAULT ' END, id.identity,
    pg_encoding_to_char(o.conforencoding), pg_encoding_to_char(o.contoencoding), o.conproc)`,
};

const textSearch = (catalog: string, word: string, prefix: string, settings: string[]) =>
  ({
    catalog,
    rank: 'support',
    kind: `'TEXT SEARCH ${word}'`,
    schema: `o.${prefix}namespace`,
    sql: definition(`'CREATE TEXT SEARCH ${word} ' || id.identity`, settings),
  }) satisfies Family;

const parsers = textSearch('pg_ts_parser', 'PARSER', 'prs', [
  reference('start = ', 'o.prsstart'),
  reference('gettoken = ', 'o.prstoken'),
  reference('end = ', 'o.prsend'),
  reference('headline = ', 'o.prsheadline'),
  reference('lextypes = ', 'o.prslextype'),
]);

const templates = textSearch('pg_ts_template', 'TEMPLATE', 'tmpl', [
  reference('init = ', 'o.tmplinit'),
  reference('lexize = ', 'o.tmpllexize'),
]);

const dictionaries = textSearch('pg_ts_dict', 'DICTIONARY', 'dict', [
  `'template = ' || ${identityOf('pg_ts_template', 'o.dicttemplate')}`,
  'o.dictinitoption',
]);

const configurations = textSearch('pg_ts_config', 'CONFIGURATION', 'cfg', [
  `'parser = ' || ${identityOf('pg_ts_parser', 'o.cfgparser')}`,
]);

const MAPPINGS = `
  (SELECT string_agg(format(E'\\nALTER TEXT SEARCH CONFIGURATION %s ADD MAPPING FOR %I WITH %s;',
     id.identity, token.alias, mapped.names), '' ORDER BY token.tokid)
   FROM (SELECT maptokentype, string_agg(mapdict::regdictionary::text, ', ' ORDER BY mapseqno) AS names
         FROM pg_ts_config_map WHERE mapcfg = o.oid GROUP BY 1) mapped
   JOIN ts_token_type(o.cfgparser) token ON token.tokid = mapped.maptokentype)`;

/** Collations, encoding conversions and full-text search. */
export const readTextHandling = (catalog: Catalog): Promise<DumpObject[]> =>
  catalog.readAll([
    collations(catalog),
    conversions,
    parsers,
    templates,
    { ...dictionaries, owner: 'o.dictowner' },
    { ...configurations, owner: 'o.cfgowner', sql: `concat(${configurations.sql}, ${MAPPINGS})` },
  ]);
