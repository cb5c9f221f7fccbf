import { noMetadata } from '@/core/catalog/metadata';
import type { Suggestion } from '@/core/sql/completion/ranking';
import { suggest, type Completions } from '@/core/sql/completion/suggest';
import { metadataKey, useMetadata } from '@/features/completion/store';
import { findTab, type EditorTab } from '@/features/editor/tabs';
import { activeTab } from '@/features/workspace/store';

import type { SurfaceBridge } from './surface/bridge';

const endings: Partial<Record<Suggestion['kind'], string>> = { keyword: ' ', function: '(' };

export const metadataFor = (tab: EditorTab | undefined, known = useMetadata.getState()) =>
  (tab && known[metadataKey(tab.connectionId, tab.database)]) ?? noMetadata;

/** Does nothing if the text has changed since the suggestion was made. */
export function acceptSuggestion(
  bridge: SurfaceBridge,
  tab: EditorTab,
  { from, to }: Completions,
  { kind, insert }: Suggestion,
): void {
  if (findTab(tab.id)?.sql !== tab.sql) return;
  const ending = tab.sql[to] === endings[kind] ? '' : (endings[kind] ?? '');
  bridge.post({
    type: 'replace',
    revision: bridge.revision,
    moveCursor: true,
    replacements: [{ from, to, insert: insert + ending }],
  });
}

export function acceptFirstSuggestion(bridge: SurfaceBridge): void {
  const tab = activeTab();
  const completions = tab && suggest(tab.sql, tab.cursor, metadataFor(tab));
  const first = completions?.suggestions[0];
  if (tab && first) acceptSuggestion(bridge, tab, completions, first);
}
