import { useDeferredValue, useEffect, useReducer } from 'react';
import { ScrollView } from 'react-native';

import { catchUp } from '@/core/sql/completion/statement-start';
import type { SuggestionKind } from '@/core/sql/completion/ranking';
import { suggest } from '@/core/sql/completion/suggest';
import { keepMetadataFresh, useMetadata } from '@/features/completion/store';
import { useActiveTab } from '@/features/workspace/store';
import { Tappable, Text, useTheme, type ColorName } from '@/ui';

import { acceptSuggestion, metadataFor } from './completions';
import { bridge } from './editor-actions';

const SHOWN = 16;
const NONE = { from: 0, to: 0, suggestions: [] };
const kindColors: Partial<Record<SuggestionKind, ColorName>> = {
  keyword: 'keyword',
  function: 'function',
  type: 'type',
  table: 'accentText',
};

export function SuggestionStrip() {
  const { colors } = useTheme();
  const tab = useDeferredValue(useActiveTab((active) => active));
  const metadata = useMetadata((known) => metadataFor(tab, known));
  useEffect(() => {
    if (tab) void keepMetadataFresh(tab.connectionId, tab.database);
  }, [tab]);
  // The first look at a long script is spread over several frames, so that typing never waits.
  const [, retry] = useReducer((attempts: number) => attempts + 1, 0);
  const ready = !tab || catchUp(tab.sql, tab.cursor);
  useEffect(() => {
    const timer = ready ? undefined : setTimeout(retry);
    return () => clearTimeout(timer);
  });
  if (!tab) return null;

  const completions = ready ? suggest(tab.sql, tab.cursor, metadata) : NONE;
  return (
    <ScrollView
      key={completions.from}
      horizontal
      role="list"
      aria-label="Suggestions"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="min-h-11 grow-0 border-t border-border bg-card"
    >
      {completions.suggestions.slice(0, SHOWN).map(({ kind, insert }) => (
        <Tappable
          key={insert}
          aria-label={insert}
          accessibilityHint={kind}
          onPress={() => acceptSuggestion(bridge, tab, completions, { kind, insert })}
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
