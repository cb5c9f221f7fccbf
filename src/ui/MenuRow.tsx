import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useTheme } from './theme';
import { tint } from './tokens';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: LucideIcon;
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function MenuRow({ label, description, icon, selected, disabled, ...item }: MenuItem) {
  const { colors } = useTheme();
  const selectedTone = selected ? 'accent' : undefined;
  const tone = item.destructive ? 'danger' : selectedTone;
  return (
    <Tappable
      role="menuitem"
      aria-selected={selected}
      disabled={disabled}
      onPress={() => item.onPress()}
      className="min-h-12 flex-row items-center gap-3 border-l-2 border-t py-2 pl-3.5 pr-4"
      style={{
        borderTopColor: tint(colors.border, 0.6),
        borderLeftColor: selected ? colors.accent : 'transparent',
        backgroundColor: tint(colors.accent, selected ? 0.1 : 0),
        opacity: disabled ? 0.5 : 1,
      }}
    >
      {icon && <Icon icon={icon} tone={tone ?? 'dim'} />}
      <View className="min-w-0 flex-1 gap-0.5">
        <Text size="row" weight="medium" tone={tone} numberOfLines={2}>
          {label}
        </Text>
        {description !== undefined && (
          <Text size="secondary" tone="dim" numberOfLines={3}>
            {description}
          </Text>
        )}
      </View>
    </Tappable>
  );
}
