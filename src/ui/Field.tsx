import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Caption, Text } from './Text';
import { useTheme } from './theme';
import { fonts, MAX_FONT_SCALE, tint } from './tokens';

interface InputProps extends TextInputProps {
  label: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

function Input({ label, icon, trailing, invalid, onFocus, onBlur, ...input }: InputProps) {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const border = focused ? colors.focus : colors.field;
  return (
    <View
      className="flex-row items-center border"
      style={{
        backgroundColor: tint(colors.field, 0.3),
        borderColor: invalid ? colors.danger : border,
        paddingLeft: icon ? 10 : 0,
      }}
    >
      {icon && <Icon icon={icon} size={14} tone="dim" />}
      <TextInput
        aria-label={label}
        // On iOS these two also turn off curly quotes and dashes.
        autoCorrect={false}
        spellCheck={false}
        autoCapitalize="none"
        autoComplete="off"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.comment}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="min-h-11 min-w-0 flex-1 px-2.5 py-2 web:outline-none"
        style={{ fontFamily: fonts.regular, fontSize: 13, color: colors.text }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {trailing}
    </View>
  );
}

export interface FieldProps extends Omit<InputProps, 'invalid'> {
  hint?: string;
  error?: string;
}

export function Field({ hint, error, className = '', ...input }: FieldProps) {
  const note = error ?? hint;
  return (
    <View className={`gap-1.5 ${className}`}>
      <Caption>{input.label}</Caption>
      <Input invalid={error !== undefined} {...input} />
      {note !== undefined && (
        <Text size="secondary" tone={error ? 'danger' : 'dim'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </View>
  );
}

interface SearchBarProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** An icon button at the right. */
  children?: ReactNode;
}

/** The strip above a list. */
export function SearchBar({ children, ...input }: SearchBarProps) {
  const clear = () => input.onChangeText('');
  return (
    <View className="flex-row items-center border-b border-border px-1 py-2">
      <View className="flex-1 px-2">
        <Input
          icon={Search}
          placeholder={input.label}
          returnKeyType="search"
          trailing={
            input.value !== '' && <IconButton icon={X} label="Clear search" onPress={clear} />
          }
          {...input}
        />
      </View>
      {children}
    </View>
  );
}
