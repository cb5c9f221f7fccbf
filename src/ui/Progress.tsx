import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Text } from './Text';
import { useTheme } from './theme';

interface ProgressProps {
  /** From 0 to 1. Left out when the total is unknown. */
  fraction?: number;
  status: string;
}

export function Progress({ fraction, status }: ProgressProps) {
  const color = useTheme().colors.accent;
  return (
    <View className="gap-1.5">
      <View className="h-1 bg-dim/30">
        {fraction === undefined ? (
          <ProgressBar aria-label={status} indeterminate color={color} />
        ) : (
          // Not tweened, which would take time from the work that it measures.
          <View
            role="progressbar"
            aria-label={status}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(fraction * 100)}
            style={{ flex: 1, width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: color }}
          />
        )}
      </View>
      <Text size="secondary" tone="dim">
        {status}
      </Text>
    </View>
  );
}
