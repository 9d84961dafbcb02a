import { useWindowLayout } from '../../hooks/useWindowLayout';

const SHORT_WINDOW_MAX_HEIGHT = 700;

/** True when an illustration would push the screen's content out of view. */
export function useIsShortWindow(): boolean {
  return useWindowLayout().height <= SHORT_WINDOW_MAX_HEIGHT;
}
