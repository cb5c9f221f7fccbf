import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { useTheme } from './theme';
import type { Tone } from './tokens';

interface RowProps {
  label: string;
  description?: string;
  tone?: Tone;
  disabled?: boolean;
}

function Row({ label, description, tone, children, ...press }: RowProps & TappableProps) {
  return (
    <Tappable
      className="min-h-12 flex-row items-center gap-3 px-3 py-2"
      style={{ opacity: press.disabled ? 0.5 : 1 }}
      {...press}
    >
      <View className="min-w-0 flex-1 gap-0.5">
        <Text size="row" weight="medium" tone={tone}>
          {label}
        </Text>
        {description !== undefined && (
          <Text size="secondary" tone="dim">
            {description}
          </Text>
        )}
      </View>
      <>{children}</>
    </Tappable>
  );
}

/** Shows the current choice, and opens a sheet or a screen. */
export function SettingRow({ value, ...row }: RowProps & { value?: string; onPress: () => void }) {
  return (
    <Row {...row} onPress={() => row.onPress()}>
      {value !== undefined && (
        <Text tone="dim" numberOfLines={2} className="max-w-[45%]">
          {value}
        </Text>
      )}
      <Icon icon={ChevronRight} tone="dim" />
    </Row>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const { colors } = useTheme();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 16 : 0, { duration: 110 }) }],
  }));
  const thumb = { width: 12, height: 12, backgroundColor: value ? colors.page : colors.dim };
  return (
    <Row
      role="switch"
      aria-label={row.label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...row}
    >
      <View
        className="h-5 w-9 justify-center border px-[3px]"
        style={{
          backgroundColor: value ? colors.accent : colors.quiet,
          borderColor: value ? colors.accent : colors.focus,
        }}
      >
        <Animated.View style={[thumb, slide]} />
      </View>
    </Row>
  );
}
