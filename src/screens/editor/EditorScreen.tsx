import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { QueryResult } from '@/core/run/query-result';
import { cancelRun, useRuns } from '@/features/editor/runs';
import { useActiveTab } from '@/features/workspace/store';
import { toast, useLayout } from '@/ui';

import { ExplorerScreen } from '../explorer/ExplorerScreen';
import { ResultsPane } from '../results/ResultsPane';
import { ActionBar } from './ActionBar';
import { bridge, errorSpot, useSurfaceFocus } from './editor-actions';
import { KeyBar } from './KeyBar';
import { Split } from './Split';
import { SuggestionStrip } from './SuggestionStrip';
import { SurfaceHost } from './SurfaceHost';
import { TabStrip } from './TabStrip';
import { TransactionBar } from './TransactionBar';

function showInEditor(tabId: string, result: QueryResult): void {
  const offset = errorSpot(tabId, result);
  if (offset === null) toast.info('The text has changed since this run');
  else bridge.post({ type: 'underline', offset, reveal: true });
}

function Results({ tabId }: { tabId: string }) {
  const run = useRuns((runs) => runs[tabId]);
  const failed = run?.results.find(({ status }) => status === 'error');
  useEffect(() => {
    bridge.post({
      type: 'underline',
      offset: failed && failed.errorOffset !== null ? errorSpot(tabId, failed) : null,
      reveal: false,
    });
  }, [tabId, failed]);

  // Stable, so that a long script's repaints skip the sections that have ended.
  const actions = useMemo(
    () => ({
      onStop: () => cancelRun(tabId),
      onShowError: (result: QueryResult) => showInEditor(tabId, result),
    }),
    [tabId],
  );
  return <ResultsPane key={run?.id} run={run} {...actions} />;
}

// In a browser, pressing a key would otherwise take the focus from the text.
const keepFocus = { onMouseDown: (event: Event) => event.preventDefault() } as object;

export function EditorScreen() {
  const tabId = useActiveTab((tab) => tab?.id);
  const { isWide, isShort } = useLayout();
  const writing = useSurfaceFocus();
  const keyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const [explorerShown, setExplorerShown] = useState(false);
  const withExplorer = isWide && explorerShown;
  const sideBySide = (isWide && !withExplorer) || isShort;
  useEffect(() => bridge.show(tabId), [tabId]);
  if (tabId === undefined) return null;

  const editor = (
    <>
      <SurfaceHost bridge={bridge} />
      <View {...keepFocus}>
        {writing && <SuggestionStrip />}
        {writing && !isShort && <KeyBar />}
        <TransactionBar tabId={tabId} />
        <ActionBar tabId={tabId} />
      </View>
    </>
  );
  return (
    <View className="flex-1 flex-row">
      {withExplorer && (
        <View className="w-[300px] border-r border-border">
          <ExplorerScreen />
        </View>
      )}
      <View className="min-w-0 flex-1">
        {!(isShort && keyboardOpen) && (
          <TabStrip
            activeId={tabId}
            onToggleExplorer={isWide ? () => setExplorerShown(!explorerShown) : undefined}
          />
        )}
        <Split
          sideBySide={sideBySide}
          firstOnly={keyboardOpen && !sideBySide}
          first={editor}
          second={<Results key={tabId} tabId={tabId} />}
        />
      </View>
    </View>
  );
}
