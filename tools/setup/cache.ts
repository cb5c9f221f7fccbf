import { mkdirSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

import { lock } from 'proper-lockfile';

export const projectRoot = join(__dirname, '..', '..');

export const isRoot = process.getuid?.() === 0;

function cacheRoot(): string {
  if (process.env.TUSKBENCH_CACHE) return process.env.TUSKBENCH_CACHE;
  // Root runs the server as an unprivileged user, who cannot enter root's home.
  if (isRoot) return '/var/cache/tuskbench';
  return join(process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'tuskbench');
}

/** A folder for builds and tools, outside the checkout and shared by every clone. */
export function cacheDirectory(...segments: string[]): string {
  const directory = join(cacheRoot(), ...segments);
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Keeps two commands from building the same folder at once. Gives the function that lets go. */
export const waitForLock = (directory: string) =>
  lock(directory, {
    realpath: false,
    stale: 30_000,
    retries: { retries: 3600, factor: 1, minTimeout: 1000 },
    // Installing packages can block this process for longer than a lock stays fresh.
    onCompromised: () => undefined,
  });
