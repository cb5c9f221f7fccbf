import { z } from 'zod';
import { create } from 'zustand';

import { redactPasswords } from '@/core/sql/redact';
import { Records } from '@/core/storage/records';
import { keyValueStore } from '@/platform/key-value';

import { newId } from '../services';

const favoriteSchema = z.object({
  id: z.string(),
  name: z.string(),
  sql: z.string(),
  tags: z.array(z.string()),
  createdAt: z.number(),
  sourceHistoryId: z.string().nullable(),
});

export type Favorite = z.infer<typeof favoriteSchema>;

const records = new Records(keyValueStore, {
  name: 'favorite',
  version: 1,
  schema: favoriteSchema,
});

/** Sorted by name. */
export const useFavorites = create(() => ({ favorites: [] as Favorite[] }));

function show(favorites: Favorite[]): void {
  useFavorites.setState({ favorites: favorites.sort((a, b) => a.name.localeCompare(b.name)) });
}

const allBut = (id: string) => useFavorites.getState().favorites.filter((kept) => kept.id !== id);

export async function loadFavorites(): Promise<void> {
  show(await records.loadAll());
}

/** Adds a favorite, or replaces the one with the same id. */
export async function saveFavorite(
  draft: Pick<Favorite, 'name' | 'sql'> & Partial<Favorite>,
): Promise<void> {
  const favorite = {
    id: newId(),
    tags: [],
    createdAt: Date.now(),
    sourceHistoryId: null,
    ...draft,
    sql: redactPasswords(draft.sql),
  };
  await records.put(favorite.id, favorite);
  show([...allBut(favorite.id), favorite]);
}

export async function removeFavorite(id: string): Promise<void> {
  await records.remove(id);
  show(allBut(id));
}
