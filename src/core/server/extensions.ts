import { quoteIdentifier } from '../sql/quoting';
import type { PgClient } from '../wire/pg-client';
import { execute, selectRecords } from '../wire/select';

export interface Extension {
  name: string;
  comment: string;
  installed: boolean;
}

/** Read from the server, so that only what its engine carries is offered. */
export const listExtensions = (client: PgClient) =>
  selectRecords<Extension>(
    client,
    `select name, comment, installed_version is not null as installed
     from pg_available_extensions where name <> 'plpgsql' order by name`,
  );

/** Switching off never cascades: that would drop the user's columns and indexes. */
export async function switchExtension(client: PgClient, name: string, on: boolean): Promise<void> {
  await execute(client, "set lock_timeout = '5s'");
  const quoted = quoteIdentifier(name);
  await execute(
    client,
    on ? `create extension if not exists ${quoted} cascade` : `drop extension if exists ${quoted}`,
  );
}
