import { memo } from 'react';
import { View } from 'react-native';

import { previewCell } from '@/core/results/cells';
import type { Rows } from '@/core/wire/pg-client';
import { Text, tint, useTheme } from '@/ui';

import type { Spot } from './ValueSheet';

export const CELL_PADDING = 8;

export interface ColumnPlace {
  index: number;
  left: number;
  width: number;
  numeric: boolean;
}

/** NULL, the empty string and the word NULL are drawn and spoken differently. */
export function cellLook(value: string | null) {
  if (value !== null && value !== '') return { children: value };
  const style = { fontStyle: 'italic' as const };
  if (value === null)
    return { children: 'NULL', 'aria-label': 'no value', tone: 'dim' as const, style };
  return { children: "''", 'aria-label': 'empty text', tone: 'dim' as const, style };
}

interface GridRowProps {
  rows: Rows;
  row: number;
  places: ColumnPlace[];
  gutter: number;
  height: number;
  lineHeight: number;
  onOpen: (spot: Spot) => void;
}

export const GridRow = memo(function GridRow({
  rows,
  row,
  places,
  gutter,
  height,
  lineHeight,
  onOpen,
}: GridRowProps) {
  const { colors } = useTheme();
  const box = {
    position: 'absolute' as const,
    top: 0,
    bottom: 0,
    paddingHorizontal: CELL_PADDING,
    paddingTop: (height - lineHeight) / 2,
  };
  const stripe = tint(colors.dim, row % 2 === 1 ? 0.05 : 0);
  return (
    <View
      role="row"
      style={{
        position: 'absolute',
        top: row * height,
        left: 0,
        right: 0,
        height,
        backgroundColor: stripe,
      }}
    >
      <Text
        role="rowheader"
        aria-label={`Row ${row + 1}`}
        tone="dim"
        onPress={() => onOpen({ row })}
        style={[box, { width: gutter, textAlign: 'right' }]}
      >
        {row + 1}
      </Text>
      {places.map(({ index, left, width, numeric }) => {
        const { style, ...look } = cellLook(previewCell(rows, row, index));
        const place = {
          left,
          width,
          textAlign: numeric ? ('right' as const) : ('left' as const),
          borderLeftWidth: 1,
          borderColor: colors.border,
        };
        return (
          <Text
            key={index}
            role="cell"
            numberOfLines={1}
            onPress={() => onOpen({ row, column: index })}
            style={[box, place, style]}
            {...look}
          />
        );
      })}
    </View>
  );
});
