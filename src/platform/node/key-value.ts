import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { KeyValueStore } from '@/core/ports/key-value';
import { createQueue } from '@/core/time';

/** A file per key, each replaced whole. */
export function createFileKeyValueStore(directory: string): KeyValueStore {
  // Only the last folder is private: the server's user must pass through those above it.
  mkdirSync(dirname(directory), { recursive: true });
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  const fileOf = (key: string) =>
    join(directory, `${createHash('sha256').update(key).digest('hex')}.json`);
  const values = new Map(
    readdirSync(directory)
      .filter((name) => name.endsWith('.json'))
      .map((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')) as [string, string]),
  );
  const inOrder = createQueue();

  return {
    keys: async () => [...values.keys()],
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    setMany: (entries) =>
      inOrder(async () => {
        const unfinished = join(directory, 'unfinished');
        for (const [key, value] of entries) {
          await writeFile(unfinished, JSON.stringify([key, value]), { flush: true });
          await rename(unfinished, fileOf(key));
          values.set(key, value);
        }
      }),
    removeMany: (keys) =>
      inOrder(async () => {
        for (const key of keys) {
          await rm(fileOf(key), { force: true });
          values.delete(key);
        }
      }),
  };
}
