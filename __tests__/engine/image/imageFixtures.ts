import { createBitmapRowReader } from '../../../src/engine/image/bitmapRowReader';
import { createImageObject } from '../../../src/engine/image/imageObject';
import { resolveImageLayer } from '../../../src/engine/image/resolveImageLayer';

const IMAGE_PATH = 'media/image.png';
export const MASK_PATH = 'media/mask.png';

export function createObject(
  image,
  { widthMm = 10, payload = {}, ...fields } = {},
) {
  const stored = {
    imageUri: IMAGE_PATH,
    width: image.width,
    height: image.height,
  };
  const object = createImageObject('photo', stored, widthMm);
  return { ...object, ...fields, payload: { ...object.payload, ...payload } };
}

export function createLoaders(image, mask?) {
  return {
    decodeImage: jest.fn(async path => (path === MASK_PATH ? mask : image)),
  };
}

/** Returns the layer of `image`, 10 mm wide at the origin unless `fields` differ. */
export function createLayer(
  image,
  { isDarkMaterial = false, mask = undefined, ...fields } = {},
) {
  return resolveImageLayer(
    createObject(image, fields),
    createLoaders(image, mask),
    { isDarkMaterial },
  );
}

/** Returns every cell with its centre in mm, and its level as a fraction of full power. */
export function readCells(layer, pitchMm = 0.1) {
  const { grid, maxLevel, readNextRow } = createBitmapRowReader(layer, pitchMm);
  const levels = new Uint8Array(grid.columnCount);
  const cells = [];
  for (let row = 0; row < grid.rowCount; row++) {
    readNextRow(levels);
    levels.forEach((level, column) =>
      cells.push({
        x: (grid.firstColumn + column + 0.5) * pitchMm,
        y: (grid.firstRow + row + 0.5) * pitchMm,
        power: level / maxLevel,
      }),
    );
  }
  return cells;
}

export function averagePower(cells, isIncluded = _cell => true) {
  const included = cells.filter(isIncluded);
  return included.reduce((sum, { power }) => sum + power, 0) / included.length;
}

export function measureRange(values) {
  const sorted = Float64Array.from(values).sort();
  return sorted[sorted.length - 1] - sorted[0];
}
