import { execFileSync } from 'node:child_process';

import { chromium, type Browser } from 'playwright-core';

import { ensureDebianPackages } from './debian';

function chromiumPath(): string {
  if (process.env.CHROMIUM) return process.env.CHROMIUM;
  ensureDebianPackages(['chromium']);
  return execFileSync('sh', ['-c', 'command -v chromium'], { encoding: 'utf8' }).trim();
}

export const launchChromium = (flags: string[] = []): Promise<Browser> =>
  chromium.launch({
    executablePath: chromiumPath(),
    args: ['--disable-gpu', '--disable-quic', ...flags],
  });
