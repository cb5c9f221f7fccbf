import { ActivityIndicator, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './theme';

const NATIVE_SIZE = 20;

/** The platform's own, which turns without taking time from the work that it waits for. */
export function Spinner({ size = 16, label = 'Working' }: { size?: number; label?: string }) {
  const { colors } = useTheme();
  // iOS draws only two sizes.
  const style = { width: size, height: size, transform: [{ scale: size / NATIVE_SIZE }] };
  return <ActivityIndicator size="small" color={colors.accent} aria-label={label} style={style} />;
}

/** Fills a screen or a pane while its content loads. */
export function Loading({ label }: { label: string }) {
  return (
    <View className="grow items-center justify-center gap-3 px-6 py-10">
      <Spinner size={20} label={label} />
      <Text tone="dim">{label}</Text>
    </View>
  );
}
