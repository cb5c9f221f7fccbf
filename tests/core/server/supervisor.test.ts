import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { listSessions } from '@/core/server/activity';
import { createDatabase, listDatabaseSizes, renameDatabase } from '@/core/server/databases';
import { listExtensions, switchExtension } from '@/core/server/extensions';
import { execute } from '@/core/wire/select';
import { connectTo } from '@/platform/node/pg-client';

import { extensions } from '../../../engine/recipe/extensions.json';
import { localServer } from '../../support/local-server';
import { eventually, onOneProcess } from '../../support/postgres';
import { listen } from '../../support/tls';

const withAlterSystem = onOneProcess ? test.skip : test;

async function withData(...args: Parameters<typeof localServer>) {
  const local = await localServer(...args);
  await local.server.start();
  await local.sql('create table kept as select 42 as n');
  const restart = () => local.server.stop().then(() => local.server.start());
  return {
    ...local,
    restart,
    expectData: async () => expect(await local.sql('select n from kept')).toBe('42'),
  };
}

test("it is durable, in the device's zone, and lets nobody in without the password", async () => {
  const { server, sql } = await withData(() => ({ timeZone: () => 'Asia/Kolkata' }));
  const names = [
    'fsync',
    'synchronous_commit',
    'full_page_writes',
    'data_checksums',
    'listen_addresses',
    'TimeZone',
    'server_encoding',
  ];
  expect(
    await sql(`select concat_ws(' ', ${names.map((name) => `current_setting('${name}')`)})`),
  ).toBe('on on on on 127.0.0.1 Asia/Kolkata UTF8');
  await expect(
    connectTo({ ...server.connectOptions('postgres'), password: '' }),
  ).rejects.toMatchObject({ code: '28P01' });
  await sql("alter role postgres password 'do not log me' nonsense").catch(() => {});
  expect(await server.logTail()).not.toContain('do not log me');
});

test('a busy port is passed over without a byte being sent to it', async () => {
  let visits = 0;
  const stranger = await listen(() => visits++);
  const { server } = await withData(() => ({ firstPort: stranger.port }));
  stranger.close();
  expect([server.status().port > stranger.port, visits]).toEqual([true, 0]);
});

test('double taps, a stop while starting and an interrupted first start all end well', async () => {
  const { server, home, sql } = await localServer();
  mkdirSync(join(home, 'server/data.new/base'), { recursive: true });
  const interrupted = server.start().catch((cause) => cause.message);
  await eventually(() => expect(server.status().status).toBe('starting'));
  await server.stop();
  expect([await interrupted, server.status().status]).toEqual([
    'The server was stopped while it started.',
    'stopped',
  ]);
  await Promise.all([server.start(), server.start()]);
  expect(await sql('select 1')).toBe('1');
});

test('a slow start is an error with its log, but is left to finish', async () => {
  const { server } = await localServer(() => ({ readyTimeoutMs: 1 }));
  await expect(server.start()).rejects.toMatchObject({ problem: 'slow' });
  await eventually(() =>
    expect(server.status()).toMatchObject({ status: 'running', lastError: null }),
  );
});

test('it refuses to start under 100 MB, except on its reserve', async () => {
  let free = 200 << 20;
  const { server, home, restart, expectData } = await withData(({ files }) => ({
    files: { ...files, freeBytes: async () => free },
  }));
  free = 99 << 20;
  await expect(restart()).rejects.toThrow('Only 99 MB');
  await server.start({ kind: 'use-reserve' });
  await expectData();
  expect(existsSync(join(home, 'server/reserve'))).toBe(false);
});

test('a killed server is noticed, and the next start recovers', async () => {
  const { server, host, expectData } = await withData();
  await host.engine.stop('kill');
  await eventually(() =>
    expect(server.status()).toMatchObject({ status: 'error', problem: 'killed' }),
  );
  await server.start();
  await expectData();
});

test('a changed password can be entered, and a lost one reset', async () => {
  const { server, host, sql, restart, expectData } = await withData();
  await sql("alter role postgres password 'mine'");
  await expect(restart()).rejects.toMatchObject({ problem: 'login' });
  await server.start({ kind: 'use-password', password: 'mine' });
  await restart();
  await sql(
    "alter role postgres nologin valid until '2000-01-01'; alter role postgres set session_preload_libraries = missing",
  );
  await host.vault.remove('local');
  await expect(restart()).rejects.toMatchObject({ problem: 'login' });
  await server.start({ kind: 'reset-access' });
  await expectData();
});

test('a password changed while it runs is noticed at once', async () => {
  const { server, sql, expectData } = await withData();
  await sql("alter role postgres password 'mine'");
  await expect(sql('select 1')).rejects.toThrow();
  expect(server.status()).toMatchObject({ status: 'error', problem: 'login' });
  await server.start({ kind: 'use-password', password: 'mine' });
  await expectData();
});

withAlterSystem(
  'ALTER SYSTEM cannot open it up, and one that breaks the start can be set aside',
  async () => {
    const { server, sql, restart, expectData } = await withData();
    for (const setting of [
      "listen_addresses = '127.0.0.2'",
      'fsync = off',
      'synchronous_commit = off',
      "work_mem = '5MB'",
    ])
      await sql(`alter system set ${setting}`);
    await restart();
    expect(
      await sql(
        "select current_setting('listen_addresses') || current_setting('fsync') || current_setting('synchronous_commit') || current_setting('work_mem')",
      ),
    ).toBe('127.0.0.1onon5MB');
    await sql('alter system set shared_preload_libraries = missing');
    await expect(restart()).rejects.toMatchObject({
      problem: 'settings',
      message: expect.stringContaining('missing'),
    });
    await server.start({ kind: 'drop-settings' });
    await expectData();
  },
);

test('a data directory of another major version is refused, untouched', async () => {
  const { data, restart } = await withData();
  writeFileSync(join(data, 'PG_VERSION'), '19\n');
  await expect(restart()).rejects.toThrow('PostgreSQL 19');
  expect(readFileSync(join(data, 'PG_VERSION'), 'utf8')).toBe('19\n');
});

test('a server whose port has gone is restarted by the probe, and a healthy one is left', async () => {
  let dead = false;
  const { server, connect, expectData } = await withData(({ createClient }) => ({
    createClient() {
      const refuse = () => (
        (dead = false),
        Promise.reject(Object.assign(new Error(), { code: 'unreachable' }))
      );
      return dead ? Object.assign(createClient(), { connect: refuse }) : createClient();
    },
  }));
  const client = await connect();
  await execute(client, 'begin');
  expect(await server.probe()).toBe('unchanged');
  await execute(client, 'delete from kept');
  dead = true;
  expect(await server.probe()).toBe('restarted');
  await expectData();
});

test('any name works, one that would be cut is refused, and postgres can be dropped', async () => {
  const { server } = await withData();
  const odd = 'My "db"; drop 😀';
  await server.asOwner((client) => createDatabase(client, 'copy', 'postgres'), 'postgres');
  await server.asOwner((client) => renameDatabase(client, 'copy', odd));
  await expect(server.createDatabase('é'.repeat(32))).rejects.toThrow('63 bytes');
  await server.dropDatabase('postgres');
  await server.stop();
  await server.start();
  expect((await server.asOwner(listDatabaseSizes)).map(({ name }) => name)).toEqual([odd]);
  const client = await connectTo(server.connectOptions(odd));
  expect((await execute(client, 'table kept')).rowCount).toBe(1);
});

test('every extension of the list switches on, and none takes user data with it', async () => {
  const { server, sql } = await withData();
  expect((await server.asOwner(listExtensions)).map(({ name }) => name)).toEqual(extensions);
  for (const name of extensions)
    await server.asOwner((client) => switchExtension(client, name, true));
  expect(
    await sql(
      "select pgp_sym_decrypt(pgp_sym_encrypt('a', 'k', 'compress-algo=1'), 'k') || length(uuid_generate_v1()::text) || (count(*) > 0) from pg_stat_statements",
    ),
  ).toBe('a36true');
  await sql('create table emails (e citext)');
  await expect(
    server.asOwner((client) => switchExtension(client, 'citext', false)),
  ).rejects.toThrow('depend');
});

test('live sessions show who blocks whom', async () => {
  const { server, connect } = await withData();
  const [holder, waiter] = [await connect(), await connect()];
  await execute(holder, 'begin; update kept set n = 1');
  waiter.query('update kept set n = 2').catch(() => {});
  await eventually(async () =>
    expect(await server.asOwner(listSessions)).toMatchObject([
      { inTransaction: true, blockedBy: [] },
      { blockedBy: [holder.backendPid] },
    ]),
  );
});

test('erasing leaves nothing, and the next start is a first one', async () => {
  const { server, host, data, sql } = await withData();
  await server.erase();
  expect([existsSync(data), await host.vault.read('local')]).toEqual([false, null]);
  await server.start();
  expect(await sql("select to_regclass('kept')")).toBeNull();
});

(onOneProcess ? test : test.skip)('on the iOS engine, ALTER SYSTEM is refused', async () => {
  const { sql } = await withData();
  await expect(sql('alter system set logging_collector = on')).rejects.toThrow('not allowed');
});
