import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Table from 'lucide-react-native/icons/table';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { QueryResult } from '@/core/run/query-result';
import type { TabRun } from '@/features/editor/runs';
import { useBackKey } from '@/platform/back-key';
import { Button, EmptyState, formatCount, formatCountOf, Loading, Progress, Text } from '@/ui';

import { contentOf, FullResult, ResultSection } from './ResultSection';

interface ResultsPaneProps {
  run: TabRun | undefined;
  onStop: () => void;
  onShowError: (result: QueryResult) => void;
}

function ScriptSummary({ run, onJump }: { run: TabRun; onJump: (index: number) => void }) {
  const { results, running, length } = run;
  const stoppedAt = results.findIndex(({ error }) => error !== null);
  if (running) {
    return (
      <View className="border-b border-border px-3 py-2">
        <Progress
          fraction={(results.at(-1)?.offset ?? 0) / length}
          status={`Running statement ${formatCount(results.length)}`}
        />
      </View>
    );
  }
  if (stoppedAt < 0) return null;
  return (
    <View className="flex-row items-center gap-2 border-b border-border px-3">
      <Text size="secondary" tone="dim" className="flex-1">
        Stopped at {formatCount(stoppedAt + 1)} of {formatCountOf(results.length, 'statement')}
      </Text>
      <Button small label="Go to error" onPress={() => onJump(stoppedAt)} />
    </View>
  );
}

export function ResultsPane({ run, ...actions }: ResultsPaneProps) {
  const list = useRef<FlashListRef<QueryResult>>(null);
  const [expanded, setExpanded] = useState<number | null>(null);
  const [listReady, setListReady] = useState(false);
  const jump = (index: number) => void list.current?.scrollToIndex({ index });
  const errorIndex = run?.results.findIndex(({ error }) => error !== null) ?? -1;
  useEffect(() => {
    if (listReady && errorIndex > 0) jump(errorIndex);
  }, [listReady, errorIndex]);
  useBackKey(useIsFocused() && expanded !== null ? () => setExpanded(null) : null);

  if (!run)
    return (
      <EmptyState
        icon={Table}
        title="Results appear here"
        hint="Run sends the selection, or everything. Hold it for the statement at the cursor."
      />
    );
  const { results } = run;
  const [first] = results;
  if (!first) return <Loading label="Running" />;
  if (results.length === 1 && contentOf(first).hasGrid && !first.error)
    return <FullResult result={first} {...actions} />;

  const opened = expanded === null ? undefined : results[expanded];
  return (
    <View className="flex-1">
      <View className="flex-1" aria-hidden={opened !== undefined}>
        {results.length > 1 && <ScriptSummary run={run} onJump={jump} />}
        <FlashList
          ref={list}
          data={results}
          keyExtractor={({ statementIndex }) => String(statementIndex)}
          maintainVisibleContentPosition={{ disabled: true }}
          drawDistance={800}
          onLoad={() => setListReady(true)}
          renderItem={({ item }) => (
            <ResultSection result={item} onExpand={setExpanded} {...actions} />
          )}
        />
      </View>
      {opened && (
        <View className="absolute inset-0 bg-page">
          <FullResult result={opened} onBack={() => setExpanded(null)} {...actions} />
        </View>
      )}
    </View>
  );
}
