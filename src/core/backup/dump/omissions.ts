import { FIRST_USER_OID, type Catalog } from './catalog';

const HERE = '(SELECT oid FROM pg_database WHERE datname = current_database())';

/** Names what the database holds and a backup cannot carry. */
export async function readOmissions(
  catalog: Catalog,
  inScope: (schema: string | null) => boolean,
): Promise<string[]> {
  const rows = await catalog.select<{ text: string; schema: string | null }>(`
    SELECT text, (SELECT nspname FROM pg_namespace WHERE oid = home) AS schema FROM (
      SELECT format('Subscription %I', subname) AS text, 0::oid AS home
      FROM pg_subscription WHERE subdbid = ${HERE}
      UNION ALL SELECT format('The %s security label of %s', provider,
        pg_describe_object(classoid, objoid, objsubid)), 0 FROM pg_seclabel
      UNION ALL SELECT format('The place of %s in tablespace %I', c.oid::regclass, spcname), relnamespace
      FROM pg_class c JOIN pg_tablespace s ON s.oid = reltablespace
      WHERE c.oid >= ${FIRST_USER_OID} AND relkind <> 't' AND relnamespace <> 'pg_toast'::regnamespace
      UNION ALL SELECT format('Index %s, which is invalid', c.oid::regclass), relnamespace
      FROM pg_index JOIN pg_class c ON c.oid = indexrelid WHERE NOT indisvalid AND relkind = 'i'
      UNION ALL SELECT format('The database''s setting %s%s', split_part(setting, '=', 1),
        ' for role ' || nullif(setrole, 0)::regrole), 0
      FROM pg_db_role_setting, unnest(setconfig) setting WHERE setdatabase = ${HERE}
      UNION ALL SELECT DISTINCT format('The %s, added to an extension''s own table',
        pg_describe_object(added.classid, added.objid, 0)), 0
      FROM pg_depend member JOIN pg_depend added ON (added.refclassid, added.refobjid) = (member.classid, member.objid)
      WHERE member.deptype = 'e' AND member.classid = 'pg_class'::regclass AND added.deptype = 'a'
        AND NOT added.xmin = member.xmin
      UNION ALL SELECT 'Privileges on the database itself', 0 FROM pg_database
      WHERE oid = ${HERE} AND datacl::text <> acldefault('d', datdba)::text
      UNION ALL SELECT 'The comment on the database itself', 0 FROM pg_shdescription
      WHERE classoid = 'pg_database'::regclass AND objoid = ${HERE} AND current_database() <> 'postgres'
      UNION ALL SELECT format('Any options of the user mapping for %I on server %I, which you may not read',
        usename, srvname), 0
      FROM pg_user_mappings WHERE umoptions IS NULL AND current_setting('is_superuser') = 'off'
    ) found ORDER BY text`);
  return rows.filter(({ schema }) => inScope(schema)).map(({ text }) => text);
}
