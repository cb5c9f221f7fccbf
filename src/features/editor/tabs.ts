import { z } from 'zod';
import { create } from 'zustand';

import { Records } from '@/core/storage/records';
import { keyValueStore } from '@/platform/key-value';
import { reportFailure } from '@/ui';

import { newId } from '../services';

const tabSchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  title: z.string(),
  sql: z.string(),
  cursor: z.int(),
  order: z.number(),
  database: z.string(),
  role: z.string().optional(),
  /** The latest among a connection's tabs marks the one in view. */
  shownAt: z.number(),
  updatedAt: z.number(),
});

export type EditorTab = z.infer<typeof tabSchema>;

const records = new Records(keyValueStore, { name: 'tab', version: 1, schema: tabSchema });
/** A longer text is written at a pause in the typing, and a shorter one at once. */
const LONG_TEXT = 50_000;
const PAUSE_MS = 800;

/** In order. */
export const useTabs = create(() => ({ tabs: [] as EditorTab[] }));

export const findTab = (id: string) => useTabs.getState().tabs.find((tab) => tab.id === id);

export const tabsOf = (connectionId: string, { tabs } = useTabs.getState()) =>
  tabs.filter((tab) => tab.connectionId === connectionId);

export const activeTabOf = (
  connectionId: string,
  state = useTabs.getState(),
): EditorTab | undefined => tabsOf(connectionId, state).sort((a, b) => b.shownAt - a.shownAt)[0];

const show = (tabs: EditorTab[]) =>
  useTabs.setState({ tabs: tabs.sort((a, b) => a.order - b.order) });
const after = (key: 'order' | 'shownAt') =>
  Math.max(0, ...useTabs.getState().tabs.map((tab) => tab[key])) + 1;

export async function loadTabs(): Promise<void> {
  show(await records.loadAll());
}

const unsaved = new Set<string>();
/** Their last write failed, so they go along with the next one. */
const refused = new Set<string>();
let saving: Promise<void> | null = null;
let pause: ReturnType<typeof setTimeout> | undefined;

async function writeUnsaved(): Promise<void> {
  refused.forEach((id) => unsaved.add(id));
  refused.clear();
  for (const id of unsaved) {
    unsaved.delete(id);
    const tab = findTab(id);
    await (tab ? records.put(id, tab) : records.remove(id)).catch((cause) => {
      refused.add(id);
      reportFailure('A tab could not be saved')(cause);
    });
  }
}

export function saveTabs(): Promise<void> {
  clearTimeout(pause);
  saving ??= writeUnsaved().then(() => {
    saving = null;
    return unsaved.size > 0 ? saveTabs() : undefined;
  });
  return saving;
}

export function putTab(tab: EditorTab): void {
  show([...useTabs.getState().tabs.filter(({ id }) => id !== tab.id), tab]);
  unsaved.add(tab.id);
  clearTimeout(pause);
  if (tab.sql.length < LONG_TEXT) void saveTabs();
  else pause = setTimeout(saveTabs, PAUSE_MS);
}

export function changeTab(id: string, change: Partial<EditorTab>): void {
  const tab = findTab(id);
  if (tab) putTab({ ...tab, ...change, updatedAt: Date.now() });
}

export const activateTab = (id: string) => changeTab(id, { shownAt: after('shownAt') });

export function addTab({
  sql = '',
  title,
  ...place
}: Pick<EditorTab, 'connectionId' | 'database' | 'role'> & { sql?: string; title?: string }): void {
  const titles = new Set(tabsOf(place.connectionId).map((tab) => tab.title));
  let number = 1;
  while (titles.has(`Query ${number}`)) number++;
  putTab({
    ...place,
    id: newId(),
    title: title ?? `Query ${number}`,
    // The editor has only one kind of line break, and offsets must agree with it.
    sql: sql.replace(/\r\n?/g, '\n'),
    cursor: 0,
    order: after('order'),
    shownAt: after('shownAt'),
    updatedAt: Date.now(),
  });
}

export function showTabIn(connectionId: string, database: string): void {
  const there = tabsOf(connectionId).filter((tab) => tab.database === database);
  const latest = there.sort((a, b) => b.shownAt - a.shownAt)[0];
  if (latest) activateTab(latest.id);
  else addTab({ connectionId, database });
}

export function removeTabs(doomed: EditorTab[]): Promise<void> {
  for (const { id } of doomed) unsaved.add(id);
  show(useTabs.getState().tabs.filter((tab) => !doomed.some(({ id }) => id === tab.id)));
  return saveTabs();
}

export const removeTabsOf = (connectionId: string) => removeTabs(tabsOf(connectionId));
