import './global.css';

import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { DialogHost } from './DialogHost';
import { useOpenSheets } from './Sheet';
import { ThemeContext, themes, type Theme } from './theme';
import { Toasts } from './Toasts';
import type { Scheme } from './tokens';

const channels = (hex: string) =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ');

const classColors = ({ colors }: Theme) =>
  vars(Object.fromEntries(Object.entries(colors).map(([key, hex]) => [`--${key}`, channels(hex)])));

function paperTheme({ scheme, colors }: Theme) {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    roundness: 0,
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.quiet,
      onSurface: colors.text,
      outline: colors.border,
      error: colors.danger,
    },
  };
}

/** Feeds one palette to NativeWind, Paper and `useTheme`, and hosts sheets and toasts. */
export function UiProvider({ scheme, children }: { scheme: Scheme; children: ReactNode }) {
  const theme = themes[scheme];
  const [variables, paper] = useMemo(() => [classColors(theme), paperTheme(theme)], [theme]);
  const covered = useOpenSheets((sheets) => sheets.ids.length > 0);
  return (
    <ThemeContext value={theme}>
      <View style={variables} className="flex-1">
        <PaperProvider theme={paper}>
          <View className="flex-1 bg-page" aria-hidden={covered} collapsable={false}>
            {children}
          </View>
          <DialogHost />
        </PaperProvider>
        <Toasts />
      </View>
    </ThemeContext>
  );
}
