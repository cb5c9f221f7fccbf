import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="opacity-60">
        <Icon icon={icon} size={22} tone="dim" />
      </View>
      <Text weight="medium" className="text-center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text size="secondary" tone="dim" className="max-w-80 text-center">
          {hint}
        </Text>
      )}
      {children && <View className="max-w-full pt-1">{children}</View>}
    </View>
  );
}
