import { cpSync, existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { androidAbis, ensureAndroidEngine } from '../../engine/android';
import { projectRoot } from '../setup/cache';
import { localBinary, runAloud, runTool } from '../setup/run';

const destination = join(projectRoot, 'modules/pg-server/android/engine');

async function placeEngine(): Promise<void> {
  const builds = [];
  for (const arch of ['aarch64', 'x86_64'] as const)
    builds.push({ abi: androidAbis[arch], ...(await ensureAndroidEngine(arch)) });
  rmSync(destination, { recursive: true, force: true });
  for (const { abi, jniLibs, assets } of builds) {
    cpSync(jniLibs, join(destination, 'jniLibs', abi), { recursive: true });
    // The same for both processors.
    cpSync(assets, join(destination, 'assets/postgresql'), { recursive: true });
  }
}

runTool(async () => {
  const args = process.argv.slice(2);
  if (process.platform === 'linux') await placeEngine();
  else if (!existsSync(destination))
    throw new Error(
      'The engine builds only on Linux. docs/android.md shows how to build it in a Debian container.',
    );
  if (!args.includes('--engine-only'))
    runAloud(localBinary('expo'), ['run:android', '--variant', 'release', ...args]);
});
