import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useTheme } from './theme';
import { tint } from './tokens';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  variant?: 'main' | 'danger' | 'outline' | 'borderless';
  small?: boolean;
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  /** When the label alone does not say what it acts on. */
  accessibilityLabel?: string;
  className?: string;
}

const tones = {
  main: 'accent',
  danger: 'danger',
  outline: undefined,
  borderless: undefined,
} as const;

/** Drawn 36 points high (28 when small), inside a target of 44. */
export function Button({ label, variant = 'outline', small, icon, busy, ...props }: ButtonProps) {
  const { colors } = useTheme();
  const tone = tones[variant];
  const restingFill = tone ? 0.15 : 0;
  const plainBorder = variant === 'outline' ? tint(colors.dim, 0.28) : 'transparent';
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={props.disabled || busy}
      onPress={() => props.onPress()}
      onLongPress={props.onLongPress}
      className={`min-h-11 min-w-11 max-w-full justify-center py-1 ${props.className ?? ''}`}
    >
      {({ pressed }) => (
        <View
          className="flex-row items-center justify-center gap-1.5 border py-1"
          style={{
            minHeight: small ? 28 : 36,
            paddingHorizontal: small ? 8 : 12,
            opacity: props.disabled ? 0.5 : 1,
            backgroundColor: tint(colors[tone ?? 'dim'], restingFill + (pressed ? 0.14 : 0)),
            borderColor: tone ? tint(colors[tone], 0.4) : plainBorder,
          }}
        >
          {busy ? <Spinner size={14} /> : icon && <Icon icon={icon} size={14} tone={tone} />}
          <Text weight="medium" tone={tone} className="shrink text-center">
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
