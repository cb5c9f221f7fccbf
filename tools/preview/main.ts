import { spawn } from 'node:child_process';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { ensureWebExport } from '../setup/app-export';
import { isRoot } from '../setup/cache';
import { runTool } from '../setup/run';
import { startHost } from './host';
import { createServices } from './services';

function defaultHome(): string {
  if (isRoot) return '/var/lib/tuskbench';
  return join(process.env.XDG_DATA_HOME ?? join(homedir(), '.local', 'share'), 'tuskbench');
}

function openBrowser(url: string): void {
  const opener = process.platform === 'darwin' ? 'open' : 'xdg-open';
  // Without a desktop there is nothing to open, and the address is printed anyway.
  spawn(opener, [url], { stdio: 'ignore', detached: true })
    .on('error', () => undefined)
    .unref();
}

runTool(async () => {
  const { values } = parseArgs({
    options: {
      data: { type: 'string', default: defaultHome() },
      port: { type: 'string', default: '0' },
      'one-process': { type: 'boolean', default: false },
    },
  });
  const home = resolve(values.data);
  const [bundle, services] = await Promise.all([
    ensureWebExport(),
    createServices({ home, oneProcess: values['one-process'] }),
  ]);
  const host = await startHost(bundle, services, Number(values.port));

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      host.close();
      void services.close().finally(() => process.exit());
    });
  }
  console.error(`Data is kept in ${home}. Press Ctrl+C to stop.`);
  console.log(`Tuskbench is ready at ${host.url}`);
  if (process.stdout.isTTY) openBrowser(host.url);
});
