import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createArtworkResolver } from '../../src/engine/artwork/resolver';
import {
  createSvgObject,
  updateSvgOperations,
} from '../../src/engine/design/svgObject';
import { unionRings } from '../../src/engine/geometry/clipper';
import {
  calculateLength,
  calculateSignedArea,
  containsPoint,
} from '../../src/engine/geometry/polygon';

const FONT_DIRECTORY = path.resolve(__dirname, '../../src/assets/fonts');

export const LIGHT_MATERIAL = { isDarkMaterial: false };

/** `files` maps media paths to their text or bytes. */
export function createTestResolver(files = {}) {
  return createArtworkResolver({
    readFontBytes: fileName => readFile(path.join(FONT_DIRECTORY, fileName)),
    readBytes: async filePath => Buffer.from(files[filePath]),
    decodeImage: jest.fn(),
  });
}

export function resolveObjects(resolver, ...objects) {
  return resolver.resolveArtwork({ objects }, LIGHT_MATERIAL);
}

/** A page of 100 by 100 mm, with one user unit a millimetre. */
export function createSvg(
  content,
  attributes = 'width="100mm" height="100mm" viewBox="0 0 100 100"',
) {
  return `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" ${attributes}>${content}</svg>`;
}

/** Imports `source` at its own size, with the front-left corner of its ink at the origin. */
export async function resolveSvg(source, operationsByColor = {}) {
  const sourceUri = 'media/test.svg';
  const resolver = createTestResolver({ [sourceUri]: source });
  const composed = await resolver.loadSvg({ sourceUri, operationsByColor: {} });
  const imported = createSvgObject(composed, sourceUri);
  const object = imported && {
    ...(await updateSvgOperations(
      resolver.loadSvg,
      imported,
      operationsByColor,
    )),
    x_mm: 0,
    y_mm: 0,
  };
  const { layers } = await resolveObjects(
    resolver,
    ...(object ? [object] : []),
  );
  return {
    ...composed.drawing,
    object,
    layers,
    noticeKinds: composed.drawing.notices.map(({ kind }) => kind),
    /** `x` and `y` are millimetres from the ink's top-left corner, with Y down as in the file. */
    isEngravedAt: (x, y) => isEngravedAt(layers, x, object.h_mm - y),
  };
}

export function isEngravedAt(layers, x, y) {
  return layers.some(
    layer => layer.kind === 'fill' && containsPoint(layer.rings, { x, y }),
  );
}

export function measureArea(rings) {
  return unionRings(rings).reduce(
    (sum, ring) => sum + calculateSignedArea(ring),
    0,
  );
}

export function measureEngravedArea(layers) {
  return measureArea(
    layers.flatMap(layer =>
      layer.kind === 'fill' ? unionRings(layer.rings) : [],
    ),
  );
}

export function listLines(layers, operation = 'cut') {
  return layers.flatMap(layer =>
    layer.operation === operation ? layer.polylines : [],
  );
}

export function measureLines(layers, operation = 'cut') {
  return listLines(layers, operation).reduce(
    (sum, line) => sum + calculateLength(line),
    0,
  );
}
