import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { tint, type Tone } from './tokens';

export const toneIcons = {
  accent: Info,
  dim: Info,
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

interface NoticeProps {
  tone: Tone;
  title: string;
  detail?: string;
  /** A strip across the screen rather than a box. */
  banner?: boolean;
  /** A small button at the right. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Notice({ tone, title, detail, banner, action, children }: NoticeProps) {
  const color = useTheme().colors[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={`flex-row items-center gap-2 px-3 ${banner ? 'border-b' : 'border'}`}
      style={{ backgroundColor: tint(color, 0.08), borderColor: tint(color, 0.4) }}
    >
      <View className="min-w-0 flex-1 flex-row gap-2 py-2">
        <View className="pt-px">
          <Icon icon={toneIcons[tone]} size={14} tone={tone} />
        </View>
        <View className="min-w-0 flex-1 gap-1">
          <Text weight="medium" tone={tone} selectable>
            {title}
          </Text>
          {detail !== undefined && (
            <Text size="secondary" tone="dim" selectable>
              {detail}
            </Text>
          )}
          {children}
        </View>
      </View>
      {action}
    </View>
  );
}
