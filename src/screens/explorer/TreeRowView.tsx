import Blocks from 'lucide-react-native/icons/blocks';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import Folder from 'lucide-react-native/icons/folder';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import Shapes from 'lucide-react-native/icons/shapes';
import SquareFunction from 'lucide-react-native/icons/square-function';
import Table from 'lucide-react-native/icons/table';
import UserRound from 'lucide-react-native/icons/user-round';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';

import type { TreeNode } from '@/core/catalog/explorer';
import { quoteIfNeeded } from '@/core/sql/quoting';
import { copyText, formatCount, Icon, IconButton, Tappable, Text } from '@/ui';

import type { TreeRow } from './useTree';

const icons = {
  folder: Folder,
  database: Database,
  schema: Layers,
  table: Table,
  view: Eye,
  routine: SquareFunction,
  sequence: Hash,
  index: KeyRound,
  type: Shapes,
  trigger: Zap,
  extension: Blocks,
  role: UserRound,
};

interface TreeRowViewProps {
  row: TreeRow;
  onToggle: (row: TreeRow) => void;
  onInspect: (node: TreeNode) => void;
}

export function TreeRowView({ row, onToggle, onInspect }: TreeRowViewProps) {
  const { node, depth, open, count, failure } = row;
  const isRelation = node.kind === 'table' || node.kind === 'view';
  const chevron = open ? ChevronDown : ChevronRight;
  const note = failure ?? node.detail;
  function press() {
    if (isRelation) onInspect(node);
    else if (open !== undefined) onToggle(row);
    else copyText(quoteIfNeeded(node.name), 'Name copied');
  }
  return (
    <View className="flex-row border-b border-border/40">
      <Tappable
        aria-expanded={isRelation ? undefined : open}
        onPress={press}
        className="min-h-11 min-w-0 flex-1 flex-row items-center gap-1.5 py-1 pr-3"
        style={{ paddingLeft: 8 + depth * 12 }}
      >
        <View className="w-3.5">
          {open !== undefined && !isRelation && <Icon icon={chevron} size={14} tone="dim" />}
        </View>
        <Icon
          icon={icons[node.kind]}
          size={14}
          tone={isRelation || node.kind === 'database' ? 'accent' : 'dim'}
        />
        <View className="min-w-0 flex-1">
          <Text size="row" weight={node.kind === 'folder' ? 'bold' : 'regular'} numberOfLines={1}>
            {node.name}
          </Text>
          {note !== undefined && (
            <Text
              size="secondary"
              tone={failure ? 'danger' : 'dim'}
              numberOfLines={failure ? 4 : 1}
            >
              {note}
            </Text>
          )}
        </View>
        {count !== undefined && (
          <Text size="secondary" tone="dim">
            {count === 0 ? 'none' : formatCount(count)}
          </Text>
        )}
      </Tappable>
      {isRelation && open !== undefined && (
        <IconButton
          icon={chevron}
          label={`Partitions of ${node.name}`}
          onPress={() => onToggle(row)}
        />
      )}
    </View>
  );
}
