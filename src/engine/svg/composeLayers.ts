import type { VectorLayer } from '../artwork/types';
import { createTimeSlicer, type TaskOptions } from '../task';
import { createAreaClipper } from './areaClipper';
import type { Composition } from './composition';
import { listEngravedAreas } from './engravedAreas';
import { createLineLayers } from './followedLines';
import { packFillLayers } from './packFillLayers';
import { getColorKey } from './palette';
import type { OperationsByColor, SvgDrawing } from './types';

/** Fills in the proposal for each colour that `operationsByColor` does not name. */
export function completeOperations(
  { colors }: SvgDrawing,
  operationsByColor: OperationsByColor,
): OperationsByColor {
  return Object.fromEntries(
    colors.map(({ key, proposedOperation }) => [
      key,
      operationsByColor[key] ?? proposedOperation,
    ]),
  );
}

/** Returns what `drawing` burns, in drawing units. */
export async function composeLayers(
  drawing: SvgDrawing,
  operationsByColor: OperationsByColor,
  options?: TaskOptions,
): Promise<VectorLayer[]> {
  const { paints, bounds: extent, mmPerUnit } = drawing;
  if (!extent) {
    return [];
  }
  const slicer = createTimeSlicer(options);
  const operations = completeOperations(drawing, operationsByColor);
  const composition: Composition = {
    paints,
    extent,
    mmPerUnit,
    getOperation: paint => operations[getColorKey(paint)],
    clipper: createAreaClipper(slicer),
    slicer,
  };
  const areas = await listEngravedAreas(composition);
  return [
    ...(await packFillLayers(areas, extent, slicer)),
    ...(await createLineLayers(composition)),
  ];
}
