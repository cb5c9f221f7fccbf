import { View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './theme';
import { tint, type Tone } from './tokens';

export function Badge({ label, tone = 'dim' }: { label: string; tone?: Tone }) {
  const color = useTheme().colors[tone];
  return (
    <View
      className="max-w-full border px-1.5 py-0.5"
      style={{ backgroundColor: tint(color, 0.1), borderColor: tint(color, 0.4) }}
    >
      <Text size="label" weight="medium" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
