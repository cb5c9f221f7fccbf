import type { LucideIcon } from 'lucide-react-native';

import { useTheme } from './theme';
import { toneText, type Tone } from './tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

export function Icon({ icon: Drawing, size = 16, tone, filled }: IconProps) {
  const { colors } = useTheme();
  const color = tone ? toneText(colors, tone) : colors.text;
  return (
    <Drawing
      size={size}
      color={color}
      fill={filled ? color : 'none'}
      style={{ flexShrink: 0 }}
      aria-hidden
    />
  );
}
