import type { DesignObject, PathObject } from '../../schemas/designObject';
import {
  PATH_FILE_FORMAT_VERSION,
  type DrawingStroke,
  type PathFile,
} from '../../schemas/pathFile';
import { createPathObject } from '../engine/design/pathObject';
import { createCutContour } from '../engine/drawing/cutContour';
import { AppError } from '../errors/AppError';
import type { AppServices } from './AppServices';
import { getArtworkResolver } from './artworkResolver';
import { createMediaPath } from './mediaFiles';

export const DEFAULT_CUT_LINE_OFFSET_MM = 3;
export const CUT_LINE_OFFSET_RANGE_MM = { min: 0.5, max: 30 };

async function storePathObject(
  { files }: AppServices,
  file: PathFile,
): Promise<PathObject | null> {
  const pointsUri = createMediaPath('json');
  const object = await createPathObject(file, pointsUri);
  if (object) {
    await files.writeText(pointsUri, JSON.stringify(file));
  }
  return object;
}

/** `strokes` are in bed millimetres. Returns null when they leave no ink. */
export function createDrawingObject(
  services: AppServices,
  strokes: DrawingStroke[],
): Promise<PathObject | null> {
  return storePathObject(services, {
    formatVersion: PATH_FILE_FORMAT_VERSION,
    type: 'drawing',
    strokes,
  });
}

/** Returns a cut that runs round `objects` at a distance of `offsetMm`. */
export async function createCutLineObject(
  services: AppServices,
  objects: DesignObject[],
  offsetMm: number,
  signal?: AbortSignal,
): Promise<PathObject> {
  const { layers } = await getArtworkResolver(services).resolveDraftArtwork(
    { objects },
    { isDarkMaterial: false, signal },
  );
  const object = await storePathObject(services, {
    formatVersion: PATH_FILE_FORMAT_VERSION,
    type: 'contour',
    rings: await createCutContour(layers, offsetMm, { signal }),
  });
  if (!object) {
    throw new AppError('cutLineWithoutInk');
  }
  return object;
}
