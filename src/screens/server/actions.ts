import { endSessions, listSessions, type LiveSession } from '@/core/server/activity';
import { LOCAL_CONNECTION_ID, type Remedy } from '@/core/server/supervisor';
import { removeMetadataOf } from '@/features/completion/store';
import { localServer } from '@/features/server/store';
import { poolOf } from '@/features/workspace/sessions';
import { confirm, formatCountOf, prompt } from '@/ui';

export const statusTones = {
  stopped: 'dim',
  starting: 'warning',
  running: 'success',
  stopping: 'warning',
  error: 'danger',
} as const;

// Why a start or a stop failed shows as the server's status.
const ignore = () => undefined;

export const startServer = (remedy?: Remedy) => localServer.start(remedy).catch(ignore);

const describe = ({ user, application, database, pid, inTransaction }: LiveSession) =>
  `• ${user} in ${database} (${application || 'unnamed client'}, process ${pid}${inTransaction ? ', in a transaction' : ''})`;

/** A line for each. When the server cannot be asked, as when it is full, the app's own tabs are known. */
async function openTransactions(): Promise<string[]> {
  const running = localServer.status().status === 'running';
  const sessions = running ? await localServer.asOwner(listSessions).catch(() => null) : null;
  if (sessions) return sessions.filter(({ inTransaction }) => inTransaction).map(describe);
  return poolOf(LOCAL_CONNECTION_ID)
    .sessions.filter((session) => session.hasUnfinishedWork)
    .map(({ target }) => `• A tab in ${target.database}`);
}

async function mayInterrupt(action: string): Promise<boolean> {
  const unfinished = await openTransactions();
  if (unfinished.length === 0) return true;
  const title = `${formatCountOf(unfinished.length, 'open transaction')} will be rolled back`;
  return confirm({ title, description: unfinished.join('\n'), action, destructive: true });
}

export async function stopServer(): Promise<void> {
  if (await mayInterrupt('Stop anyway')) await localServer.stop().catch(ignore);
}

export async function restartServer(): Promise<void> {
  if (await mayInterrupt('Restart anyway'))
    await localServer.stop().then(() => startServer(), ignore);
}

/** PostgreSQL drops, renames or copies only a database that nobody is in. Throws if the user says no. */
export async function vacate(database: string): Promise<void> {
  await poolOf(LOCAL_CONNECTION_ID).releaseCatalog();
  const users = (await localServer.asOwner(listSessions, database)).filter(
    (session) => session.database === database,
  );
  if (users.length === 0) return;
  const title = `"${database}" is in use by ${formatCountOf(users.length, 'session')}`;
  if (
    !(await confirm({
      title,
      description: users.map(describe).join('\n'),
      action: 'Close them',
      destructive: true,
    }))
  )
    throw new Error(`${title}.`);
  await localServer.asOwner(
    (client) =>
      endSessions(
        client,
        users.map(({ pid }) => pid),
      ),
    database,
  );
}

export async function resetAccess(): Promise<void> {
  const agreed = await confirm({
    title: 'Reset access?',
    description:
      'The server restarts, and the role postgres gets a new random password and its usual settings. Open transactions are rolled back; your data is kept.',
    action: 'Reset access',
  });
  if (agreed) await startServer({ kind: 'reset-access' });
}

export const enterPassword = () =>
  prompt({
    title: 'Password of the role postgres',
    description: 'If you changed it in SQL, enter the new one.',
    action: 'Log in',
    field: { label: 'Password', secureTextEntry: true },
    submit: (password) => localServer.start({ kind: 'use-password', password }),
  });

export const eraseServer = () =>
  prompt({
    title: 'Erase the local server?',
    description:
      'Every database and role on it is deleted for good. Your tabs, history and favorites are kept.',
    action: 'Erase',
    destructive: true,
    mustType: 'erase',
    field: { label: 'Type erase to confirm' },
    submit: () => localServer.erase().then(() => removeMetadataOf(LOCAL_CONNECTION_ID)),
  });
