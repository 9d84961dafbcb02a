import { useWindowLayout } from '../../hooks/useWindowLayout';

const SHORT_WINDOW_MAX_HEIGHT = 700;

/** True when an illustration would push the screen's content out of view. */
export function useIsShortWindow(): boolean {
  const { height, hasLargeText } = useWindowLayout();
  return hasLargeText || height <= SHORT_WINDOW_MAX_HEIGHT;
}
