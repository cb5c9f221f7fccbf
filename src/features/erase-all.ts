import { LOCAL_CONNECTION_ID } from '@/core/server/supervisor';
import { keyValueStore } from '@/platform/key-value';
import { removeTemporaryFiles } from '@/platform/user-files';

import { removeMetadataOf } from './completion/store';
import { deleteConnection } from './connections/actions';
import { useConnections } from './connections/store';
import { closeTab } from './editor/runs';
import { useTabs } from './editor/tabs';
import { localServer } from './server/store';
import { vault } from './services';
import { loadStoredData } from './startup';

export async function eraseAllData(): Promise<void> {
  await localServer.erase();
  for (const tab of useTabs.getState().tabs) await closeTab(tab);
  for (const { id } of useConnections.getState().connections) await deleteConnection(id, false);
  await removeMetadataOf(LOCAL_CONNECTION_ID);
  await vault.destroyKey();
  await keyValueStore.removeMany(await keyValueStore.keys());
  removeTemporaryFiles();
  await loadStoredData();
}
