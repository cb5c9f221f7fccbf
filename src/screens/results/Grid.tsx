import { useMemo, useState } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { fittedWidths, isNumeric } from '@/core/results/cells';
import type { Table } from '@/core/results/export';
import { CHARACTER_WIDTH, DragHandle, Text, TOUCH_TARGET, typeScale, useLayout } from '@/ui';

import { CELL_PADDING, GridRow, type ColumnPlace } from './GridRow';
import { ValueSheet, type Spot } from './ValueSheet';

/** The drawn window moves in steps of this many points, and reaches one step past each edge. */
const STEP = 256;
const NARROWEST = 48;

interface GridProps {
  table: Table;
  rowCount: number;
  /** As tall as its rows, for use inside a list. */
  inline?: boolean;
}

/** Draws only the rows and columns in view, so its cost does not depend on the result's size. */
export function Grid({ table, rowCount, inline }: GridProps) {
  const { columns, rows } = table;
  const window = useLayout();
  const [step, setStep] = useState({ x: 0, y: 0 });
  const [stretch, setStretch] = useState<Record<number, number>>({});
  const [resizing, setResizing] = useState(false);
  const [spot, setSpot] = useState<Spot | null>(null);
  const character = typeScale.body.fontSize * CHARACTER_WIDTH * window.fontScale;
  const lineHeight = typeScale.body.lineHeight * window.fontScale;
  const rowHeight = Math.max(Math.round(lineHeight) + 16, TOUCH_TARGET);
  const gutter = Math.max(String(rowCount).length * character + 2 * CELL_PADDING, TOUCH_TARGET);

  const fitted = useMemo(
    () => (rowCount >= 0 ? fittedWidths(columns, rows) : []),
    [columns, rows, rowCount],
  );
  const { places, width } = useMemo(() => {
    const inView: ColumnPlace[] = [];
    let left = gutter;
    for (const [index, column] of columns.entries()) {
      const size = Math.max(
        Math.ceil(fitted[index]! * character) + 2 * CELL_PADDING + 2 + (stretch[index] ?? 0),
        NARROWEST,
      );
      if (left + size > (step.x - 1) * STEP && left < (step.x + 2) * STEP + window.width)
        inView.push({ index, left, width: size, numeric: isNumeric(column) });
      left += size;
    }
    return { places: inView, width: left };
  }, [columns, fitted, character, gutter, stretch, step.x, window.width]);

  const follow =
    (axis: 'x' | 'y') =>
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const reached = Math.max(Math.floor(nativeEvent.contentOffset[axis] / STEP), 0);
      setStep((now) => (now[axis] === reached ? now : { ...now, [axis]: reached }));
    };
  const firstRow = Math.max(Math.floor(((step.y - 1) * STEP) / rowHeight), 0);
  const lastRow = Math.min(Math.ceil(((step.y + 2) * STEP + window.height) / rowHeight), rowCount);
  const body = (
    <View style={{ height: rowCount * rowHeight }}>
      {Array.from({ length: Math.max(lastRow - firstRow, 0) }, (_, offset) => (
        <GridRow
          key={firstRow + offset}
          row={firstRow + offset}
          {...{ rows, places, gutter, lineHeight }}
          height={rowHeight}
          onOpen={setSpot}
        />
      ))}
    </View>
  );

  return (
    <View role="table" style={{ flex: inline ? undefined : 1 }}>
      <ScrollView
        horizontal
        scrollEnabled={!resizing}
        onScroll={follow('x')}
        scrollEventThrottle={16}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View style={{ minWidth: width + TOUCH_TARGET / 2, flexGrow: 1 }}>
          <View
            role="row"
            className="border-y border-border bg-bar"
            style={{ height: 14 + 32 * window.fontScale }}
          >
            {places.map(({ index, left, width: size, numeric }) => (
              <View
                key={index}
                role="columnheader"
                className="absolute inset-y-0 justify-center border-l border-border"
                style={{
                  left,
                  width: size,
                  paddingHorizontal: CELL_PADDING,
                  alignItems: numeric ? 'flex-end' : 'flex-start',
                }}
              >
                <Text weight="bold" numberOfLines={1} className="max-w-full">
                  {columns[index]!.name}
                </Text>
                <Text size="label" tone="dim" numberOfLines={1} className="max-w-full">
                  {columns[index]!.typeName}
                </Text>
              </View>
            ))}
            {places.map(({ index, left, width: size }) => (
              <DragHandle
                key={`edge ${index}`}
                label={`Resize ${columns[index]!.name}`}
                axis="x"
                onDragging={setResizing}
                onMove={(distance) =>
                  setStretch((now) => ({
                    ...now,
                    [index]: (now[index] ?? 0) + Math.max(distance, NARROWEST - size),
                  }))
                }
                style={{
                  position: 'absolute',
                  top: 0,
                  bottom: 0,
                  left: left + size - TOUCH_TARGET / 2,
                  width: TOUCH_TARGET,
                }}
              >
                <View className="h-3 w-0.5 bg-focus" />
              </DragHandle>
            ))}
          </View>
          {inline ? (
            body
          ) : (
            <View className="flex-1">
              <ScrollView
                testID="grid-rows"
                className="absolute inset-0"
                nestedScrollEnabled
                onScroll={follow('y')}
                scrollEventThrottle={16}
              >
                {body}
              </ScrollView>
            </View>
          )}
        </View>
      </ScrollView>
      {spot && (
        <ValueSheet
          table={table}
          rowCount={inline ? rows.length : rowCount}
          spot={spot}
          onMove={setSpot}
        />
      )}
    </View>
  );
}
