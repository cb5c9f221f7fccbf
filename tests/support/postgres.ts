import { execFileSync } from 'node:child_process';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Supervisor, type SupervisorHost } from '@/core/server/supervisor';
import type { PgClient } from '@/core/wire/pg-client';
import { connectionUrl } from '@/core/wire/url';
import { nodeSupervisorHost } from '@/platform/node/local-server';
import { connectTo } from '@/platform/node/pg-client';

import { hostEngine } from '../../tools/setup/host-engine';
import { freePort, stockBin, startStockServer } from '../../tools/setup/stock-postgresql';

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'tuskbench-test-'));
  chmodSync(folder, 0o711);
  return folder;
}

/** The engine suites run the same tests again on the iOS engine. */
export const onOneProcess = process.env.TUSKBENCH_ENGINE === 'one-process';

export async function supervisorHost(home: string): Promise<SupervisorHost> {
  return {
    ...nodeSupervisorHost(await hostEngine(onOneProcess), home),
    firstPort: await freePort(),
  };
}

async function startEngine(home: string) {
  const server = new Supervisor(await supervisorHost(home));
  await server.start();
  return { options: server.connectOptions('postgres'), stop: () => server.stop() };
}

export type TestServer = Awaited<ReturnType<typeof startPostgres>>;

/** A real server on loopback, for one test file. */
export async function startPostgres(kind: 'engine' | 'stock-15' | 'stock-18' = 'engine') {
  const home = scratchFolder();
  const { options, stop } = await (kind === 'engine'
    ? startEngine(home)
    : startStockServer(kind === 'stock-15' ? 15 : 18, home));
  const clients: PgClient[] = [];
  let databases = 0;
  const url = (database = 'postgres') => connectionUrl({ ...options, database });
  /** Runs one of PostgreSQL 18's own programs and gives what it prints. */
  const tool = (name: string, args: string[], input?: string | Uint8Array) =>
    execFileSync(join(stockBin(18), name), args, {
      input,
      encoding: 'utf8',
      maxBuffer: 1 << 28,
      stdio: 'pipe',
    });
  const psql = (database: string, sql: string | Uint8Array) =>
    tool('psql', ['-XqAt', '-v', 'ON_ERROR_STOP=1', url(database)], sql);
  return {
    options,
    url,
    tool,
    psql,
    async connect(database = 'postgres', more = {}) {
      const client = await connectTo({ ...options, database, ...more });
      clients.push(client);
      return client;
    },
    newDatabase(setUp = '') {
      const name = `test_${++databases}`;
      psql('postgres', `create database ${name};\n\\c ${name}\n${setUp}`);
      return name;
    },
    closeClients: () => Promise.all(clients.splice(0).map((client) => client.close())),
    async stop() {
      await stop();
      await this.closeClients();
      rmSync(home, { recursive: true, force: true });
    },
  };
}

/** Starts a server before the tests of a file or a describe block, and stops it after them. */
export function withPostgres(kind?: Parameters<typeof startPostgres>[0]): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startPostgres(kind)));
  afterEach(() => server.closeClients());
  afterAll(() => server.stop());
  return server;
}

export async function eventually(check: () => unknown): Promise<void> {
  for (const deadline = Date.now() + 30_000; ; await new Promise((wake) => setTimeout(wake, 20))) {
    try {
      await check();
      return;
    } catch (cause) {
      if (Date.now() > deadline) throw cause;
    }
  }
}
