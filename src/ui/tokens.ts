const dark = {
  page: '#0c0d0b',
  card: '#181917',
  bar: '#141513',
  quiet: '#232323',
  text: '#fafafa',
  dim: '#a4a4a4',
  border: '#292a28',
  field: '#303130',
  focus: '#737373',
  accent: '#f59145',
  danger: '#ff6467',
  warning: '#f3ca3e',
  success: '#22c55e',
  accentText: '#f59145',
  dangerText: '#ff6467',
  warningText: '#f3ca3e',
  successText: '#22c55e',
  keyword: '#c678dd',
  string: '#98c379',
  number: '#d19a66',
  comment: '#8b909a',
  function: '#61afef',
  type: '#e5c07b',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;

// Colours used as text are darkened until they reach 4.5:1, on their own tint too.
const light: Palette = {
  page: '#ffffff',
  card: '#ffffff',
  bar: '#fafafa',
  quiet: '#f5f5f5',
  text: '#111210',
  dim: '#525252',
  border: '#e5e5e5',
  field: '#e5e5e5',
  focus: '#a1a1a1',
  accent: '#f59145',
  danger: '#e7000b',
  warning: '#eab305',
  success: '#16a34a',
  accentText: '#935527',
  dangerText: '#b80009',
  warningText: '#806103',
  successText: '#0f7335',
  keyword: '#a626a4',
  string: '#367535',
  number: '#8a5e01',
  comment: '#696a70',
  function: '#2a5fd3',
  type: '#8c6001',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

/** What a colour means. Each has a fill colour and a text colour. */
export type Tone = 'accent' | 'danger' | 'warning' | 'success' | 'dim';

export const toneText = (colors: Palette, tone: Tone): string =>
  tone === 'dim' ? colors.dim : colors[`${tone}Text`];

/** A palette colour at an opacity from 0 to 1. */
export const tint = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const fonts = {
  regular: 'JetBrainsMono_400Regular',
  medium: 'JetBrainsMono_500Medium',
  bold: 'JetBrainsMono_700Bold',
};

/** The width of every character, as a share of the font size. */
export const CHARACTER_WIDTH = 0.6;

export const typeScale = {
  label: { fontSize: 10, lineHeight: 14 },
  secondary: { fontSize: 11, lineHeight: 15 },
  body: { fontSize: 12, lineHeight: 16 },
  row: { fontSize: 13, lineHeight: 17 },
  heading: { fontSize: 14, lineHeight: 20 },
  title: { fontSize: 17, lineHeight: 22 },
};

export const MAX_FONT_SCALE = 2;
export const TOUCH_TARGET = 44;
