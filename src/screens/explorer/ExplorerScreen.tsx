import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { View } from 'react-native';

import type { TreeNode } from '@/core/catalog/explorer';
import { Await, Caption, IconButton, Spinner } from '@/ui';

import { RelationSheet } from './RelationSheet';
import { TreeRowView } from './TreeRowView';
import { useTree } from './useTree';

export function ExplorerScreen() {
  const { rows, toggle, reload } = useTree(useIsFocused());
  const [inspected, setInspected] = useState<TreeNode | null>(null);
  return (
    <View className="flex-1">
      <View className="flex-row items-center border-b border-border pl-3 pr-1">
        <Caption className="flex-1">Objects</Caption>
        {rows.loading && <Spinner size={14} label="Loading" />}
        <IconButton icon={RefreshCw} size={16} label="Reload the tree" onPress={reload} />
      </View>
      <Await loaded={rows} what="the catalog">
        {(list) => (
          <FlashList
            data={list}
            keyExtractor={({ node }) => node.id}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshing={false}
            onRefresh={reload}
            renderItem={({ item }) => (
              <TreeRowView row={item} onToggle={toggle} onInspect={setInspected} />
            )}
          />
        )}
      </Await>
      {inspected && <RelationSheet node={inspected} onClose={() => setInspected(null)} />}
    </View>
  );
}
