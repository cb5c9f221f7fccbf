import type { EngineKind } from '../ports/engine';

export const OWNER = 'postgres';

/** Other apps can reach loopback, so every login takes a password. */
export const ACCESS_RULES = 'host all all 127.0.0.1/32 scram-sha-256\n';

type Settings = Record<string, string | number>;

/** Suited to a phone; docs/local-server.md gives the reasons. ALTER SYSTEM can change them. */
const defaults: Settings = {
  max_connections: 22,
  superuser_reserved_connections: 2,
  shared_buffers: '32MB',
  work_mem: '16MB',
  min_dynamic_shared_memory: '8MB',
  wal_level: 'minimal',
  max_wal_senders: 0,
  max_logical_replication_workers: 0,
  max_worker_processes: 2,
  autovacuum_worker_slots: 1,
  autovacuum_max_workers: 1,
  min_wal_size: '8MB',
  max_wal_size: '128MB',
  random_page_cost: 1.1,
  client_connection_check_interval: '2s',
  tcp_user_timeout: '5min',
  shared_preload_libraries: 'pg_stat_statements',
  'pg_stat_statements.max': 500,
  // It would keep the text of ALTER ROLE ... PASSWORD.
  'pg_stat_statements.track_utility': 'off',
  log_min_error_statement: 'panic',
  log_checkpoints: 'off',
  datestyle: 'iso, mdy',
  default_text_search_config: 'pg_catalog.english',
};

const defaultsByEngine: Record<EngineKind, Settings> = {
  'multi-process': {
    // An index is built by as many processes as get 32 MB each.
    maintenance_work_mem: '96MB',
  },
  'one-process': {
    max_parallel_workers_per_gather: 0,
    max_parallel_maintenance_workers: 0,
    max_files_per_process: 64,
  },
};

/** Given on the command line, which outranks anything that SQL can set. */
const fixed: Settings = {
  listen_addresses: '127.0.0.1',
  unix_socket_directories: '',
  fsync: 'on',
  synchronous_commit: 'on',
  full_page_writes: 'on',
  huge_pages: 'off',
  io_method: 'sync',
  // The supervisor reads the log.
  logging_collector: 'off',
  log_destination: 'stderr',
  log_min_messages: 'warning',
};

const fixedByEngine: Record<EngineKind, Settings> = {
  'multi-process': {},
  'one-process': {
    allow_alter_system: 'off',
    wal_sync_method: 'fdatasync',
    shared_memory_type: 'sysv',
    dynamic_shared_memory_type: 'sysv',
  },
};

export const configurationFile = (kind: EngineKind, timeZone: string): string =>
  Object.entries({
    ...defaults,
    ...defaultsByEngine[kind],
    timezone: timeZone,
    log_timezone: timeZone,
  })
    .map(([name, value]) => `${name} = '${value}'\n`)
    .join('');

export const fixedArguments = (kind: EngineKind, more: Settings): string[] =>
  Object.entries({ ...fixed, ...fixedByEngine[kind], ...more }).flatMap(([name, value]) => [
    '-c',
    `${name}=${value}`,
  ]);

export const INITDB_ARGUMENTS = [
  `--username=${OWNER}`,
  '--auth=scram-sha-256',
  '--encoding=UTF8',
  '--locale=C',
  '--locale-provider=builtin',
  '--builtin-locale=C.UTF-8',
  '--data-checksums',
  '--wal-segsize=1',
  '--no-instructions',
];
