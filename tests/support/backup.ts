import { writeBackup, type Scope } from '@/core/backup/backup';
import type { JobControl } from '@/core/backup/long-job';
import { restoreFile, type RestoreOptions } from '@/core/backup/restore/restore';
import { surveyFile } from '@/core/backup/restore/survey';
import type { PickedFile } from '@/core/ports/streams';
import { withSession } from '@/core/wire/select';

import type { TestServer } from './postgres';

export function fileOf(content: string | Uint8Array, chunkBytes = 65_536): PickedFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name: 'test.sql',
    size: bytes.length,
    open() {
      let at = 0;
      const read = async () => (at < bytes.length ? bytes.slice(at, (at += chunkBytes)) : null);
      return { read, close() {} };
    },
    release() {},
  };
}

export async function backUp(
  server: TestServer,
  database: string,
  { user, ...options }: Partial<Scope> & JobControl & { user?: string } = {},
) {
  const chunks: Uint8Array[] = [];
  const scope = { schemas: null, includeData: true, ...options };
  const sink = { write: async (bytes: Uint8Array) => void chunks.push(bytes) };
  const summary = await withSession(
    server.connect(database, user ? { user, password: user } : {}),
    (client) => writeBackup(client, scope, sink, options),
  );
  return { ...summary, text: Buffer.concat(chunks).toString() };
}

export const restore = async (
  server: TestServer,
  database: string,
  content: string | Uint8Array,
  options: Partial<RestoreOptions> = {},
) =>
  restoreFile(await surveyFile(fileOf(content)), {
    database,
    open: (name) => server.connect(name),
    stopOnError: true,
    keepOwnership: true,
    createRoles: true,
    ...options,
  });

/** Without the pg_attver option, which Debian's PostgreSQL 15 stamps on each new column. */
export const pgDump = (server: TestServer, database: string, ...flags: string[]) =>
  server
    .tool('pg_dump', ['--restrict-key=same', ...flags, server.url(database)])
    .replace(/^ALTER (?:[^;"]|"[^"]*")*? SET \(pg_attver=\d+\);\n|pg_attver=\d+, /gm, '');
