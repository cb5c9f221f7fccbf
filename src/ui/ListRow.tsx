import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useTheme } from './theme';
import { tint, type Tone } from './tokens';
import { useLayout } from './useLayout';

interface ListRowProps {
  title: string;
  titleLines?: number;
  detail?: string;
  icon?: LucideIcon;
  /** Colours the left edge. Say the same in words too, in a badge or the detail. */
  stripe?: Tone;
  badges?: ReactNode;
  /** Controls at the right, outside the row's own target. */
  trailing?: ReactNode;
  selected?: boolean;
  dimmed?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

const BODY = 'min-h-11 min-w-0 flex-1 flex-row items-center gap-2.5 px-2.5 py-2';

export function ListRow({ title, detail, icon, stripe, onPress, ...row }: ListRowProps) {
  const { colors } = useTheme();
  const { fontScale } = useLayout();
  const content = (
    <>
      {icon && <Icon icon={icon} tone="dim" />}
      <View className="min-w-0 flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text
            size="row"
            weight="medium"
            numberOfLines={row.titleLines ?? 1}
            className="max-w-full"
          >
            {title}
          </Text>
          {row.badges}
        </View>
        {detail !== undefined && (
          <Text size="secondary" tone="dim" numberOfLines={Math.round(2 * fontScale)}>
            {detail}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View
      className="flex-row items-center border-b border-l-[3px]"
      style={{
        borderBottomColor: tint(colors.border, 0.6),
        borderLeftColor: stripe ? colors[stripe] : 'transparent',
        backgroundColor: tint(colors.accent, row.selected ? 0.1 : 0),
        opacity: row.dimmed || row.disabled ? 0.6 : 1,
      }}
    >
      {onPress ? (
        <Tappable
          className={BODY}
          disabled={row.disabled}
          onPress={() => onPress()}
          onLongPress={row.onLongPress}
        >
          {content}
        </Tappable>
      ) : (
        <View className={BODY}>{content}</View>
      )}
      {row.trailing}
    </View>
  );
}
