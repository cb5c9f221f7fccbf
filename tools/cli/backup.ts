import {
  closeSync,
  fsyncSync,
  openSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';

import { writeBackup } from '@/core/backup/backup';
import { describeError, endingOf, isAtomic, restoreFile } from '@/core/backup/restore/restore';
import { surveyFile } from '@/core/backup/restore/survey';
import { withSession } from '@/core/wire/select';
import { fileAt } from '@/platform/node/user-files';

import { opener, UsageError } from './connection';

function interruption(): AbortSignal {
  const controller = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => controller.abort());
  return controller.signal;
}

/** The file gets its name only once it is whole, so a failure never costs an earlier backup. */
export async function backup([url, path, ...extra]: string[]): Promise<number> {
  if (!url || !path || extra.length > 0) throw new UsageError();
  if (statSync(path, { throwIfNoEntry: false })?.isFile() === false) {
    throw new Error(`${path} is not a regular file.`);
  }
  const unfinished = `${path}.${process.pid}.partial`;
  const descriptor = openSync(unfinished, 'wx', 0o600);
  try {
    const sink = { write: async (bytes: Uint8Array) => writeFileSync(descriptor, bytes) };
    const { bytes, omissions } = await withSession(opener(url).open(), (client) =>
      writeBackup(client, { schemas: null, includeData: true }, sink, { signal: interruption() }),
    );
    fsyncSync(descriptor);
    renameSync(unfinished, path);
    for (const omission of omissions) console.error(`Not included: ${omission}`);
    console.log(`Wrote ${bytes} bytes to ${path}`);
    return 0;
  } finally {
    closeSync(descriptor);
    rmSync(unfinished, { force: true });
  }
}

export async function restore(args: string[]): Promise<number> {
  const [url, path, ...extra] = args.filter((word) => word !== '--keep-going');
  if (!url || !path || extra.length > 0) throw new UsageError();
  const stopOnError = !args.includes('--keep-going');
  const signal = interruption();
  const survey = await surveyFile(fileAt(path), { signal });
  for (const warning of survey.warnings) console.error(`Warning: ${warning}`);
  if (stopOnError && !isAtomic(survey, stopOnError)) {
    console.error(
      `Warning: line ${survey.standalone[0]?.line} cannot run inside a transaction, so an error will not undo what came before it.`,
    );
  }
  const report = await restoreFile(survey, {
    ...opener(url),
    signal,
    stopOnError,
    keepOwnership: true,
    createRoles: true,
  });
  for (const role of report.createdRoles) console.error(`Created role ${role} (NOLOGIN)`);
  for (const error of report.errors) console.error(describeError(error));
  for (const name of report.skipped) console.error(`Left ${name} alone, because its CREATE failed`);
  if (report.status === 'done' && report.errorCount === 0) {
    console.log(`Restored ${path} into ${report.database}`);
    return 0;
  }
  const summary = report.status === 'cancelled' ? 'Cancelled' : `Errors: ${report.errorCount}`;
  console.error(`${summary}. ${endingOf[report.changes]}`);
  return 1;
}
