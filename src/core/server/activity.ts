import type { PgClient } from '../wire/pg-client';
import { execute, selectRecords } from '../wire/select';

export interface LiveSession {
  pid: number;
  database: string;
  user: string;
  application: string;
  state: string | null;
  statement: string;
  inTransaction: boolean;
  blockedBy: number[];
}

export const listSessions = (client: PgClient) =>
  selectRecords<LiveSession>(
    client,
    `select pid, datname as database, usename as user, application_name as application, state,
       query as statement, xact_start is not null or state ~ 'in transaction' as "inTransaction",
       pg_blocking_pids(pid) as "blockedBy"
     from pg_stat_activity
     where backend_type = 'client backend' and datname is not null and pid <> pg_backend_pid()
       and strpos(query, 'as "blockedBy"') = 0
     order by backend_start`,
  );

export async function cancelStatement(client: PgClient, pid: number): Promise<void> {
  await execute(client, `select pg_cancel_backend(${pid})`);
}

export async function endSessions(client: PgClient, pids: number[]): Promise<void> {
  await execute(
    client,
    `select pg_terminate_backend(pid, 5000) from unnest('{${pids.join()}}'::int[]) pid`,
  );
}
