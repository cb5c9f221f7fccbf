import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Text } from './Text';

export function Spinner({ size = 16, label = 'Working' }: { size?: number; label?: string }) {
  return <ActivityIndicator size={size} aria-label={label} />;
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
