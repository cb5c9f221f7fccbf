import { mkdirSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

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
