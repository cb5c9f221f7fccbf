import { quoteLiteral } from '../sql/quoting';

/** A psql pattern: `*` and `?` are wild, quotes keep capitals, and a dot parts schema from name. */
function patternParts(pattern: string): string[] {
  const parts = [''];
  const literal = (text: string) => text.replace(/[^\w\x80-\uffff]/g, '\\$&');
  for (const [piece, quoted] of pattern.matchAll(/"((?:[^"]|"")*)"|[^]/g)) {
    if (piece === '.') parts.push('');
    else if (quoted !== undefined) parts[parts.length - 1] += literal(quoted.replaceAll('""', '"'));
    else parts[parts.length - 1] += { '*': '.*', '?': '.' }[piece] ?? literal(piece.toLowerCase());
  }
  return parts.map((part) => quoteLiteral(`^(${part})$`));
}

const named = (column: string, pattern: string) =>
  pattern ? `${column} ~ ${patternParts(pattern).at(-1)}` : 'true';

function inSchemas(column: string, isVisible: string, pattern: string): string {
  if (!pattern) return `${isVisible} and n.nspname !~ '^(pg_catalog|information_schema)$'`;
  const schema = patternParts(pattern).at(-2);
  return `${named(column, pattern)} and ${schema ? `n.nspname ~ ${schema}` : isVisible}`;
}

const RELATION_KIND = `case c.relkind when 'r' then 'table' when 'p' then 'partitioned table' when 'v' then 'view'
  when 'm' then 'materialized view' when 'S' then 'sequence' when 'f' then 'foreign table' else 'index' end`;
const OWNER = 'pg_get_userbyid(c.relowner) as "Owner"';

const relations =
  (kinds: string, columns = OWNER) =>
  (pattern: string) => `
  select n.nspname as "Schema", c.relname as "Name", ${RELATION_KIND} as "Type", ${columns}
  from pg_class c join pg_namespace n on n.oid = c.relnamespace
  where strpos('${kinds}', c.relkind::text) > 0 and ${inSchemas('c.relname', 'pg_table_is_visible(c.oid)', pattern)}
  order by 1, 2`;

const databases = (pattern: string) => `
  select datname as "Name", pg_get_userbyid(datdba) as "Owner", pg_encoding_to_char(encoding) as "Encoding",
    array_to_string(datacl, ' ') as "Access privileges"
  from pg_database where ${named('datname', pattern)} order by 1`;

const roles = (pattern: string) => `
  select rolname as "Role name",
    concat_ws(', ', case when rolsuper then 'Superuser' end, case when rolcreaterole then 'Create role' end,
      case when rolcreatedb then 'Create DB' end, case when not rolcanlogin then 'Cannot login' end,
      case when rolreplication then 'Replication' end, case when rolbypassrls then 'Bypass RLS' end) as "Attributes",
    array(select pg_get_userbyid(roleid) from pg_auth_members where member = r.oid order by 1) as "Member of"
  from pg_roles r where ${pattern ? named('rolname', pattern) : "rolname !~ '^pg_'"} order by 1`;

const privileges = relations(
  'rpvmSf',
  `array_to_string(c.relacl, ' ') as "Access privileges",
   (select string_agg(polname, ', ') from pg_policy where polrelid = c.oid) as "Policies"`,
);

/** The queries behind psql's listing commands, by the command's name. */
export const listings: Record<string, (pattern: string) => string> = {
  l: databases,
  list: databases,
  d: relations('rpvmSf'),
  dt: relations('rp'),
  dv: relations('v'),
  dm: relations('m'),
  ds: relations('S'),
  di: relations('iI'),
  dp: privileges,
  z: privileges,
  du: roles,
  dg: roles,
  dn: (pattern) => `
    select nspname as "Name", pg_get_userbyid(nspowner) as "Owner" from pg_namespace
    where ${pattern ? named('nspname', pattern) : "nspname !~ '^(pg_|information_schema$)'"} order by 1`,
  df: (pattern) => `
    select n.nspname as "Schema", p.proname as "Name", pg_get_function_result(p.oid) as "Result data type",
      pg_get_function_arguments(p.oid) as "Argument data types",
      case p.prokind when 'a' then 'agg' when 'w' then 'window' when 'p' then 'proc' else 'func' end as "Type"
    from pg_proc p join pg_namespace n on n.oid = p.pronamespace
    where ${inSchemas('p.proname', 'pg_function_is_visible(p.oid)', pattern)} order by 1, 2, 4`,
  dx: (pattern) => `
    select extname as "Name", extversion as "Version", obj_description(oid, 'pg_extension') as "Description"
    from pg_extension where ${named('extname', pattern)} order by 1`,
};

export const findRelation = (name: string) => `select to_regclass(${quoteLiteral(name)})::oid`;

/** What `\d name` prints beneath the columns. */
export const relationFootnotes = (oid: number) => `
  select 'INDEX' as kind, pg_get_indexdef(indexrelid, 0, true) as line from pg_index where indrelid = ${oid}
  union all select 'CONSTRAINT', conname || ' ' || pg_get_constraintdef(oid, true) from pg_constraint
    where conrelid = ${oid} and contype in ('p', 'f', 'c', 'x')
  union all select 'REFERENCED BY', conrelid::regclass || ' ' || pg_get_constraintdef(oid, true) from pg_constraint
    where confrelid = ${oid}
  union all select 'TRIGGER', pg_get_triggerdef(oid, true) from pg_trigger where tgrelid = ${oid} and not tgisinternal`;
