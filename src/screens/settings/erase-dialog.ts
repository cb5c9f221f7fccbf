import { listDatabaseSizes } from '@/core/server/databases';
import { eraseAllData } from '@/features/erase-all';
import { localServer } from '@/features/server/store';
import { prompt } from '@/ui';

/** Only a running server can name its databases, so it is started if it has any. */
async function localDatabases(): Promise<string> {
  try {
    await localServer.measure();
    if (localServer.status().dataDirBytes === 0) return 'There are no local databases.';
    await localServer.start();
    const names = (await localServer.asOwner(listDatabaseSizes)).map(({ name }) => `• ${name}`);
    return `So are the local databases:\n${names.join('\n')}`;
  } catch {
    return 'So is every local database.';
  }
}

export async function askToEraseAll(): Promise<boolean> {
  const typed = await prompt({
    title: 'Delete all app data?',
    description: `Connections, passwords, tabs, history, favorites and settings are deleted for good. ${await localDatabases()}`,
    action: 'Delete everything',
    destructive: true,
    mustType: 'delete',
    field: { label: 'Type delete to confirm' },
    submit: eraseAllData,
  });
  return typed !== null;
}
