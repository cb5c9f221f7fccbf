import { View } from 'react-native';

import { Text } from './Text';
import type { Tone } from './tokens';

/** A dim label at the left and its value at the right. */
export function Fact({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Text tone="dim">{label}</Text>
      <Text weight="medium" tone={tone} selectable className="max-w-full">
        {value}
      </Text>
    </View>
  );
}
