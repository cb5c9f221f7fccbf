import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { SqlError } from '../wire/errors';
import type { PgClient } from '../wire/pg-client';

export interface InfoRow {
  label: string;
  /** Null when the role may not read it. */
  value: string | null;
}

const setting = (name: string) => `select current_setting('${name}')`;

const facts = {
  Version: setting('server_version'),
  'Current user': 'select current_user',
  Database: 'select current_database()',
  'Database size': 'select pg_size_pretty(pg_database_size(current_database()))',
  Uptime: 'select extract(epoch from now() - pg_postmaster_start_time())',
  // Any role can count the others' sessions, though it cannot see what they do.
  'Active sessions':
    'select count(*) from pg_stat_activity where datname is not null and usename is not null',
  Encoding: setting('server_encoding'),
  'Time zone': setting('TimeZone'),
};

const KEY_SETTINGS = [
  'max_connections',
  'shared_buffers',
  'work_mem',
  'max_wal_size',
  'fsync',
  'synchronous_commit',
  'default_transaction_isolation',
  'search_path',
  'ssl',
  'data_directory',
];

/** A query a row, so that one refusal costs only that row. */
async function readRows(client: PgClient, queries: [string, string][]): Promise<InfoRow[]> {
  const found: InfoRow[] = [];
  for (const [label, sql] of queries) {
    const { rows, error } = await client.query(sql);
    if (error && error.code !== '42501') throw new SqlError(error);
    const value = error ? null : rows.cell(0, 0);
    found.push({
      label,
      value: label === 'Uptime' && value ? formatDistanceStrict(0, Number(value) * 1000) : value,
    });
  }
  return found;
}

export const readServerInfo = async (client: PgClient) => ({
  facts: await readRows(client, Object.entries(facts)),
  settings: await readRows(
    client,
    KEY_SETTINGS.map((name) => [name, setting(name)]),
  ),
});
