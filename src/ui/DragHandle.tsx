import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewStyle } from 'react-native';

interface DragHandleProps {
  label: string;
  axis: 'x' | 'y';
  /** Points moved since the last call. */
  onMove: (distance: number) => void;
  onDragging?: (dragging: boolean) => void;
  style?: ViewStyle;
  children?: ReactNode;
}

const SCREEN_READER_STEP = 40;

export function DragHandle({ label, axis, onMove, onDragging, style, children }: DragHandleProps) {
  const last = useRef(0);
  const placeOf = ({ nativeEvent }: GestureResponderEvent) =>
    axis === 'x' ? nativeEvent.pageX : nativeEvent.pageY;
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'increment' ? SCREEN_READER_STEP : -SCREEN_READER_STEP)
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        last.current = placeOf(event);
        onDragging?.(true);
        // Keeps Android's scroll views from taking the gesture.
        return true;
      }}
      onResponderMove={(event) => {
        onMove(placeOf(event) - last.current);
        last.current = placeOf(event);
      }}
      onResponderRelease={() => onDragging?.(false)}
      onResponderTerminate={() => onDragging?.(false)}
      className="items-center justify-center web:cursor-move web:touch-none web:select-none"
      style={style}
    >
      {children}
    </View>
  );
}
