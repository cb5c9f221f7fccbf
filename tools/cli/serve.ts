import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { Supervisor } from '@/core/server/supervisor';
import { connectionUrl } from '@/core/wire/url';
import { nodeSupervisorHost } from '@/platform/node/local-server';

import { hostEngine } from '../setup/host-engine';

export async function serve(args: string[]): Promise<number> {
  const { values } = parseArgs({
    args,
    options: {
      data: { type: 'string' },
      port: { type: 'string', default: '5432' },
      'one-process': { type: 'boolean' },
    },
  });
  const firstPort = Number(values.port);
  if (!values.data) throw new Error('Name the folder for the data with --data.');
  if (!Number.isInteger(firstPort) || firstPort < 1 || firstPort > 65_535)
    throw new Error('The port must be a whole number from 1 to 65535.');
  const build = await hostEngine(values['one-process']);
  const server = new Supervisor({ ...nodeSupervisorHost(build, resolve(values.data)), firstPort });

  for (const signal of ['SIGTERM', 'SIGINT'])
    process.on(signal, () => void server.stop().catch(() => undefined));
  const ended = new Promise<number>((exit) =>
    server.subscribe(({ status, lastError }) => {
      if (status === 'stopped') exit(0);
      if (status !== 'error') return;
      console.error(lastError);
      exit(1);
    }),
  );
  await server.start().then(
    () => console.log(`ready ${connectionUrl(server.connectOptions('postgres'))}`),
    async () => console.error(await server.logTail()),
  );
  const code = await ended;
  await server.stop();
  return code;
}
