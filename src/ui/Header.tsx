import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, onBack, actions }: HeaderProps) {
  return (
    <View className="min-h-[50px] flex-row items-center border-b border-border bg-page px-1">
      {onBack && <IconButton icon={ArrowLeft} size={20} label="Back" onPress={onBack} />}
      <View className="min-w-0 flex-1 px-2">
        <Text role="heading" size="title" weight="bold" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="secondary" tone="dim" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
