import { quoteIdentifier } from '../sql/quoting';
import { encodeText } from '../text';
import type { PgClient } from '../wire/pg-client';
import { execute, selectRecords } from '../wire/select';

const MAX_NAME_BYTES = 63;

export interface DatabaseSummary {
  name: string;
  bytes: number | null;
}

/** Refuses a name that PostgreSQL would silently cut short. */
export function checkedName(name: string): string {
  const bytes = encodeText(name).length;
  if (bytes === 0) throw new Error('Enter a name.');
  if (bytes > MAX_NAME_BYTES)
    throw new Error(
      `PostgreSQL keeps only ${MAX_NAME_BYTES} bytes of a name, and this one has ${bytes}.`,
    );
  return quoteIdentifier(name);
}

export const listDatabaseSizes = (client: PgClient) =>
  selectRecords<DatabaseSummary>(
    client,
    `select datname as name, pg_database_size(oid) as bytes from pg_database
     where datname not in ('template0', 'template1') order by datname`,
  );

export async function createDatabase(
  client: PgClient,
  name: string,
  copyOf?: string,
): Promise<void> {
  // Nobody can be connected to template0, so it is never "in use".
  await execute(
    client,
    `create database ${checkedName(name)} template ${quoteIdentifier(copyOf ?? 'template0')}`,
  );
}

export async function renameDatabase(
  client: PgClient,
  name: string,
  newName: string,
): Promise<void> {
  await execute(
    client,
    `alter database ${quoteIdentifier(name)} rename to ${checkedName(newName)}`,
  );
}

export async function dropDatabase(client: PgClient, name: string): Promise<void> {
  await execute(client, `drop database ${quoteIdentifier(name)}`);
}
