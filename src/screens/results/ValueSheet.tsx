import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import { useMemo } from 'react';
import { View } from 'react-native';

import { indentJson, isJson, markedCell, previewCell } from '@/core/results/cells';
import type { Table } from '@/core/results/export';
import {
  Button,
  formatBytes,
  formatCount,
  IconButton,
  Notice,
  Sheet,
  Tappable,
  Text,
  useLayout,
} from '@/ui';

import { cellLook } from './GridRow';
import { copyBounded, copyRows } from './share-result';

/** A cell, or without a column, a whole row. */
export interface Spot {
  row: number;
  column?: number;
}

interface ValueSheetProps {
  table: Table;
  rowCount: number;
  spot: Spot;
  onMove: (spot: Spot | null) => void;
}

const LONGEST_INDENTED = 1 << 20;
/** A long value is drawn in blocks, of which only those in view exist. */
const BLOCK = /(?:[^\n]{0,2000}\n){1,40}|[^]{1,2000}[\udc00-\udfff]?/g;

function CellSheet({ table, spot: { row, column = 0 }, onMove }: ValueSheetProps) {
  const { height } = useLayout();
  const { rows } = table;
  const heading = table.columns[column]!;
  const bytes = rows.byteLength(row, column);
  const blocks = useMemo(() => {
    const value = rows.cell(row, column);
    const shown =
      value && isJson(heading) && value.length < LONGEST_INDENTED ? indentJson(value) : value;
    return shown && shown.length > 4000 ? shown.match(BLOCK)! : [shown];
  }, [rows, row, column, heading]);
  const block = (text: string | null) => (
    <Text
      selectable
      className="px-4"
      {...cellLook(blocks.length > 1 ? text!.replace(/\n$/, '') : text)}
    />
  );
  const footer = (
    <>
      <Button label="Show the row" onPress={() => onMove({ row })} className="flex-1" />
      <Button
        label="Copy"
        variant="main"
        icon={Copy}
        disabled={bytes < 0}
        onPress={() => copyBounded([markedCell(rows, row, column) ?? ''])}
        className="flex-1"
      />
    </>
  );
  const description = [
    `Row ${formatCount(row + 1)}`,
    heading.typeName,
    bytes >= 0 && formatBytes(bytes),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Sheet
      title={heading.name}
      description={description}
      body={blocks.length > 1 ? 'fixed' : 'flush'}
      footer={footer}
      onClose={() => onMove(null)}
    >
      {rows.isCut(row, column) && (
        <Notice banner tone="warning" title="Cut: only the start of this value was kept" />
      )}
      {blocks.length > 1 ? (
        <View style={{ height: height * 0.55 }}>
          <FlashList data={blocks} renderItem={({ item }) => block(item)} />
        </View>
      ) : (
        <View className="pb-4">{block(blocks[0] ?? null)}</View>
      )}
    </Sheet>
  );
}

function RecordSheet({ table, rowCount, spot: { row }, onMove }: ValueSheetProps) {
  const { height, fontScale } = useLayout();
  const footer = (
    <>
      <IconButton
        icon={ChevronUp}
        label="Previous row"
        disabled={row === 0}
        onPress={() => onMove({ row: row - 1 })}
      />
      <IconButton
        icon={ChevronDown}
        label="Next row"
        disabled={row + 1 >= rowCount}
        onPress={() => onMove({ row: row + 1 })}
      />
      <Button
        label="Copy the row"
        icon={Copy}
        onPress={() => copyRows(table, row, row + 1)}
        className="flex-1"
      />
    </>
  );
  return (
    <Sheet
      title={`Row ${formatCount(row + 1)}`}
      body="fixed"
      footer={footer}
      onClose={() => onMove(null)}
    >
      <View style={{ height: Math.min(table.columns.length * 56 * fontScale + 16, height * 0.6) }}>
        <FlashList
          data={table.columns}
          extraData={row}
          renderItem={({ item, index }) => (
            <Tappable
              onPress={() => onMove({ row, column: index })}
              className="min-h-12 gap-1 border-t border-border px-4 py-2"
            >
              <Text size="secondary" tone="dim" numberOfLines={1}>
                {item.name} · {item.typeName}
              </Text>
              <Text size="row" {...cellLook(previewCell(table.rows, row, index))} />
            </Tappable>
          )}
        />
      </View>
    </Sheet>
  );
}

export function ValueSheet(props: ValueSheetProps) {
  return props.spot.column === undefined ? <RecordSheet {...props} /> : <CellSheet {...props} />;
}
