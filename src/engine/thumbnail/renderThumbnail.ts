import { colord } from 'colord';
import type { FitTarget } from '../../../schemas/design';
import type { MaterialLook } from '../../theme/materialLooks';
import { transformLayers } from '../artwork/layers';
import type { Artwork } from '../artwork/types';
import { getItemBounds } from '../design/itemBounds';
import { layOutPiece, type ItemShape } from '../design/pieceLayout';
import { getBoundsCenter, getBoundsRing } from '../geometry/bounds';
import { createEllipseRing } from '../geometry/curves';
import {
  createScale,
  createTranslation,
  multiplyMatrices,
  transformRings,
} from '../geometry/matrix';
import { forEachRow } from '../image/forEachRow';
import type { RgbaImage } from '../image/types';
import { createTimeSlicer, type TimeSlicer } from '../task';
import {
  createCoverage,
  paintBitmap,
  paintLines,
  paintRings,
  type Coverage,
} from './coverage';

export const THUMBNAIL_SIZE_PX = 384;
const MARGIN_PX = 2;

function parseColor(color: string): number[] {
  const { r, g, b } = colord(color).toRgb();
  return [r, g, b];
}

function createItemRing(item: ItemShape) {
  const bounds = getItemBounds(item);
  const { x, y } = getBoundsCenter(bounds);
  return item.shape === 'circle'
    ? createEllipseRing(x, y, item.w_mm / 2, item.h_mm / 2)
    : getBoundsRing(bounds);
}

/** Returns the surface's RGB color for each value of `x + y`. */
function createGradient(look: MaterialLook, size: number): Uint8Array {
  const [start, end] = look.surfaceColors.map(parseColor);
  return new Uint8Array(2 * size * 3).map((_, index) => {
    const channel = index % 3;
    const fraction = (index - channel) / (2 * size * 3);
    return start[channel] + (end[channel] - start[channel]) * fraction;
  });
}

async function composeImage(
  { size, values: surfaceValues }: Coverage,
  { values: markValues }: Coverage,
  look: MaterialLook,
  slicer: TimeSlicer,
): Promise<RgbaImage> {
  const gradient = createGradient(look, size);
  const markColor = parseColor(look.markColor);
  const pixels = new Uint8Array(size * size * 4);

  function composeRow(y: number) {
    for (let x = 0; x < size; x++) {
      const source = (size - 1 - y) * size + x;
      const target = (y * size + x) * 4;
      const mark = markValues[source] < 1 ? markValues[source] : 1;
      const opacity = surfaceValues[source] + mark;
      for (let channel = 0; channel < 3; channel++) {
        const base = gradient[(x + y) * 3 + channel];
        pixels[target + channel] = base + (markColor[channel] - base) * mark;
      }
      pixels[target + 3] = opacity < 1 ? 255 * opacity : 255;
    }
  }

  await forEachRow(size, composeRow, slicer);
  return { width: size, height: size, pixels };
}

/** Draws the piece on its material, centred in a transparent square. */
export async function renderThumbnail(
  artwork: Artwork,
  fitTarget: FitTarget | undefined,
  look: MaterialLook,
): Promise<RgbaImage> {
  const slicer = createTimeSlicer();
  const { item, bounds, sizeMm } = layOutPiece(fitTarget, artwork.bounds);
  const center = getBoundsCenter(bounds);
  const bedToPixels = multiplyMatrices(
    createTranslation(THUMBNAIL_SIZE_PX / 2, THUMBNAIL_SIZE_PX / 2),
    createScale((THUMBNAIL_SIZE_PX - 2 * MARGIN_PX) / sizeMm),
    createTranslation(-center.x, -center.y),
  );

  const surface = createCoverage(THUMBNAIL_SIZE_PX);
  const outline = transformRings([createItemRing(item)], bedToPixels);
  await paintRings(surface, outline, slicer);

  const marks = createCoverage(THUMBNAIL_SIZE_PX);
  for (const layer of transformLayers(artwork.layers, bedToPixels)) {
    if (layer.kind === 'fill') {
      await paintRings(marks, layer.rings, slicer);
    } else if (layer.kind === 'line') {
      await paintLines(marks, layer, slicer);
    } else {
      await paintBitmap(marks, layer, slicer);
    }
  }
  return composeImage(surface, marks, look, slicer);
}
