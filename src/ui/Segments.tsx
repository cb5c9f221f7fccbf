import { View } from 'react-native';

import { Tappable } from './Tappable';
import { Text } from './Text';
import { useTheme } from './theme';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="tablist" aria-label={label} className="flex-row flex-wrap border-b border-border">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow items-center justify-center border-b-2 px-2"
            style={{ borderBottomColor: selected ? colors.accent : 'transparent' }}
          >
            <Text weight="medium" tone={selected ? 'accent' : 'dim'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
