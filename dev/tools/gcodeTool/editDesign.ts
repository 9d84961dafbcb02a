import {
  DEFAULT_MARGIN_MM,
  type Design,
  type FitTarget,
} from '../../../schemas/design';
import type { DesignObject } from '../../../schemas/designObject';
import { fitDesign } from '../../../src/engine/design/fitDesign';
import { getItemBounds } from '../../../src/engine/design/itemBounds';
import { updateSvgOperations } from '../../../src/engine/design/svgObject';
import {
  scaleObjects,
  translateDesign,
} from '../../../src/engine/design/transformObjects';
import {
  getBoundsHeight,
  getBoundsWidth,
} from '../../../src/engine/geometry/bounds';
import { isInsideBed } from '../../../src/engine/toolpath/checkJob';
import type { Machine } from '../../../src/engine/toolpath/jobTypes';
import { AppError } from '../../../src/errors/AppError';
import type { AppServices } from '../../../src/services/AppServices';
import { getArtworkResolver } from '../../../src/services/artworkResolver';
import { storeSubjectMask } from '../../../src/services/subjectMasks';
import { UsageError } from '../UsageError';
import type { ToolInput } from './loadInput';
import type { ToolOptions } from './options';

const DEFAULT_POSITION_MM = [20, 20];

/** Applies the options that stand for an object's panel in the editor. */
export async function editObject(
  services: AppServices,
  object: DesignObject,
  { operation, photoMode, laserReady, removeBackground }: ToolOptions,
): Promise<DesignObject> {
  if (object.kind === 'image') {
    const { payload } = object;
    return {
      ...object,
      photoMode: photoMode ?? object.photoMode,
      bgRemoved: removeBackground ?? object.bgRemoved,
      payload: {
        ...payload,
        laserReady: laserReady ?? payload.laserReady,
        maskUri: removeBackground
          ? await storeSubjectMask(services, payload.imageUri)
          : payload.maskUri,
      },
    };
  }
  if (operation && object.kind === 'svg') {
    // White stays a knock-out, unless the file has no other colour.
    const entries = Object.entries(object.payload.operationsByColor);
    const burnt = entries.filter(([, proposed]) => proposed !== 'ignore');
    const changes = Object.fromEntries(
      (burnt.length > 0 ? burnt : entries).map(([key]) => [key, operation]),
    );
    const { loadSvg } = getArtworkResolver(services);
    return updateSvgOperations(loadSvg, object, changes);
  }
  return operation ? { ...object, operation } : object;
}

function createFitTarget([w_mm, h_mm]: number[], machine: Machine): FitTarget {
  const target: FitTarget = {
    shape: h_mm === undefined ? 'circle' : 'rectangle',
    w_mm,
    h_mm: h_mm ?? w_mm,
    margin_mm: DEFAULT_MARGIN_MM,
    x_mm: 0,
    y_mm: 0,
  };
  if (!isInsideBed(getItemBounds(target), machine)) {
    throw new AppError('designExceedsBed');
  }
  return target;
}

/** Applies the size and position options. A saved design and a grid otherwise stay where they are. */
export async function placeDesign(
  services: AppServices,
  design: Design,
  { savedDesign, isSizeUnknown }: ToolInput,
  { fitSizeMm, widthMm, positionMm }: ToolOptions,
  machine: Machine,
): Promise<Design> {
  async function resolveInk(current: Design) {
    const { layers, bounds } = await getArtworkResolver(
      services,
    ).resolveArtwork(current, { isDarkMaterial: false });
    if (!bounds) {
      throw new AppError('emptyDesign');
    }
    return { layers, bounds };
  }

  const ink = await resolveInk(design);
  if (fitSizeMm) {
    return fitDesign(design, createFitTarget(fitSizeMm, machine), ink);
  }

  const { minX, minY } = ink.bounds;
  const inkWidthMm = getBoundsWidth(ink.bounds);
  const hasOwnPosition = savedDesign || design.fitTarget;
  const [x, y] =
    positionMm ?? (hasOwnPosition ? [minX, minY] : DEFAULT_POSITION_MM);
  if (widthMm && inkWidthMm === 0) {
    throw new UsageError('--width-mm cannot scale a vertical line.');
  }
  const fittingScale = Math.min(
    1,
    (machine.bedWidthMm - x - DEFAULT_MARGIN_MM) / inkWidthMm,
    (machine.bedHeightMm - y - DEFAULT_MARGIN_MM) / getBoundsHeight(ink.bounds),
  );
  const ownScale = isSizeUnknown && fittingScale > 0 ? fittingScale : 1;
  const scale = widthMm ? widthMm / inkWidthMm : ownScale;
  const objects = scaleObjects(design.objects, scale, { x: minX, y: minY });
  return translateDesign({ ...design, objects }, { x: x - minX, y: y - minY });
}
