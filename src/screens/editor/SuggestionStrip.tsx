import { useDeferredValue, useEffect } from 'react';
import { ScrollView } from 'react-native';

import { noMetadata } from '@/core/catalog/metadata';
import { suggest, type SuggestionKind } from '@/core/sql/completion/suggest';
import { keepMetadataFresh, metadataKey, useMetadata } from '@/features/completion/store';
import { findTab } from '@/features/editor/tabs';
import { useActiveTab } from '@/features/workspace/store';
import { Tappable, Text, useTheme, type ColorName } from '@/ui';

import { bridge } from './editor-actions';

const SHOWN = 16;
const kindColors: Partial<Record<SuggestionKind, ColorName>> = {
  keyword: 'keyword',
  function: 'function',
  type: 'type',
  table: 'accentText',
  view: 'accentText',
};

export function SuggestionStrip() {
  const { colors } = useTheme();
  const tab = useDeferredValue(useActiveTab((active) => active));
  const metadata =
    useMetadata((known) => tab && known[metadataKey(tab.connectionId, tab.database)]) ?? noMetadata;
  useEffect(() => {
    if (tab) void keepMetadataFresh(tab.connectionId, tab.database);
  }, [tab]);
  if (!tab) return null;

  const { from, to, suggestions } = suggest(tab.sql, tab.cursor, metadata);
  function accept(kind: SuggestionKind, text: string) {
    if (!tab || findTab(tab.id)?.sql !== tab.sql) return;
    const ending =
      { keyword: tab.sql[to] === ' ' ? '' : ' ', function: tab.sql[to] === '(' ? '' : '(' }[
        kind as string
      ] ?? '';
    bridge.post({
      type: 'replace',
      revision: bridge.revision,
      moveCursor: true,
      replacements: [{ from, to, insert: text + ending }],
    });
  }
  return (
    <ScrollView
      key={from}
      horizontal
      role="list"
      aria-label="Suggestions"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="min-h-11 grow-0 border-t border-border bg-card"
    >
      {suggestions.slice(0, SHOWN).map(({ kind, insert }) => (
        <Tappable
          key={insert}
          aria-label={insert}
          accessibilityHint={kind}
          onPress={() => accept(kind, insert)}
          className="min-h-11 min-w-11 items-center justify-center border-r border-border px-3"
        >
          <Text size="row" style={{ color: colors[kindColors[kind] ?? 'text'] }}>
            {insert}
          </Text>
        </Tappable>
      ))}
    </ScrollView>
  );
}
