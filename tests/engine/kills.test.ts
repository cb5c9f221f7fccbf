import fc from 'fast-check';

import { sleep } from '@/core/time';
import { execute } from '@/core/wire/select';

import { localServer } from '../support/local-server';
import { eventually } from '../support/postgres';

const KILLS = Number(process.env.TUSKBENCH_KILLS ?? 6);
const MOMENTS = ['first start', 'writes', 'checkpoint', 'stop', 'writes', 'recovery'];

test(`${KILLS} kills at seeded moments lose no acknowledged commit`, async () => {
  const { server, host, connect, sql } = await localServer();
  const acknowledged: number[] = [];
  let next = 0;

  async function write(statement: () => string, acknowledge: boolean) {
    const client = await connect();
    for (;;) {
      const { rows } = await execute(client, statement());
      if (acknowledge) acknowledged.push(Number(rows.cell(0, 0)));
    }
  }
  async function killDuring(work: Promise<unknown>[], delay: number, engine = host.engine) {
    const settled = Promise.allSettled(work);
    await sleep(delay);
    await engine.stop('kill');
    await settled;
    // The first may have come between two steps of a start.
    await engine.stop('kill');
    await eventually(async () => expect(await engine.isRunning()).toBe(false));
  }
  const startAfresh = (target = server) => target.stop().then(() => target.start());

  await server.start();
  await sql('create extension amcheck; create table log (id int primary key, padding text)');
  for (const [round, delay] of fc
    .sample(fc.noBias(fc.nat(250)), { seed: 7, numRuns: KILLS })
    .entries()) {
    const moment = MOMENTS[round % MOMENTS.length];
    if (moment === 'first start') {
      const fresh = await localServer();
      await killDuring([fresh.server.start()], delay * 3, fresh.host.engine);
      await startAfresh(fresh.server);
      expect(await fresh.sql('select 1')).toBe('1');
      await fresh.server.erase();
      continue;
    }
    const work: Promise<unknown>[] = [1, 2, 3].map(() =>
      write(() => `insert into log values (${next++}, repeat('x', 500)) returning id`, true),
    );
    if (moment === 'checkpoint') work.push(write(() => 'checkpoint', false));
    if (moment === 'stop') work.push(sleep(delay).then(() => server.stop()));
    await killDuring(work, delay + (moment === 'stop' ? delay % 20 : 0));
    if (moment === 'recovery') await killDuring([startAfresh()], delay % 50);
    await startAfresh();
    expect(
      await sql(
        `select count(*) from unnest('{${acknowledged}}'::int[]) id where not exists (select from log where log.id = id.id)`,
      ),
    ).toBe('0');
    expect(
      await sql(
        "select bt_index_parent_check('log_pkey', true)::text || (select count(*) from verify_heapam('log'))",
      ),
    ).toBe('0');
  }
  expect(acknowledged.length).toBeGreaterThan(0);
}, 1_200_000);
