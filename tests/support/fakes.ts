import type { KeyValueStore } from '@/core/ports/key-value';
import { stoppedState, type LocalServer, type LocalServerState } from '@/core/server/local-server';
import { clientMessage, ConnectionError } from '@/core/wire/errors';
import { emptyOutcome } from '@/core/wire/outcome-builder';
import type { PgClient, QueryOutcome } from '@/core/wire/pg-client';
import { encodeRow, WireRows } from '@/core/wire/rows';

function rowsOf(values: (string | null)[][]) {
  const rows = new WireRows([]);
  for (const cells of values) {
    const body = encodeRow(cells.map((cell) => (cell === null ? null : Buffer.from(cell))));
    rows.add(body, 0, body.length);
  }
  return rows;
}

const failed = (code: string, message: string) => ({
  ...emptyOutcome(),
  error: clientMessage(code, message),
});

export const cannedRows = (
  names: string[],
  rows: (string | null)[][],
  typeName = 'text',
): QueryOutcome => ({
  ...emptyOutcome(),
  columns: names.map((name) => ({ name, typeOid: 25, typeName })),
  rows: rowsOf(rows),
  rowCount: rows.length,
  commandTag: `SELECT ${rows.length}`,
});

/** For screen tests: canned results, 42P01 for unknown tables, and a pg_sleep that can be cancelled. */
export class FakePgClient implements PgClient {
  isOpen = false;
  encrypted = false;
  backendPid = 1;
  transactionStatus = 'idle' as const;
  private interrupt = () => {};

  constructor(
    private readonly canned: (sql: string) => QueryOutcome | undefined = () => undefined,
  ) {}

  parameter = (name: string) => ({ server_version: '18.0' })[name];
  connect = async () => void (this.isOpen = true);
  close = async () => void (this.isOpen = false);
  cancel = async () => this.interrupt();
  onLost = () => () => {};

  async query(sql: any): Promise<QueryOutcome> {
    if (!this.isOpen) throw new ConnectionError('closed', 'The connection was closed.');
    const seconds = /pg_sleep\((\d+)/.exec(sql)?.[1];
    if (seconds) {
      return new Promise((resolve) => {
        const timer = setTimeout(
          () => resolve(cannedRows(['pg_sleep'], [['']])),
          Number(seconds) * 1000,
        );
        this.interrupt = () => (
          clearTimeout(timer),
          resolve(failed('57014', 'canceling statement due to user request'))
        );
      });
    }
    const table = /from (\w+)/i.exec(sql)?.[1];
    return (
      this.canned(sql) ??
      (table
        ? failed('42P01', `relation "${table}" does not exist`)
        : cannedRows(['?column?'], [[/\d+/.exec(sql)?.[0] ?? null]]))
    );
  }
}

export class FakeLocalServer implements LocalServer {
  private state = stoppedState;
  private databases = ['postgres'];
  private readonly listeners = new Set<(state: LocalServerState) => void>();

  status = () => this.state;
  subscribe = (listener: (state: LocalServerState) => void) => (
    this.listeners.add(listener),
    () => this.listeners.delete(listener)
  );
  start = async () => (this.become('starting'), this.become('running'));
  stop = async () => (this.become('stopping'), this.become('stopped'));
  measure = async () => {};
  logTail = async () => 'database system is ready to accept connections';
  connectOptions = (database: string) => ({
    host: '127.0.0.1',
    port: 5432,
    database,
    user: 'postgres',
    password: '',
    sslMode: 'disable' as const,
    timeoutMs: 15_000,
  });
  dropDatabase = async (name: string) =>
    void (this.databases = this.databases.filter((kept) => kept !== name));

  async createDatabase(name: string) {
    if (this.databases.includes(name)) throw new Error(`database "${name}" already exists`);
    this.databases.push(name);
  }

  async asOwner<Result>(work: (client: PgClient) => Promise<Result>) {
    const listing = JSON.stringify(this.databases.map((name) => ({ name, bytes: 8192 })));
    const client = new FakePgClient((sql) =>
      sql.includes('pg_database') ? cannedRows(['json_agg'], [[listing]]) : undefined,
    );
    await client.connect();
    return work(client);
  }

  private become(status: LocalServerState['status']) {
    this.state = { ...this.state, status };
    this.listeners.forEach((listener) => listener(this.state));
  }
}

/** Stores UTF-8, and fails to read a value over 2 MB, as Android does. */
export function memoryStore() {
  const values = new Map<string, Buffer>();
  const store = {
    values,
    reads: 0,
    keys: async () => [...values.keys()],
    getMany: async (keys: readonly string[]) =>
      keys.map((key) => {
        store.reads++;
        if ((values.get(key)?.length ?? 0) > 2 << 20)
          throw new Error('Row too big to fit into CursorWindow');
        return values.get(key)?.toString() ?? null;
      }),
    setMany: async (entries: [string, string][]) =>
      entries.forEach(([key, value]) => values.set(key, Buffer.from(value))),
    removeMany: async (keys: readonly string[]) => keys.forEach((key) => values.delete(key)),
  } satisfies KeyValueStore & Record<string, unknown>;
  return store;
}
