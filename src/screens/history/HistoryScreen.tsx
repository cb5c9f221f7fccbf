import { FlashList } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { clearHistory } from '@/features/history/store';
import { Button, confirm, EmptyState, IconButton, Loading, reportFailure, SearchBar } from '@/ui';

import { HistoryRow } from './HistoryRow';
import { useHistoryEntries } from './useHistoryEntries';

async function confirmClear() {
  const agreed = await confirm({
    title: 'Clear history?',
    description: 'This removes the history of every connection. Favorites are kept.',
    action: 'Clear history',
    destructive: true,
  });
  if (agreed) await clearHistory().catch(reportFailure('History could not be cleared'));
}

export function HistoryScreen() {
  const [search, setSearch] = useState('');
  const { entries, failure, loading, retry, readMore } = useHistoryEntries(search);

  function content() {
    if (failure !== undefined) {
      return (
        <EmptyState icon={CircleAlert} title="History could not be read" hint={failure}>
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      );
    }
    if (entries.length > 0) {
      return (
        <FlashList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <HistoryRow entry={item} />}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={readMore}
          onEndReachedThreshold={3}
        />
      );
    }
    if (loading) return <Loading label="Reading history" />;
    if (search !== '') return <EmptyState icon={SearchX} title="No statement matches" />;
    return (
      <EmptyState
        icon={Clock}
        title="No history yet"
        hint="Statements that you run in the editor are listed here."
      />
    );
  }

  return (
    <View className="flex-1">
      <SearchBar label="Search history" value={search} onChangeText={setSearch}>
        <IconButton
          icon={Trash}
          label="Clear history"
          disabled={entries.length === 0 && search === ''}
          onPress={confirmClear}
        />
      </SearchBar>
      {content()}
    </View>
  );
}
