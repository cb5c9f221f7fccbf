import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { cacheDirectory } from './cache';

export const hasMicromamba = (): boolean => !spawnSync('micromamba', ['--version']).error;

/** Installs a conda-forge package into the cache, once, and returns its prefix. */
export function ensureCondaPackage(name: string, version: string): string {
  const prefix = join(cacheDirectory('conda'), `${name}-${version}`);
  const finished = join(prefix, '.installed');
  if (existsSync(finished)) return prefix;
  if (!hasMicromamba()) {
    throw new Error(`micromamba must be on PATH to install ${name} ${version} from conda-forge.`);
  }
  console.error(`Installing ${name} ${version} from conda-forge`);
  rmSync(prefix, { recursive: true, force: true });
  const spec = `${name}=${version}`;
  // Its output is kept for the error: with -q it does not say why it failed.
  execFileSync('micromamba', ['create', '-y', '-p', prefix, '-c', 'conda-forge', spec], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  writeFileSync(finished, '');
  return prefix;
}
