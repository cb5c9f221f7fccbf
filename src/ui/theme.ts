import { createContext, useContext } from 'react';

import { palettes, type Palette, type Scheme } from './tokens';

export interface Theme {
  scheme: Scheme;
  colors: Palette;
}

export const themes: Record<Scheme, Theme> = {
  dark: { scheme: 'dark', colors: palettes.dark },
  light: { scheme: 'light', colors: palettes.light },
};

export const ThemeContext = createContext(themes.dark);

export const useTheme = (): Theme => useContext(ThemeContext);
