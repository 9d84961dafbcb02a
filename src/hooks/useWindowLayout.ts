import { useWindowDimensions } from 'react-native';
import { TABLET_MIN_WIDTH } from '../theme';

const SMALL_PHONE_MAX_WIDTH = 359;
const MAX_REGULAR_FONT_SCALE = 1.3;

/** Follows the window rather than the device, so that split view and rotation get the right layout. */
export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    isTablet: width >= TABLET_MIN_WIDTH,
    /** True when a row of controls needs to stack: a small phone, or large text. */
    isNarrow: width / fontScale <= SMALL_PHONE_MAX_WIDTH,
    hasLargeText: fontScale > MAX_REGULAR_FONT_SCALE,
  };
}
