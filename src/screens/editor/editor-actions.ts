import { KeyboardController } from 'react-native-keyboard-controller';
import { create } from 'zustand';

import type { QueryResult } from '@/core/run/query-result';
import { applyReplacements } from '@/core/sql/replacements';
import { findSmartPunctuation } from '@/core/sql/smart-punctuation';
import { nextPiece, statementAt } from '@/core/sql/splitter';
import { readScript } from '@/core/text-file';
import { runInTab, useRuns } from '@/features/editor/runs';
import { changeTab, findTab } from '@/features/editor/tabs';
import { activeTab } from '@/features/workspace/store';
import { pickFile } from '@/platform/user-files';
import { formatCountOf, oneLine, reportFailure, showMenu, toast } from '@/ui';

import { openInNewTab } from '../workspace/useOpenInEditor';
import { acceptFirstSuggestion } from './completions';
import { SurfaceBridge } from './surface/bridge';

export const useSurfaceFocus = create(() => false);

export const bridge: SurfaceBridge = new SurfaceBridge({
  read: findTab,
  write: changeTab,
  onMessage(message) {
    if (message.type === 'run') run();
    if (message.type === 'complete') acceptFirstSuggestion(bridge);
    if (message.type === 'focus' || message.type === 'ready')
      useSurfaceFocus.setState(message.type === 'focus' && message.focused);
    if (message.type === 'formatted' && message.skipped > 0)
      toast.info(
        `${formatCountOf(message.skipped, 'statement')} could not be formatted safely and stayed as written`,
      );
  },
});

type Reach = 'everything' | 'statement';

/** The selection if there is one, from the text as it is now. */
export async function chosenSql(reach: Reach) {
  await bridge.flush();
  const tab = activeTab();
  if (!tab) return null;
  const { from, to } = bridge.selection;
  const statement = from === to && reach === 'statement' ? statementAt(tab.sql, to) : undefined;
  const [start, end] =
    from < to ? [from, to] : [statement?.start ?? 0, statement?.next ?? tab.sql.length];
  const sql = tab.sql.slice(start, end);
  if (nextPiece(sql, 0)) return { tab, sql, start };
  toast.info('Write a statement first');
  return null;
}

async function runChosen(reach: Reach, explain?: 'plan' | 'analyze'): Promise<void> {
  const chosen = await chosenSql(reach);
  if (!chosen) return;
  const { tab, sql, start } = chosen;
  const go = (text: string) => {
    if (KeyboardController.isVisible()) bridge.post({ type: 'command', name: 'blur' });
    const tabText = tab.sql.slice(0, start) + text + tab.sql.slice(start + sql.length);
    void runInTab(tab, text, { explain, source: { offset: start, text: tabText } });
  };
  const fixes = findSmartPunctuation(sql);
  const [first] = fixes;
  if (!first) return go(sql);

  const { revision } = bridge;
  const line = tab.sql.slice(0, start + first.from).split('\n').length;
  bridge.post({ type: 'underline', offset: start + first.from, reveal: false });
  const fixAndRun = () => {
    bridge.post({
      type: 'replace',
      revision,
      moveCursor: false,
      replacements: fixes.map((fix) => ({ ...fix, from: fix.from + start, to: fix.to + start })),
    });
    go(applyReplacements(sql, fixes));
  };
  showMenu({
    title: 'Curly quotes, long dashes or odd spaces',
    description: `PostgreSQL would read them as parts of names. ${formatCountOf(fixes.length, 'place')}, the first on line ${line}: ${oneLine(sql.slice(first.from, first.from + 30))}`,
    items: [
      { label: 'Fix and run', onPress: fixAndRun },
      { label: 'Run as written', onPress: () => go(sql) },
    ],
  });
}

export function run(reach: Reach = 'everything', explain?: 'plan' | 'analyze'): void {
  runChosen(reach, explain).catch(reportFailure('Nothing was run'));
}

/** Where a result's error lies in the tab, while the tab's text is still the one that was run. */
export function errorSpot(tabId: string, { errorOffset, offset }: QueryResult): number | null {
  const source = useRuns.getState()[tabId]?.source;
  return source && source.text === findTab(tabId)?.sql
    ? source.offset + (errorOffset ?? offset)
    : null;
}

export async function openFile(): Promise<void> {
  const file = await pickFile();
  if (file) openInNewTab({ title: file.name, sql: await readScript(file).finally(file.release) });
}

const LONG_SCRIPT = 100_000;

export function format(): void {
  if ((activeTab()?.sql.length ?? 0) > LONG_SCRIPT)
    toast.info('Formatting', { description: 'An edit in the meantime cancels it.' });
  bridge.post({ type: 'command', name: 'format' });
}
