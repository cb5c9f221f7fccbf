import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './theme';
import { fonts, MAX_FONT_SCALE, toneText, typeScale, type Tone } from './tokens';

export interface TextProps extends NativeTextProps {
  size?: keyof typeof typeScale;
  weight?: keyof typeof fonts;
  tone?: Tone;
}

/** Size, weight and colour come from props; `className` is for layout. */
export function Text({ size = 'body', weight = 'regular', tone, style, ...rest }: TextProps) {
  const { colors } = useTheme();
  const look = {
    ...typeScale[size],
    fontFamily: fonts[weight],
    color: tone ? toneText(colors, tone) : colors.text,
    includeFontPadding: false,
  };
  return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[look, style]} {...rest} />;
}

/** Small dim capitals, above a field or a group. */
export function Caption({ style, ...rest }: TextProps) {
  const capitals = { letterSpacing: 1.5, textTransform: 'uppercase' as const };
  return <Text size="label" weight="bold" tone="dim" style={[capitals, style]} {...rest} />;
}
