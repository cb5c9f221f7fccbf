import { z } from 'zod';

import type { KeyValueStore } from '../ports/key-value';
import { Records } from '../storage/records';

const entrySchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  database: z.string(),
  sql: z.string(),
  /** True when `sql` is only the start of the statement. */
  cut: z.boolean().optional(),
  startedAt: z.number(),
  durationMs: z.number(),
  status: z.enum(['ok', 'error', 'cancelled']),
  rowCount: z.number().nullable(),
  errorCode: z.string().nullable(),
});

export type HistoryEntry = z.infer<typeof entrySchema>;
export type NewHistoryEntry = Omit<HistoryEntry, 'id' | 'cut'>;

// One damaged entry does not cost its neighbours.
const pageSchema = z
  .array(entrySchema.nullable().catch(null))
  .transform((entries) => entries.filter((entry) => entry !== null));

export const MAX_STATEMENT_LENGTH = 200_000;
const CUT_STATEMENT_LENGTH = 2000;
const PAGE_ENTRIES = 200;
const PAGE_CHARACTERS = 100_000;
const DAY_MS = 86_400_000;

interface Page {
  id: string;
  entries: HistoryEntry[];
  characters: number;
}

/** A page's id is its number, which orders it, and the day of its entries, which prunes it. */
const pageId = (number: number, day: number) => `${String(number).padStart(10, '0')}-${day}`;
const numberOf = (id: string) => Number(id.slice(0, 10));
const dayOf = (id: string) => Number(id.slice(11));
const dayAt = (time: number) => Math.floor(time / DAY_MS);

/** Executed statements, in small pages, so that neither a launch nor a run reads the whole log. */
export class HistoryLog {
  private readonly pages: Records<HistoryEntry[]>;
  private openPage: Page | null = null;
  private lastNumber = 0;

  constructor(store: KeyValueStore) {
    this.pages = new Records(store, { name: 'history', version: 1, schema: pageSchema });
  }

  /** Call before anything else. Drops entries older than `days`; 0 keeps all. */
  async open(days: number, now: number): Promise<void> {
    const ids = await this.pageIds();
    this.openPage = null;
    this.lastNumber = numberOf(ids[0] ?? '0');
    if (days === 0) return;
    const oldestKept = now - days * DAY_MS;
    await this.pages.remove(...ids.filter((id) => dayOf(id) < dayAt(oldestKept)));
    const onBoundary = ids.filter((id) => dayOf(id) === dayAt(oldestKept));
    await this.removeFrom(onBoundary, (entry) => entry.startedAt < oldestKept);
  }

  async append(entries: readonly NewHistoryEntry[]): Promise<void> {
    const changed = new Set<Page>();
    for (const entry of entries) {
      const page = this.pageFor(entry.startedAt);
      const cut = entry.sql.length > MAX_STATEMENT_LENGTH;
      const sql = cut ? entry.sql.slice(0, CUT_STATEMENT_LENGTH) : entry.sql;
      const id = `${page.id}.${page.entries.length}.${Math.round(entry.startedAt)}`;
      page.entries.push({ ...entry, id, sql, ...(cut && { cut }) });
      page.characters += sql.length;
      changed.add(page);
    }
    await Promise.all([...changed].map((page) => this.pages.put(page.id, page.entries)));
  }

  /** Reads from the newest entry back, until `limit` entries match or `isStale` says to stop. */
  async newest(
    limit: number,
    matches: (entry: HistoryEntry) => boolean,
    isStale = () => false,
  ): Promise<HistoryEntry[]> {
    const ids = await this.pageIds();
    const found: HistoryEntry[] = [];
    for (let next = 0; next < ids.length && found.length < limit && !isStale(); next += 4) {
      for (const page of await this.pages.getMany(ids.slice(next, next + 4))) {
        found.push(...(page ?? []).filter(matches).reverse());
      }
    }
    return found.slice(0, limit);
  }

  async removeConnection(connectionId: string): Promise<void> {
    this.openPage = null;
    await this.removeFrom(await this.pageIds(), (entry) => entry.connectionId === connectionId);
  }

  clear(): Promise<void> {
    this.openPage = null;
    return this.pages.clear();
  }

  private async pageIds(): Promise<string[]> {
    return (await this.pages.ids()).sort().reverse();
  }

  private pageFor(time: number): Page {
    const page = this.openPage;
    const hasRoom = page && page.entries.length < PAGE_ENTRIES && page.characters < PAGE_CHARACTERS;
    if (hasRoom && dayOf(page.id) === dayAt(time)) return page;
    this.openPage = { id: pageId(++this.lastNumber, dayAt(time)), entries: [], characters: 0 };
    return this.openPage;
  }

  private async removeFrom(ids: string[], doomed: (entry: HistoryEntry) => boolean): Promise<void> {
    for (const id of ids) {
      const entries = await this.pages.get(id);
      if (!entries?.some(doomed)) continue;
      const kept = entries.filter((entry) => !doomed(entry));
      await (kept.length > 0 ? this.pages.put(id, kept) : this.pages.remove(id));
    }
  }
}
