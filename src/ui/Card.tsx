import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Caption } from './Text';

interface CardProps {
  title?: string;
  icon?: LucideIcon;
  /** Sits at the right of the title. */
  action?: ReactNode;
  /** For rows that reach the card's edges. */
  flush?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({ title, icon, action, flush, className = '', children }: CardProps) {
  return (
    <View className={`border border-border bg-card ${className}`}>
      {title !== undefined && (
        <View className="min-h-9 flex-row items-center gap-2 border-b border-border px-3">
          {icon && <Icon icon={icon} size={13} tone="dim" />}
          <Caption role="heading" className="flex-1">
            {title}
          </Caption>
          {action}
        </View>
      )}
      <View className={flush ? 'gap-0 p-0' : 'gap-2 px-3 py-2.5'}>{children}</View>
    </View>
  );
}
