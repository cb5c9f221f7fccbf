import { create } from 'zustand';

import type { NewHistoryEntry } from '@/core/history/history-log';
import { countsRows, type QueryResult } from '@/core/run/query-result';
import { BYTE_BUDGET, changesCatalog, ScriptRun, type RunOptions } from '@/core/run/script-run';
import { pickFile } from '@/platform/user-files';

import { keepMetadataFresh, noteCatalogChanged } from '../completion/store';
import { recordHistory } from '../history/store';
import { useSettings } from '../settings/store';
import { poolOf, showSession } from '../workspace/sessions';
import { noteLinkLost, noteLinkWorks } from '../workspace/store';
import { findTab, removeTabs, saveTabs, type EditorTab } from './tabs';

/** The first rows paint at once; later paints thin out, since each takes time from the run. */
const FIRST_PAINT_MS = 50;
const SLOWEST_PAINT_MS = 500;

export interface TabRun {
  id: number;
  running: boolean;
  results: QueryResult[];
  /** The length of the text that was run. */
  length: number;
  /** Where that text lay in the tab, and the tab's text then. Absent for SQL that was not in it. */
  source?: { offset: number; text: string };
}

/** By tab. */
export const useRuns = create<Record<string, TabRun | undefined>>(() => ({}));

const active = new Map<string, ScriptRun>();
let lastId = 0;

export const sessionOf = ({ id, connectionId, database, role }: EditorTab) =>
  poolOf(connectionId).sessionOf(id, { database, role });

/** All the other tabs together keep no more than one run may. The oldest results go first. */
function releaseOldResults(exceptTab: string): void {
  let bytes = 0;
  const newestFirst = Object.entries(useRuns.getState()).sort(
    ([, a], [, b]) => (b?.id ?? 0) - (a?.id ?? 0),
  );
  for (const [tabId, run] of newestFirst) {
    if (!run || run.running || tabId === exceptTab) continue;
    const isFirst = bytes === 0;
    bytes += run.results.reduce((sum, { rows }) => sum + rows.keptBytes, 0);
    if (bytes > BYTE_BUDGET && !isFirst) useRuns.setState({ [tabId]: undefined });
  }
}

export async function runInTab(
  tab: EditorTab,
  text: string,
  { source, explain }: Pick<TabRun, 'source'> & Pick<RunOptions, 'explain'> = {},
): Promise<void> {
  if (active.has(tab.id)) return;
  const { connectionId } = tab;
  const { rowLimit, timeoutSec } = useSettings.getState();
  const session = sessionOf(tab);
  const id = ++lastId;
  let repaint: ReturnType<typeof setTimeout> | undefined;
  let paintDelay = FIRST_PAINT_MS;
  const unrecorded: NewHistoryEntry[] = [];
  const paint = (running: boolean) => {
    recordHistory(unrecorded.splice(0));
    clearTimeout(repaint);
    repaint = undefined;
    if (findTab(tab.id))
      useRuns.setState({
        [tab.id]: { id, running, source, length: text.length, results: [...script.results] },
      });
  };
  const script: ScriptRun = new ScriptRun(session, text, {
    rowLimit,
    timeoutMs: timeoutSec * 1000,
    explain,
    pickFile,
    beforeDatabaseChange: () => poolOf(connectionId).releaseCatalog(),
    onResult(result) {
      const { status, sql, startedAt, durationMs, rowCount, error } = result;
      repaint ??= setTimeout(() => {
        paintDelay = Math.min(paintDelay * 2, SLOWEST_PAINT_MS);
        paint(true);
      }, paintDelay);
      if (status === 'running' || status === 'not-run') return;
      // With its EXPLAIN, so that history never shows a write that did not happen.
      const sent = explain
        ? `EXPLAIN ${explain === 'analyze' ? '/* analyzed, then rolled back */ ' : ''}${sql}`
        : sql;
      const { database } = session.target;
      unrecorded.push({
        connectionId,
        database,
        sql: sent,
        startedAt,
        durationMs,
        status,
        rowCount: !error && countsRows(result) ? rowCount : null,
        errorCode: error?.code ?? null,
      });
    },
  });

  active.set(tab.id, script);
  releaseOldResults(tab.id);
  paint(true);
  void saveTabs();
  const results = await script.start().finally(() => active.delete(tab.id));
  paint(false);
  showSession(tab.id, session);
  if (!session.isOpen) return noteLinkLost(connectionId);
  noteLinkWorks(connectionId);
  if (results.some(({ status, sql }) => status === 'ok' && changesCatalog(sql)))
    noteCatalogChanged();
  void keepMetadataFresh(connectionId, session.target.database);
}

export const cancelRun = (tabId: string) => active.get(tabId)?.cancel();

export async function closeTab(tab: EditorTab): Promise<void> {
  cancelRun(tab.id);
  useRuns.setState({ [tab.id]: undefined });
  await Promise.all([removeTabs([tab]), poolOf(tab.connectionId).forget(tab.id)]);
}
