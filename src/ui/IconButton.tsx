import type { LucideIcon } from 'lucide-react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import type { Tone } from './tokens';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  size?: number;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ label, onPress, disabled, size = 18, ...icon }: IconButtonProps) {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      className="h-11 w-11 items-center justify-center"
      style={{ opacity: disabled ? 0.4 : 1 }}
    >
      <Icon size={size} tone="dim" {...icon} />
    </Tappable>
  );
}
