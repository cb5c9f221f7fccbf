import { chown, lstat, open, readdir, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { ServerFiles } from '@/core/ports/engine';

import { serverUid } from './server-user';

const unlessMissing =
  <Value>(fallback: Value) =>
  (cause: NodeJS.ErrnoException) => {
    if (cause.code === 'ENOENT') return fallback;
    throw cause;
  };

async function write(path: string, content: string | Uint8Array): Promise<void> {
  await writeFile(path, content, { mode: 0o600 });
  if (serverUid !== undefined) await chown(path, serverUid, serverUid);
}

async function sizeOf(path: string): Promise<number> {
  const entry = await lstat(path).catch(unlessMissing(null));
  if (!entry?.isDirectory()) return entry?.size ?? 0;
  const names = await readdir(path).catch(unlessMissing([]));
  const sizes = await Promise.all(names.map((name) => sizeOf(join(path, name))));
  return sizes.reduce((sum, size) => sum + size, 0);
}

export const nodeServerFiles: ServerFiles = {
  async readTail(path, maxBytes) {
    const file = await open(path).catch(unlessMissing(null));
    if (!file) return null;
    try {
      const { size } = await file.stat();
      const buffer = Buffer.alloc(Math.min(size, maxBytes));
      const { bytesRead } = await file.read({ buffer, position: size - buffer.length });
      return buffer.toString('utf8', 0, bytesRead);
    } finally {
      await file.close();
    }
  },
  writeText: write,
  writeZeros: (path, bytes) => write(path, new Uint8Array(bytes)),
  async move(from, to) {
    await rename(from, to);
    const folder = await open(dirname(to));
    await folder.sync().finally(() => folder.close());
  },
  remove: (path) => rm(path, { recursive: true, force: true, maxRetries: 10 }),
  sizeOf,
  async freeBytes(path) {
    const { bavail, bsize } = await statfs(path);
    return bavail * bsize;
  },
};
