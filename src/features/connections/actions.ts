import { isSameLink, type Connection, type ConnectionDraft } from '@/core/connection';

import { removeMetadataOf } from '../completion/store';
import { removeTabsOf, showTabIn } from '../editor/tabs';
import { removeHistoryOf } from '../history/store';
import { newId, vault } from '../services';
import { closeSessions } from '../workspace/sessions';
import { forgetTypedPassword } from './open-client';
import { namesOtherThan, storeConnection, unstoreConnection } from './store';

export async function saveConnection(
  { password, ...draft }: ConnectionDraft,
  earlier?: Connection,
): Promise<void> {
  const connection = { id: newId(), createdAt: Date.now(), lastUsedAt: null, ...earlier, ...draft };
  await (draft.passwordSaved ? vault.write(connection.id, password) : vault.remove(connection.id));
  await storeConnection(connection);
  forgetTypedPassword(connection.id);
  // Open sessions still lead to the server as it was described before.
  if (earlier && !isSameLink(earlier, connection)) await closeSessions(connection.id);
  if (earlier && earlier.database !== draft.database) showTabIn(connection.id, draft.database);
}

export async function duplicateConnection(original: Connection): Promise<void> {
  const stem = [...original.name].slice(0, 50).join('');
  let name = `${stem} copy`;
  for (let number = 2; namesOtherThan().includes(name); number++) name = `${stem} copy ${number}`;
  const copy = { ...original, id: newId(), name, createdAt: Date.now(), lastUsedAt: null };
  const password = await vault.read(original.id);
  if (password !== null) await vault.write(copy.id, password);
  await storeConnection(copy);
}

export async function deleteConnection(id: string, withHistory: boolean): Promise<void> {
  await closeSessions(id);
  forgetTypedPassword(id);
  await vault.remove(id);
  await removeTabsOf(id);
  await removeMetadataOf(id);
  if (withHistory) await removeHistoryOf(id);
  await unstoreConnection(id);
}
