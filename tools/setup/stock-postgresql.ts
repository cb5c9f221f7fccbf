import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { dirname, join } from 'node:path';

import { sleep } from '@/core/time';
import type { ConnectOptions } from '@/core/wire/pg-client';
import { createNodeEngine } from '@/platform/node/engine';
import { nodeServerFiles as files } from '@/platform/node/server-files';

import { ensureCondaPackage } from './conda';
import { ensureDebianPackages } from './debian';

/** The programs of an unmodified PostgreSQL, which tests and benchmarks hold ours against. */
export function stockBin(major: 15 | 18): string {
  if (major === 18) return join(ensureCondaPackage('postgresql', '18'), 'bin');
  ensureDebianPackages(['postgresql-15']);
  return '/usr/lib/postgresql/15/bin';
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export async function startStockServer(
  major: 15 | 18,
  folder: string,
  extra: { initdb?: string[]; server?: string[] } = {},
) {
  const home = join(folder, 'server');
  const engine = createNodeEngine(
    { kind: 'multi-process', prefix: dirname(stockBin(major)), version: String(major) },
    home,
  );
  const [data, logFile, passwordFile] = [
    join(home, 'data'),
    join(home, 'log'),
    join(home, 'password'),
  ];
  const options: ConnectOptions = {
    host: '127.0.0.1',
    port: await freePort(),
    database: 'postgres',
    user: 'postgres',
    password: 'stock password',
    sslMode: 'disable',
    timeoutMs: 15_000,
  };
  const log = async () => (await files.readTail(logFile, 65_536)) ?? '';

  await engine.install();
  await files.writeText(passwordFile, options.password);
  const initdb = extra.initdb ?? [
    '-U',
    'postgres',
    '-A',
    'scram-sha-256',
    '-E',
    'UTF8',
    '--locale=C',
    '--no-sync',
  ];
  await engine.runToEnd(
    'initdb',
    { args: ['-D', data, `--pwfile=${passwordFile}`, ...initdb], logFile },
    '',
  );
  await engine.launch({
    args: [
      '-D',
      data,
      '-p',
      String(options.port),
      '-h',
      '127.0.0.1',
      '-k',
      '',
      ...(extra.server ?? []),
    ],
    logFile,
  });
  while (!(await log()).includes('ready to accept connections')) {
    if (!(await engine.isRunning()))
      throw new Error(`PostgreSQL ${major} did not start:\n${await log()}`);
    await sleep(10);
  }
  return { options, data, stop: () => engine.stop('fast').then(engine.exited) };
}
