import sharp from 'sharp';
import type { Design } from '../../../schemas/design';
import type { MaterialPreset } from '../../../schemas/material';
import { createFillOpacityScale } from '../../../src/components/piece/fillOpacity';
import type { ArtworkLayer } from '../../../src/engine/artwork/types';
import { getItemBounds } from '../../../src/engine/design/itemBounds';
import {
  expandBounds,
  getBoundsHeight,
  getBoundsWidth,
  mergeBounds,
} from '../../../src/engine/geometry/bounds';
import { toPathData } from '../../../src/engine/geometry/pathData';
import type { Bounds } from '../../../src/engine/geometry/types';
import { getBitmapPitchMm } from '../../../src/engine/image/bitmapRowReader';
import {
  createBurnPreview,
  paintMarks,
} from '../../../src/engine/image/markPreview';
import type { JobRequest } from '../../../src/engine/toolpath/jobTypes';
import type { AppServices } from '../../../src/services/AppServices';
import { loadMask } from '../../../src/services/subjectMasks';
import { getMaterialLook } from '../../../src/theme/materialLooks';
import { UsageError } from '../UsageError';

const PREVIEW_SIDE_PX = 1000;
const LINE_WIDTH_MM = 0.3;

export async function writeMask(
  services: AppServices,
  { objects }: Design,
  file: string,
): Promise<void> {
  const photo = objects.find(object => object.kind === 'image');
  if (!photo) {
    throw new UsageError('--mask-file needs an image as input.');
  }
  const { width, height, values } = await loadMask(services, photo.payload);
  await sharp(values, { raw: { width, height, channels: 1 } })
    .toColourspace('b-w')
    .png()
    .toFile(file);
}

/** Draws the resolved outlines and the real dots, in the material's colours. */
export async function writePreview(
  { imageCodec }: AppServices,
  { artwork, settings }: JobRequest,
  inkBounds: Bounds,
  { fitTarget }: Design,
  preset: MaterialPreset,
  file: string,
): Promise<void> {
  const { markColor, surfaceColors } = getMaterialLook(preset);
  const getFillOpacity = createFillOpacityScale(artwork.layers);

  async function drawLayer(layer: ArtworkLayer): Promise<string> {
    if (layer.kind === 'fill') {
      const opacity = getFillOpacity(layer);
      const pathData = toPathData(layer.rings);
      return `<path fill="${markColor}" opacity="${opacity}" d="${pathData}"/>`;
    }
    if (layer.kind === 'line') {
      const stroke = `stroke="${markColor}" stroke-width="${LINE_WIDTH_MM}"`;
      return `<path fill="none" ${stroke} d="${toPathData(layer.polylines)}"/>`;
    }
    const pitchMm = getBitmapPitchMm(layer, settings.lineIntervalMm);
    const preview = await createBurnPreview(layer, pitchMm, PREVIEW_SIDE_PX);
    if (!preview) {
      return '';
    }
    const image = paintMarks(preview.coverage, markColor);
    const { uri } = await imageCodec.createDisplayImage(image);
    const size = `width="${image.width}" height="${image.height}"`;
    return `<image ${size} transform="matrix(${preview.transform})" href="${uri}"/>`;
  }

  const itemBounds = fitTarget ? getItemBounds(fitTarget) : null;
  const view = expandBounds(
    mergeBounds([itemBounds, inkBounds]) ?? inkBounds,
    LINE_WIDTH_MM,
  );
  const widthMm = getBoundsWidth(view);
  const heightMm = getBoundsHeight(view);
  const scale = PREVIEW_SIDE_PX / Math.max(widthMm, heightMm);
  const [width, height] = [widthMm, heightMm].map(mm => Math.ceil(mm * scale));
  const elements = await Promise.all(artwork.layers.map(drawLayer));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${surfaceColors[0]}"/>
    <g transform="scale(${scale} ${-scale}) translate(${-view.minX} ${-view.maxY})">
      ${elements.join('')}
    </g>
  </svg>`;
  await sharp(Buffer.from(svg), { unlimited: true })
    .removeAlpha()
    .png()
    .toFile(file);
}
