import { writeBackup, type BackupSummary, type Scope } from '@/core/backup/backup';
import { backupFileName } from '@/core/backup/file-format';
import { stopIfCancelled, type JobControl } from '@/core/backup/long-job';
import type { OutgoingFile } from '@/core/ports/streams';
import { selectRecords, withSession } from '@/core/wire/select';
import { createOutgoingFile } from '@/platform/user-files';

import { openClient } from '../connections/open-client';
import { withCatalog } from '../workspace/store';

export interface FinishedBackup extends BackupSummary {
  fileName: string;
  file: OutgoingFile;
}

export async function listUserSchemas(database: string): Promise<string[]> {
  const schemas = await withCatalog(database, (client) =>
    selectRecords<{ name: string }>(
      client,
      `select nspname as name from pg_catalog.pg_namespace
       where nspname !~ '^pg_' and nspname <> 'information_schema' order by 1`,
    ),
  );
  return schemas.map(({ name }) => name);
}

/** Writes the backup into the app's cache. Nothing stays there unless it is whole. */
export async function takeBackup(
  connectionId: string,
  database: string,
  scope: Scope,
  control: JobControl,
): Promise<FinishedBackup> {
  const fileName = backupFileName(database, new Date());
  // Given a text type, Android's file providers would add ".txt" to the name.
  const file = createOutgoingFile(fileName, 'application/octet-stream');
  try {
    const summary = await withSession(openClient(connectionId, database), (client) =>
      writeBackup(client, scope, file, control),
    );
    stopIfCancelled(control);
    return { ...summary, fileName, file };
  } catch (cause) {
    file.discard();
    throw cause;
  }
}
