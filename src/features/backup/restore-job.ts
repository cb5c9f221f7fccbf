import type { JobControl } from '@/core/backup/long-job';
import { restoreFile, rolesNeeded, type RestoreReport } from '@/core/backup/restore/restore';
import type { Survey } from '@/core/backup/restore/survey';
import { isDatabaseEmpty, missingRoles } from '@/core/backup/restore/target';
import { listDatabases } from '@/core/catalog/explorer';
import { createDatabase, dropDatabase } from '@/core/server/databases';
import { requireFreeSpace } from '@/core/server/local-server';
import { LOCAL_CONNECTION_ID } from '@/core/server/supervisor';
import type { PgClient } from '@/core/wire/pg-client';
import { withSession } from '@/core/wire/select';
import { confirm } from '@/ui';

import { noteCatalogChanged } from '../completion/store';
import { openClient } from '../connections/open-client';
import { connectionName } from '../connections/store';
import { localServer } from '../server/store';
import { poolOf } from '../workspace/sessions';
import { withCatalog } from '../workspace/store';

export interface RestoreRequest {
  survey: Survey;
  /** The local server, or the one that the workspace is connected to. */
  connectionId: string;
  database: string;
  isNew: boolean;
  stopOnError: boolean;
  keepOwnership: boolean;
}

async function onServer<Result>(connectionId: string, work: (client: PgClient) => Promise<Result>) {
  if (connectionId !== LOCAL_CONNECTION_ID) return withCatalog(undefined, work);
  await localServer.start();
  return localServer.asOwner(work);
}

export const listTargets = (connectionId: string) => onServer(connectionId, listDatabases);

/** The backup's own name, or the file's, with a number if the server has it or the file will make it. */
export function suggestName({ header, file, databases }: Survey, existing: string[]): string {
  const taken = [...existing, ...databases];
  const wanted = header?.database ?? file.name.replace(/\.\w+$/, '').slice(0, 40);
  let name = wanted;
  for (let number = 2; taken.includes(name); number++) name = `${wanted}_${number}`;
  return name;
}

async function questionsFor(request: RestoreRequest) {
  const { survey, connectionId, database, isNew, stopOnError } = request;
  const server = connectionName(connectionId);
  const needed = rolesNeeded(survey, request.keepOwnership);
  const roles = await onServer(connectionId, (client) => missingRoles(client, needed));
  const isEmpty = isNew || (await withSession(openClient(connectionId, database), isDatabaseEmpty));
  const standalone = survey.standalone.map(({ line, text }) => `Line ${line}: ${text}`).join('\n');
  return [
    survey.warnings.length > 0 && {
      title: 'Run this file?',
      description: survey.warnings.join(' '),
      action: 'Run it',
    },
    (survey.concernsDatabases || (stopOnError && standalone !== '')) && {
      title: survey.concernsDatabases
        ? 'This file chooses its own databases'
        : 'This file cannot be one transaction',
      description: `${survey.concernsDatabases ? `It creates, drops or switches databases on ${server}, so it cannot be one transaction. ` : ''}An error or Cancel will not undo what ran before.\n\n${standalone}`,
      action: 'Run it anyway',
      destructive: true,
    },
    !isEmpty && {
      title: `Restore into ${database} on ${server}?`,
      description:
        'This database is not empty. The file can change or drop what is there, and a table that exists already causes an error.',
      action: 'Restore into it',
      destructive: true,
    },
    roles.length > 0 && {
      title: `Create the missing roles on ${server}?`,
      description: `The file needs ${roles.join(', ')}. Each is made as NOLOGIN, so nobody can sign in with it. To do without owners, cancel and turn off "Keep owners and privileges".`,
      action: 'Create roles',
    },
  ].filter((question) => question !== false);
}

/** Checks the storage, and asks whatever must be agreed before anything changes. */
export async function agreeToRestore(request: RestoreRequest): Promise<boolean> {
  await localServer.measure();
  requireFreeSpace(localServer.status().freeBytes ?? 0, 'restore');
  for (const question of await questionsFor(request)) {
    if (!(await confirm(question))) return false;
  }
  return true;
}

/** The database that was made for the restore, when that was undone or the file moved on to its own. */
async function dropIfUnused({ connectionId, database }: RestoreRequest, report: RestoreReport) {
  const isUnused =
    report.changes === 'undone' ||
    (report.database !== database &&
      (await withSession(openClient(connectionId, database), isDatabaseEmpty)));
  if (isUnused) await onServer(connectionId, (client) => dropDatabase(client, database));
}

export async function runRestore(
  request: RestoreRequest,
  control: JobControl,
): Promise<RestoreReport> {
  const { survey, connectionId, database, isNew } = request;
  if (isNew) await onServer(connectionId, (client) => createDatabase(client, database));
  // An idle session of the app's own would block the file's DROP or CREATE DATABASE.
  await poolOf(connectionId).releaseCatalog();
  const report = await restoreFile(survey, {
    ...request,
    ...control,
    open: (name) => openClient(connectionId, name),
    createRoles: true,
  });
  // If the server is gone, an empty database stays, and the report has the reason.
  if (isNew) await dropIfUnused(request, report).catch(() => undefined);
  noteCatalogChanged();
  return report;
}
