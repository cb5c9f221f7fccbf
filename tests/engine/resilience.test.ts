import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { sleep } from '@/core/time';
import { execute } from '@/core/wire/select';
import { connectionUrl } from '@/core/wire/url';
import { asServerUser } from '@/platform/node/server-user';

import { isRoot } from '../../tools/setup/cache';
import { hostEngine } from '../../tools/setup/host-engine';
import { stockBin } from '../../tools/setup/stock-postgresql';
import { localServer } from '../support/local-server';
import { eventually, onOneProcess, scratchFolder } from '../support/postgres';

/** Runs for minutes with no check for interrupts. */
const UNINTERRUPTIBLE =
  "select strpos(repeat('a', 30000000), repeat('a', 100000) || 'b' || repeat('a', 100000))";

test('a second server is kept out, however the directory is spelled, and so is single-user mode', async () => {
  const { server, data, sql } = await localServer();
  await server.start();
  const postgres = join((await hostEngine(onOneProcess)).prefix, 'bin/postgres');
  for (const args of [
    ['-D', `${data}/`],
    ['--single', '-D', `${data}/../data`],
  ]) {
    expect(spawnSync(...asServerUser([postgres, ...args], data), { stdio: 'ignore' }).status).toBe(
      75,
    );
  }
  expect(await sql('select 1')).toBe('1');
});

test('a runaway query gets "out of memory", and its session goes on', async () => {
  const { server, connect } = await localServer();
  await server.start();
  const client = await connect();
  const { error } = await client.query(
    "select array_agg(repeat('x', 100000) || n), array_agg(repeat('y', 100000) || n) from generate_series(1, 100000) n",
  );
  expect(error?.code).toBe('53200');
  expect((await client.query('select 1')).error).toBeNull();
});

test('statistics for thousands of tables need no more shared memory than is set aside', async () => {
  const { server, sql, data } = await localServer();
  await server.start();
  await sql(
    "do $$ begin for n in 1..3000 loop execute format('create table t%s ()', n); if n % 500 = 0 then commit; end if; end loop; end $$",
  );
  // Only the control segment.
  expect(
    execFileSync('ls', [join(data, 'pg_dynshmem')], { encoding: 'utf8' })
      .split('\n')
      .filter(Boolean).length,
  ).toBeLessThanOrEqual(1);
});

test('psql and pgbench work', async () => {
  const { server, sql } = await localServer();
  await server.start();
  const url = connectionUrl(server.connectOptions('postgres'));
  for (const args of [['-iq'], ['-c', '4', '-t', '25']])
    execFileSync(join(stockBin(18), 'pgbench'), [...args, url], { stdio: 'pipe' });
  expect(
    execFileSync(
      join(stockBin(18), 'psql'),
      ['-XAtc', 'select count(*) from pgbench_history', url],
      { encoding: 'utf8' },
    ),
  ).toBe('100\n');
  expect(
    await sql(
      'select sum(abalance) = (select sum(delta) from pgbench_history) from pgbench_accounts',
    ),
  ).toBe('t');
});

(isRoot ? test : test.skip)(
  'a full disk is an error, and the reserve lets the user make room (needs root)',
  async () => {
    const home = scratchFolder();
    mkdirSync(join(home, 'server'));
    execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=160m', 'none', join(home, 'server')]);
    const { server, sql } = await localServer(undefined, home);
    try {
      await server.start();
      await sql(
        'create table kept as select 42 as n; create table filler (t text); create extension amcheck',
      );
      await expect(
        sql("insert into filler select repeat('x', 1000) from generate_series(1, 500000)"),
      ).rejects.toThrow();
      await server.stop();
      await expect(server.start()).rejects.toMatchObject({ problem: 'space' });
      await server.start({ kind: 'use-reserve' });
      await sql('drop table filler');
      expect(await sql("select n + (select count(*) from verify_heapam('kept')) from kept")).toBe(
        '42',
      );
    } finally {
      await server.stop();
      execFileSync('umount', ['-l', join(home, 'server')]);
    }
  },
);

(onOneProcess ? describe.skip : describe)('with a process for each session', () => {
  async function spinning() {
    const local = await localServer();
    await local.server.start();
    const client = await local.connect();
    client.query(UNINTERRUPTIBLE).catch(() => {});
    await eventually(async () =>
      expect(
        await local.sql(`select state from pg_stat_activity where pid = ${client.backendPid}`),
      ).toBe('active'),
    );
    await new Promise((wake) => setTimeout(wake, 1000));
    return { ...local, client };
  }

  test('Stop ends even a statement that cannot be interrupted', async () => {
    const { server, client } = await spinning();
    await server.stop();
    await eventually(() => expect(client.isOpen).toBe(false));
  });

  test('an orphan that spins does not block the next start', async () => {
    const { server, postmaster, client } = await spinning();
    process.kill(postmaster(), 'SIGKILL');
    await eventually(() => expect(server.status().problem).toBe('killed'));
    await server.start();
    await eventually(() => expect(client.isOpen).toBe(false));
  });
});

test('a client that stops reading loses its session', async () => {
  const { server, connect, sql } = await localServer();
  await server.start();
  expect(await sql("select reset_val from pg_settings where name = 'tcp_user_timeout'")).toBe(
    '300000',
  );
  const client = await connect();
  await execute(client, 'set tcp_user_timeout = 500');
  const copyOut = { write: () => new Promise<void>(() => {}) };
  client
    .query('copy (select generate_series(1, 1000000000)) to stdout', { copyOut })
    .catch(() => {});
  await eventually(async () =>
    expect(
      await sql(`select count(*) from pg_stat_activity where pid = ${client.backendPid}`),
    ).toBe('0'),
  );
  await client.close();
});

test('the work of a client that vanished is given up', async () => {
  const { server, connect, sql } = await localServer();
  await server.start();
  const client = await connect();
  execute(client, 'do $$ begin loop end loop; end $$').catch(() => {});
  const state = () => sql(`select state from pg_stat_activity where pid = ${client.backendPid}`);
  await eventually(async () => expect(await state()).toBe('active'));
  await client.close();
  await eventually(async () => expect(await state()).toBeNull());
});

test('a client that waits, or reads slowly, keeps its session', async () => {
  const { server, connect } = await localServer();
  await server.start();
  const client = await connect();
  await execute(client, 'set client_connection_check_interval = 20');
  const copyOut = { write: () => sleep(2) };
  await execute(client, 'select pg_sleep(0.3)');
  const copied = await execute(client, 'copy (select generate_series(1, 2000000)) to stdout', {
    copyOut,
  });
  expect(copied.commandTag).toBe('COPY 2000000');
  await client.close();
});
