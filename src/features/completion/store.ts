import { z } from 'zod';
import { create } from 'zustand';

import { metadataSchema, readMetadata, type Metadata } from '@/core/catalog/metadata';
import { Records } from '@/core/storage/records';
import { keyValueStore } from '@/platform/key-value';

import { poolOf } from '../workspace/sessions';

const MAX_AGE_MS = 10 * 60_000;
const RETRY_MS = 30_000;

const schema = z.object({ fetchedAt: z.number(), metadata: metadataSchema });
const records = new Records(keyValueStore, { name: 'metadata', version: 1, schema });

export const metadataKey = (connectionId: string, database: string) =>
  `${connectionId}/${database}`;

export const useMetadata = create<Record<string, Metadata | undefined>>(() => ({}));

/** Goes up after DDL, for the screens that show the catalog. */
export const useCatalogRevision = create(() => 0);

const freshUntil = new Map<string, number>();

/** Never fails: suggestions make do with the names that they have. */
export async function refreshMetadata(connectionId: string, database: string): Promise<void> {
  const key = metadataKey(connectionId, database);
  freshUntil.set(key, Date.now() + RETRY_MS);
  try {
    const metadata = await poolOf(connectionId).withCatalog(database, readMetadata);
    freshUntil.set(key, Date.now() + MAX_AGE_MS);
    useMetadata.setState({ [key]: metadata });
    await records.put(key, { fetchedAt: Date.now(), metadata });
  } catch {}
}

/** Works in the background, so that typing never waits for the catalog. */
export async function keepMetadataFresh(connectionId: string, database: string): Promise<void> {
  const key = metadataKey(connectionId, database);
  const deadline = freshUntil.get(key);
  if (deadline !== undefined && deadline > Date.now()) return;
  const refreshing = refreshMetadata(connectionId, database);
  const stored = deadline === undefined ? await records.get(key).catch(() => null) : null;
  if (stored && !useMetadata.getState()[key]) useMetadata.setState({ [key]: stored.metadata });
  await refreshing;
}

export function noteCatalogChanged(): void {
  for (const key of freshUntil.keys()) freshUntil.set(key, 0);
  useCatalogRevision.setState((revision) => revision + 1);
}

export async function removeMetadataOf(connectionId: string): Promise<void> {
  useMetadata.setState({}, true);
  freshUntil.clear();
  await records.remove(
    ...(await records.ids()).filter((key) => key.startsWith(`${connectionId}/`)),
  );
}
