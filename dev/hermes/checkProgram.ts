import '../../src/native/polyfills';
import type { DesignObject } from '../../schemas/designObject';
import { FONTS } from '../../src/catalog/fonts';
import { createArtworkResolver } from '../../src/engine/artwork/resolver';
import { createTestGrid } from '../../src/engine/calibration/testGrid';
import { createArtObject } from '../../src/engine/design/artObject';
import { createPathObject } from '../../src/engine/design/pathObject';
import { createSvgObject } from '../../src/engine/design/svgObject';
import { createTextObject } from '../../src/engine/design/textObject';
import { createCutContour } from '../../src/engine/drawing/cutContour';
import { createSubjectMask } from '../../src/engine/image/segmentation/subjectMask';
import { buildJob } from '../../src/engine/toolpath/buildJob';
import {
  BED_CENTER,
  createDrawingFile,
  createPhoto,
  createRequest,
  createRing,
} from '../benchmark/designs';
import type { CheckHost } from './checkHermes';
import { createInputLoaders } from './inputLoaders';

declare const checkHost: CheckHost;

const SVG = `<?xml version="1.0" encoding="UTF-16"?>
<svg xmlns="http://www.w3.org/2000/svg" width="60mm" height="40mm" viewBox="0 0 60 40">
  <style>.ink, g > circle { fill: #222 } .cut { fill: none; stroke: red; stroke-width: 0.05 }</style>
  <clipPath id="window"><rect width="30" height="40"/></clipPath>
  <g clip-path="url(#window)"><circle id="dot" cx="25" cy="12" r="9"/></g>
  <use href="#dot" x="20" class="ink"/>
  <path d="M5 25q10-6 20 0a5 5 0 0 0 10 0" fill="none" stroke="#000" stroke-dasharray="3 1"/>
  <text x="5" y="36" font-size="8">Zoë</text>
  <rect class="cut" x="1" y="1" width="58" height="38" rx="3"/>
</svg>`;

const files = new Map<string, Uint8Array>();
// The copy belongs to this realm, as every array does on the phone.
const loaders = createInputLoaders(
  async name =>
    files.get(name) ?? new Uint8Array(await checkHost.readInput(name)),
);
const resolver = createArtworkResolver(loaders);

async function importSvg(): Promise<DesignObject[]> {
  const codeUnits = Array.from(`\ufeff${SVG}`, text => text.charCodeAt(0));
  const sourceUri = 'media/drawing.svg';
  files.set(sourceUri, new Uint8Array(Uint16Array.from(codeUnits).buffer));
  const drawing = await resolver.loadSvg({ sourceUri, operationsByColor: {} });
  const object = createSvgObject(drawing, sourceUri);
  return object ? [{ ...object, x_mm: 20, y_mm: 20 }] : [];
}

async function createDrawing(): Promise<DesignObject[]> {
  const file = createDrawingFile(10);
  const pointsUri = 'media/drawing.json';
  files.set(pointsUri, new TextEncoder().encode(JSON.stringify(file)));
  const object = await createPathObject(file, pointsUri);
  return object ? [object] : [];
}

async function preparePhotos(): Promise<DesignObject[]> {
  const photo = createPhoto(256, 20, 'dots');
  await createSubjectMask(sidePx =>
    loaders.decodeImage(photo.payload.imageUri, sidePx),
  );
  const payload = { ...photo.payload, laserReady: true };
  return [photo, { ...photo, x_mm: 20, photoMode: 'shading', payload }];
}

const DESIGNS: Record<string, () => Promise<DesignObject[]>> = {
  'text in every font': () =>
    Promise.all(
      FONTS.map(({ id }) =>
        createTextObject(
          resolver,
          { text: 'Zoë & Al', fontId: id },
          BED_CENTER,
        ),
      ),
    ),
  'art in a ring': async () => [
    createArtObject('mascot', BED_CENTER, 30),
    createRing(60, 2, BED_CENTER),
  ],
  'a UTF-16 SVG': importSvg,
  'a drawing': createDrawing,
  photos: preparePhotos,
  'a test grid': async () =>
    (
      await createTestGrid(resolver, {
        size: 3,
        minPowerPct: 20,
        maxPowerPct: 80,
        minSpeedMmPerMin: 1000,
        maxSpeedMmPerMin: 3000,
      })
    ).objects,
};

async function buildDesigns(): Promise<void> {
  for (const [name, createObjects] of Object.entries(DESIGNS)) {
    const request = await createRequest(resolver, await createObjects());
    await createCutContour(request.artwork.layers, 3);
    const { byteCount } = await buildJob(request, {
      writeChunk: async () => {},
    });
    console.log(`Built ${name}: ${byteCount} bytes`);
  }
}

checkHost.awaitResult(buildDesigns());
