import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/theme';

/** Both are window widths divided by the font scale. */
const COMPACT_BREAKPOINT = 340;
const TEXT_ONLY_BREAKPOINT = 280;

interface LayoutMetrics {
  /** The owner's text size, limited to MAX_FONT_SCALE. */
  fontScale: number;
  /** True on a narrow screen or with large text, where side-by-side content must stack. */
  isCompact: boolean;
  /** True with very large text, which needs the space of decorative icons and illustrations. */
  isTextOnly: boolean;
}

export function useLayoutMetrics(): LayoutMetrics {
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE);
  const scaledWidth = dimensions.width / fontScale;
  return {
    fontScale,
    isCompact: scaledWidth < COMPACT_BREAKPOINT,
    isTextOnly: scaledWidth < TEXT_ONLY_BREAKPOINT,
  };
}
