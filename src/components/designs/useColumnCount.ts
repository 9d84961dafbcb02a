import { useWindowDimensions } from 'react-native';

const PREFERRED_CARD_WIDTH = 190;

/** Cards widen with the text size, so that a name and its sync state stay readable. */
export function useColumnCount(maxGridWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const cardWidth = PREFERRED_CARD_WIDTH * fontScale;
  return Math.max(1, Math.round(Math.min(width, maxGridWidth) / cardWidth));
}
