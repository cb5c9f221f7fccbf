import { quoteIdentifier, quoteLiteral } from '../sql/quoting';
import { clientMessage, SqlError } from '../wire/errors';
import type { PgClient } from '../wire/pg-client';
import { execute, selectRecords } from '../wire/select';

/** What the server would refuse if the role logged in itself. */
async function requireLoginRights(client: PgClient, role: string, database: string) {
  const [rights] = await selectRecords<{ login: boolean; connect: boolean }>(
    client,
    `select rolcanlogin as login,
       pg_catalog.has_database_privilege(oid, ${quoteLiteral(database)}, 'CONNECT') as connect
     from pg_catalog.pg_roles where rolname = ${quoteLiteral(role)}`,
  );
  const refuse = (code: string, message: string, hint?: string) =>
    new SqlError({ ...clientMessage(code, message), hint });
  if (!rights) throw refuse('28000', `role "${role}" does not exist`);
  if (!rights.login)
    throw refuse(
      '28000',
      `role "${role}" is not permitted to log in`,
      'Give it LOGIN with ALTER ROLE, or take it with SET ROLE.',
    );
  if (!rights.connect)
    throw refuse(
      '42501',
      `permission denied for database "${database}"`,
      `"${role}" lacks the CONNECT privilege.`,
    );
}

/** Those of ALTER ROLE ... SET, with the ones for this database last, so that they win. */
const applySettingsOf = (role: string) => `
  select pg_catalog.set_config(option_name, option_value, false)
  from pg_catalog.pg_db_role_setting, pg_catalog.pg_options_to_table(setconfig)
  where setrole = (select oid from pg_catalog.pg_roles where rolname = ${quoteLiteral(role)})
    and setdatabase in (0, (select oid from pg_catalog.pg_database
                            where datname = pg_catalog.current_database()))
  order by setdatabase;`;

/** Stands in for a login as another role, without its password. Gives the SQL that takes the role again. */
export async function becomeRole(client: PgClient, role: string, database: string) {
  await requireLoginRights(client, role, database);
  // Only a superuser may take over the whole session, and set all that the role has set.
  const isSuperuser = client.parameter('is_superuser') === 'on';
  if (isSuperuser) await execute(client, applySettingsOf(role));
  const sql = `set ${isSuperuser ? 'session authorization' : 'role'} ${quoteIdentifier(role)}`;
  await execute(client, sql);
  return sql;
}

export const returnsToLoginRole = (lead: string): boolean =>
  /^(discard all|reset (role|session authorization)|set (session )?(role none|(session )?authorization default))\b/.test(
    lead,
  );
