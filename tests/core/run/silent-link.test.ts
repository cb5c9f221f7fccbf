import { TabSession } from '@/core/run/tab-session';
import { WireClient } from '@/core/wire/wire-client';
import { nodeCrypto } from '@/platform/node/pg-client';
import { createNodeSockets } from '@/platform/node/sockets';

import { withPostgres } from '../../support/postgres';
import { scriptRun, valuesOf } from '../../support/sql';
import { relayTo } from '../../support/tls';

const server = withPostgres();
let relay: Awaited<ReturnType<typeof relayTo>>;
let session: TabSession;

const run = async (sql: string, options = {}) =>
  (await scriptRun(session, sql, options).start())[0];

beforeEach(async () => {
  relay = await relayTo(server.options.port);
  const open = (database: string) => server.connect(database, { port: relay.port });
  session = new TabSession({ database: 'postgres' }, { open });
});

afterEach(() => void relay.close());

test('a cancel frees the tab when its link has gone silent and new ones work', async () => {
  await run('select 1');
  relay.silence();
  expect((await run('select 2', { timeoutMs: 100 })).error).toMatchObject({
    message: expect.stringContaining('did not answer the cancel request'),
    detail: expect.stringContaining('Outcome unknown'),
  });
  expect(valuesOf(await run('select 3'))).toEqual([['3']]);
});

test('a probe that gets no answer ends the session, and the next run tells of the rollback', async () => {
  await run('begin');
  relay.silence();
  await session.probe(100);
  expect(session.isOpen).toBe(false);
  expect((await run('select 1')).error?.message).toContain('rolled back');
});

test('a connect times out even while the system is still looking the host up', async () => {
  const sockets = { ...createNodeSockets(), connect: () => new Promise<never>(() => {}) };
  const client = new WireClient({ sockets, crypto: nodeCrypto });
  await expect(client.connect({ ...server.options, timeoutMs: 50 })).rejects.toMatchObject({
    code: 'timeout',
  });
});
