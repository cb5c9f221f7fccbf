import { quoteIdentifier } from '../../sql/quoting';
import { FIRST_USER_OID, type Catalog } from './catalog';
import { keyOf, words, type DumpObject, type Privileges } from './dump-object';

const PRIVILEGE_NAMES: Record<string, string> = {
  r: 'SELECT',
  a: 'INSERT',
  w: 'UPDATE',
  d: 'DELETE',
  D: 'TRUNCATE',
  x: 'REFERENCES',
  t: 'TRIGGER',
  m: 'MAINTAIN',
  X: 'EXECUTE',
  U: 'USAGE',
  C: 'CREATE',
};

const ROLE = '("(?:[^"]|"")*"|[^"=/]*)';
const ACL_ITEM = new RegExp(`^${ROLE}=([a-zA-Z*]*)/${ROLE}$`);

const unquote = (name: string) => name.replace(/^"|"$/g, '').replaceAll('""', '"');

/** Reads `grantee=letters/grantor`. PUBLIC has no name, and a star marks the grant option. */
function parseEntry(entry: string) {
  const [, grantee, letters, grantor] = ACL_ITEM.exec(entry) ?? [];
  if (grantee === undefined || letters === undefined || grantor === undefined) {
    throw new Error(`The privileges "${entry}" cannot be read.`);
  }
  return { grantee: unquote(grantee), letters, grantor: unquote(grantor) };
}

const roleName = (role: string) => (role ? quoteIdentifier(role) : 'PUBLIC');

/** The statements that turn a new object's privileges into those in force, and the roles in them. */
export function privilegeChanges(privileges: Privileges, owner: string | null | undefined) {
  const { on, column, prefix, actual, initial } = privileges;
  const without = (entries: string[], others: string[]) =>
    entries.filter((entry) => !others.includes(entry)).map(parseEntry);
  const withColumn = (name: string) => (column ? `${name} (${column})` : name);
  const nameOf = (letter: string) => {
    const name = PRIVILEGE_NAMES[letter];
    if (!name)
      throw new Error(`${on} has a privilege "${letter}" that this version does not know.`);
    return withColumn(name);
  };
  // ALL also reads on a server that has fewer or more kinds of privilege than the source.
  const all = initial.map(parseEntry).find(({ grantee }) => grantee === owner)?.letters;

  const revoked = without(initial, actual);
  const granted = without(actual, initial);
  const revokes = revoked.map(({ grantee }) =>
    words(prefix, `REVOKE ${withColumn('ALL')} ON ${on} FROM ${roleName(grantee)};`),
  );
  const grants = granted.flatMap(({ grantee, letters, grantor }) => {
    const grant = (pattern: RegExp, option: string) => {
      const held = letters.match(pattern) ?? [];
      if (held.length === 0) return [];
      const list = held.join('') === all ? 'ALL' : held.map(nameOf).join(', ');
      return words(prefix, `GRANT ${list} ON ${on} TO ${roleName(grantee)}${option};`);
    };
    const statements = [grant(/\w(?!\*)/g, ''), grant(/\w(?=\*)/g, ' WITH GRANT OPTION')].flat();
    if (grantor === owner) return statements;
    return [`SET ROLE ${roleName(grantor)};`, ...statements, 'RESET ROLE;'];
  });
  return {
    statements: [...revokes, ...grants],
    roles: [...revoked, ...granted].flatMap(({ grantee, grantor }) => [grantee, grantor]),
  };
}

interface GrantRow extends Privileges {
  key: string;
  schema: string | null;
  owner: string;
}

const grantsOnly = ({ key, schema, owner, ...privileges }: GrantRow): DumpObject => ({
  key: `privileges:${key}:${privileges.column}`,
  rank: 'behaviour',
  kind: 'PRIVILEGES ON',
  name: privileges.on,
  schema,
  sql: '',
  needs: [key],
  owner,
  ownerIsImplied: true,
  privileges: [privileges],
});

/** Privileges that were changed on what PostgreSQL or an extension made. */
export async function readChangedPrivileges(catalog: Catalog): Promise<DumpObject[]> {
  const rows = await catalog.select<GrantRow & { catalog: string; oid: string }>(`
    SELECT (SELECT relname FROM pg_class WHERE oid = o.class) AS catalog, o.oid, o.word || ' ' || id.identity AS on, o.column,
      n.nspname AS schema, pg_get_userbyid(o.owner) AS owner, o.acl AS actual, start.acl AS initial
    FROM (
      SELECT tableoid AS class, oid, 0 AS number, NULL AS column, relnamespace AS home, relowner AS owner,
        relacl AS acl, CASE relkind WHEN 'S' THEN 's' ELSE 'r' END AS letter, 'TABLE' AS word FROM pg_class
      UNION ALL SELECT c.tableoid, c.oid, attnum, quote_ident(attname), relnamespace, relowner, attacl, 'c', 'TABLE'
        FROM pg_attribute JOIN pg_class c ON c.oid = attrelid WHERE NOT attisdropped
      UNION ALL SELECT tableoid, oid, 0, NULL, pronamespace, proowner, proacl, 'f', 'ROUTINE' FROM pg_proc
      UNION ALL SELECT tableoid, oid, 0, NULL, typnamespace, typowner, typacl, 'T', 'TYPE' FROM pg_type
      UNION ALL SELECT tableoid, oid, 0, NULL, oid, nspowner, nspacl, 'n', 'SCHEMA' FROM pg_namespace
      UNION ALL SELECT tableoid, oid, 0, NULL, 0, lanowner, lanacl, 'l', 'LANGUAGE' FROM pg_language
      UNION ALL SELECT tableoid, oid, 0, NULL, 0, fdwowner, fdwacl, 'F', 'FOREIGN DATA WRAPPER'
        FROM pg_foreign_data_wrapper
    ) o
    LEFT JOIN pg_namespace n ON n.oid = o.home
    LEFT JOIN pg_init_privs p ON (p.classoid, p.objoid, p.objsubid) = (o.class, o.oid, o.number)
    CROSS JOIN LATERAL (SELECT coalesce(p.initprivs, acldefault(o.letter::"char", o.owner)) AS acl) start
    CROSS JOIN LATERAL pg_identify_object(o.class, o.oid, 0) id
    WHERE o.acl IS NOT NULL AND o.acl::text <> start.acl::text
      AND (o.oid < ${FIRST_USER_OID} AND coalesce(n.nspname, 'pg_catalog') = 'pg_catalog'
        OR EXISTS (SELECT FROM pg_depend WHERE (classid, objid, deptype) = (o.class, o.oid, 'e')))`);
  return rows.map((row) => grantsOnly({ ...row, key: keyOf(row.catalog, row.oid) }));
}

/** Written after every object is made, so that they apply to none of them. */
export async function readDefaultPrivileges(catalog: Catalog): Promise<DumpObject[]> {
  const rows = await catalog.select<GrantRow>(`
    SELECT 'pg_default_acl:' || d.oid AS key, n.nspname AS schema, pg_get_userbyid(defaclrole) AS owner,
      concat('ALTER DEFAULT PRIVILEGES FOR ROLE ', defaclrole::regrole,
        ' IN SCHEMA ' || quote_ident(n.nspname)) AS prefix,
      CASE defaclobjtype WHEN 'r' THEN 'TABLES' WHEN 'S' THEN 'SEQUENCES' WHEN 'f' THEN 'FUNCTIONS'
        WHEN 'T' THEN 'TYPES' WHEN 'n' THEN 'SCHEMAS' WHEN 'L' THEN 'LARGE OBJECTS' END AS on,
      defaclacl AS actual, CASE WHEN n.oid IS NULL
        THEN acldefault(translate(defaclobjtype::text, 'S', 's')::"char", defaclrole) ELSE '{}' END AS initial
    FROM pg_default_acl d LEFT JOIN pg_namespace n ON n.oid = defaclnamespace`);
  return rows.map(grantsOnly);
}
