import type { Config } from 'tailwindcss';

import { palettes } from './src/ui/tokens';

export default {
  content: ['./src/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      ...Object.fromEntries(
        Object.keys(palettes.dark).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
  },
} satisfies Config;
