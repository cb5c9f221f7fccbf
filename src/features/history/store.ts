import { create } from 'zustand';

import { HistoryLog, type NewHistoryEntry } from '@/core/history/history-log';
import { redactPasswords } from '@/core/sql/redact';
import { keyValueStore } from '@/platform/key-value';
import { reportFailure } from '@/ui';

import { useSettings } from '../settings/store';

export const historyLog = new HistoryLog(keyValueStore);

/** Goes up whenever the log changes. */
export const useHistoryRevision = create(() => 0);

const announceChange = () => useHistoryRevision.setState((revision) => revision + 1);

export async function loadHistory(): Promise<void> {
  await historyLog.open(useSettings.getState().historyDays, Date.now());
  announceChange();
}

let unwritten: NewHistoryEntry[] = [];
let writing = false;

/** Entries that arrive during a write go into the next one, so a long script costs few writes. */
async function writeAll(): Promise<void> {
  writing = true;
  while (unwritten.length > 0) {
    const entries = unwritten;
    unwritten = [];
    await historyLog.append(entries).catch(reportFailure('History could not be saved'));
    announceChange();
  }
  writing = false;
}

export function recordHistory(entries: readonly NewHistoryEntry[]): void {
  for (const entry of entries) unwritten.push({ ...entry, sql: redactPasswords(entry.sql) });
  if (!writing) void writeAll();
}

export const removeHistoryOf = (connectionId: string): Promise<void> =>
  historyLog.removeConnection(connectionId).finally(announceChange);

export const clearHistory = (): Promise<void> => historyLog.clear().finally(announceChange);
