import { calculateBoxBounds } from '../../engine/canvas/box';
import {
  CUT_LINE_OFFSET_RANGE_MM,
  DEFAULT_CUT_LINE_OFFSET_MM,
} from '../../services/pathObjects';
import type { RootState } from '../types';
import { selectFocusBounds, selectSceneSelection } from './sceneSelectors';

const MIN_EDGE_DISTANCE_MM = 0.5;

/** Returns the default offset, reduced where the cut line would leave the item or the bed. */
export function selectProposedCutLineOffsetMm(state: RootState): number {
  const selection = selectSceneSelection(state);
  if (!selection) {
    return DEFAULT_CUT_LINE_OFFSET_MM;
  }
  const inner = calculateBoxBounds([selection.frame]);
  const outer = selectFocusBounds(state);
  const clearanceMm = Math.min(
    inner.minX - outer.minX,
    inner.minY - outer.minY,
    outer.maxX - inner.maxX,
    outer.maxY - inner.maxY,
  );
  const maxOffsetMm =
    Math.round(10 * (clearanceMm - MIN_EDGE_DISTANCE_MM)) / 10;
  return maxOffsetMm < CUT_LINE_OFFSET_RANGE_MM.min
    ? DEFAULT_CUT_LINE_OFFSET_MM
    : Math.min(DEFAULT_CUT_LINE_OFFSET_MM, maxOffsetMm);
}
