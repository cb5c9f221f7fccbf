import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { Supervisor, type SupervisorHost } from '@/core/server/supervisor';
import { selectValue } from '@/core/wire/select';
import { connectTo } from '@/platform/node/pg-client';

import { scratchFolder, supervisorHost } from './postgres';

const cleanUps: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

/** A supervisor on a folder of its own, stopped and removed after the test. */
export async function localServer(
  change: (host: SupervisorHost) => Partial<SupervisorHost> = () => ({}),
  home = scratchFolder(),
) {
  const usual = await supervisorHost(home);
  const host = { ...usual, ...change(usual) };
  const server = new Supervisor(host);
  const data = join(home, 'server/data');
  cleanUps.push(() => server.stop().finally(() => rmSync(home, { recursive: true, force: true })));
  return {
    server,
    host,
    home,
    data,
    connect: () => connectTo(server.connectOptions('postgres')),
    sql: (text: string) => server.asOwner((client) => selectValue(client, text)),
    postmaster: () => Number(readFileSync(join(data, 'postmaster.pid'), 'utf8').split('\n')[0]),
  };
}
