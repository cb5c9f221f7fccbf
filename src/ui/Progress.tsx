import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Text } from './Text';
import { useTheme } from './theme';

interface ProgressProps {
  /** From 0 to 1. Left out when the total is unknown. */
  fraction?: number;
  status: string;
  failed?: boolean;
}

export function Progress({ fraction, status, failed }: ProgressProps) {
  const { colors } = useTheme();
  return (
    <View className="gap-1.5">
      <View className="h-1">
        <ProgressBar
          aria-label={status}
          progress={fraction}
          indeterminate={fraction === undefined}
          color={failed ? colors.danger : colors.accent}
        />
      </View>
      <Text size="secondary" tone={failed ? 'danger' : 'dim'}>
        {status}
      </Text>
    </View>
  );
}
