import { FlashList } from '@shopify/flash-list';
import Copy from 'lucide-react-native/icons/copy';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { View } from 'react-native';

import { localServer } from '@/features/server/store';
import { Await, copyText, EmptyState, IconButton, SearchBar, Text, useLoaded } from '@/ui';

function toneOf(line: string) {
  if (/ (ERROR|FATAL|PANIC): /.test(line)) return 'danger';
  return line.includes(' WARNING: ') ? 'warning' : 'dim';
}

export function LogView() {
  const log = useLoaded('log', () => localServer.logTail(), 1500);
  const [search, setSearch] = useState('');
  const wanted = search.toLowerCase();
  const lines = (log.value ?? '')
    .split('\n')
    .filter((line) => line !== '' && line.toLowerCase().includes(wanted));
  return (
    <View className="flex-1">
      <SearchBar label="Search the log" value={search} onChangeText={setSearch}>
        <IconButton
          icon={Copy}
          label="Copy the log"
          disabled={lines.length === 0}
          onPress={() => copyText(lines.join('\n'))}
        />
      </SearchBar>
      <Await loaded={log} what="the log">
        {() =>
          lines.length === 0 ? (
            <EmptyState
              icon={ScrollText}
              title={search ? 'No line matches' : 'The log is empty'}
              hint={search ? undefined : 'The server writes to it from its first start.'}
            />
          ) : (
            <FlashList
              key={wanted}
              data={lines}
              keyboardDismissMode="on-drag"
              initialScrollIndex={lines.length - 1}
              maintainVisibleContentPosition={{ autoscrollToBottomThreshold: 0.2 }}
              renderItem={({ item }) => (
                <Text size="secondary" tone={toneOf(item)} numberOfLines={20} className="px-3 py-1">
                  {item}
                </Text>
              )}
            />
          )
        }
      </Await>
    </View>
  );
}
