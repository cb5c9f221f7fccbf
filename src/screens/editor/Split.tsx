import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DragHandle, TOUCH_TARGET, useTheme } from '@/ui';

interface SplitProps {
  sideBySide: boolean;
  /** Hides the second pane without unmounting it. */
  firstOnly: boolean;
  first: ReactNode;
  second: ReactNode;
}

const THICKNESS = 12;

export function Split({ sideBySide, firstOnly, first, second }: SplitProps) {
  const { colors } = useTheme();
  const [share, setShare] = useState(0.48);
  const [size, setSize] = useState({ width: 1, height: 1 });
  const [dragging, setDragging] = useState(false);
  const [along, across] = sideBySide
    ? (['width', 'height'] as const)
    : (['height', 'width'] as const);
  const smallest = Math.min((sideBySide ? 300 : 170) / size[along], 0.5);
  const move = (distance: number) =>
    setShare((now) => Math.min(Math.max(now + distance / size[along], smallest), 0.85));
  const hidden = firstOnly ? ({ display: 'none' } as const) : undefined;
  // The grip is larger than the line that is drawn, and lies mostly over the second pane.
  const grip = {
    [along]: TOUCH_TARGET,
    [across]: 72,
    alignSelf: 'center' as const,
    zIndex: 1,
    marginTop: sideBySide ? 0 : -THICKNESS - 2,
    marginBottom: sideBySide ? 0 : THICKNESS + 2 - TOUCH_TARGET,
  };
  const sideways = sideBySide
    ? { marginLeft: -THICKNESS - 16, marginRight: THICKNESS + 16 - TOUCH_TARGET }
    : { justifyContent: 'flex-start' as const, paddingTop: 6 };

  return (
    <View
      className="min-h-0 flex-1"
      style={{ flexDirection: sideBySide ? 'row' : 'column' }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View className="min-h-0 min-w-0" style={{ flex: firstOnly ? 1 : share }}>
        {first}
      </View>
      <View
        className="border-border bg-bar"
        style={[
          {
            [along]: THICKNESS,
            borderWidth: 0,
            [sideBySide ? 'borderLeftWidth' : 'borderBottomWidth']: 1,
          },
          hidden,
        ]}
      />
      <DragHandle
        label="Resize the editor"
        axis={sideBySide ? 'x' : 'y'}
        onMove={move}
        onDragging={setDragging}
        style={{ ...grip, ...sideways, ...hidden }}
      >
        <View
          style={{
            [along]: 3,
            [across]: 40,
            backgroundColor: dragging ? colors.accent : colors.focus,
          }}
        />
      </DragHandle>
      <View className="min-h-0 min-w-0" style={[{ flex: 1 - share }, hidden]}>
        {second}
      </View>
    </View>
  );
}
