import { quoteLiteral } from '../../sql/quoting';
import type { PgClient } from '../../wire/pg-client';
import { selectRecords, selectValue } from '../../wire/select';
import { FIRST_USER_OID } from '../dump/catalog';

export async function missingRoles(client: PgClient, roles: string[]): Promise<string[]> {
  const missing = await selectRecords<{ role: string }>(
    client,
    `SELECT role FROM pg_catalog.unnest(ARRAY[${roles.map(quoteLiteral).join(', ')}]::text[])
       WITH ORDINALITY wanted (role, place)
     WHERE NOT EXISTS (SELECT FROM pg_catalog.pg_roles WHERE rolname = role::name)
     ORDER BY place`,
  );
  return missing.map(({ role }) => role);
}

/** Whatever is made in a database depends on something there, if only on its schema. */
export const isDatabaseEmpty = async (client: PgClient): Promise<boolean> =>
  (await selectValue(
    client,
    `SELECT NOT EXISTS (SELECT FROM pg_catalog.pg_depend WHERE objid >= ${FIRST_USER_OID})
      AND NOT EXISTS (SELECT FROM pg_catalog.pg_largeobject_metadata)`,
  )) === 't';
