import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH = 760;
const NARROW_MAX_WIDTH = 360;
const LARGE_FONT_SCALE = 1.2;

/** Large text counts as a narrower screen. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  return {
    fontScale,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
    isWide: scaledWidth >= WIDE_MIN_WIDTH,
    isNarrow: scaledWidth < NARROW_MAX_WIDTH,
  };
}
