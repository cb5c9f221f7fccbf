import { listDatabaseSizes } from '@/core/server/databases';
import { Supervisor } from '@/core/server/supervisor';

import { FakeLocalServer, FakePgClient } from '../support/fakes';
import { eventually, scratchFolder, supervisorHost, withPostgres } from '../support/postgres';
import { valuesOf } from '../support/sql';

const server = withPostgres();

async function fakeClient() {
  const client = new FakePgClient();
  await client.connect();
  return client;
}

describe.each([
  ['the real client', () => server.connect()],
  ['the fake client', fakeClient],
])('%s', (_name, connect) => {
  test('gives rows as text, and 42P01 for an unknown table', async () => {
    const client = await connect();
    expect(valuesOf(await client.query('select 7'))).toEqual([['7']]);
    expect((await client.query('select * from missing')).error?.code).toBe('42P01');
    expect(client.parameter('server_version')).toMatch(/^18/);
  });

  test('cancels a statement, and rejects queries once closed', async () => {
    const client = await connect();
    let code: string | undefined;
    void client.query('select pg_sleep(60)').then(({ error }) => (code = error?.code));
    await eventually(async () => (await client.cancel(), expect(code).toBe('57014')));
    await client.close();
    await expect(client.query('select 1')).rejects.toMatchObject({ code: 'closed' });
  });
});

test.each([
  ['the real server', async () => new Supervisor(await supervisorHost(scratchFolder()))],
  ['the fake server', async () => new FakeLocalServer()],
])('%s starts, manages databases and stops', async (_name, create) => {
  const local = await create();
  const statuses = new Set([local.status().status]);
  local.subscribe(({ status }) => statuses.add(status));
  const names = async () => (await local.asOwner(listDatabaseSizes)).map(({ name }) => name);
  await local.start();
  await local.createDatabase('shop');
  await expect(local.createDatabase('shop')).rejects.toThrow('already exists');
  expect(await names()).toEqual(['postgres', 'shop']);
  await local.dropDatabase('shop');
  expect(await names()).toEqual(['postgres']);
  expect(await local.logTail()).toContain('ready to accept connections');
  await local.stop();
  expect([...statuses]).toEqual(['stopped', 'starting', 'running', 'stopping']);
  expect(local.status().status).toBe('stopped');
});
