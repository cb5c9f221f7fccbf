import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './tokens';

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    /** The tab bar becomes a rail at the left. */
    hasRail: width >= 600,
    /** There is room for two panes side by side. */
    isWide: width >= 840 && height >= 600,
    isShort: height < 500,
  };
}
