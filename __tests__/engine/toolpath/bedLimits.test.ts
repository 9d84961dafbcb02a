import fc from 'fast-check';
import { createNodeFileStore } from '../../../dev/standIns/nodeFileStore';
import { SHAPE_TYPES } from '../../../schemas/designObject';
import { OPERATIONS } from '../../../schemas/material';
import { createArtworkResolver } from '../../../src/engine/artwork/resolver';
import { createArtObject } from '../../../src/engine/design/artObject';
import { createShapeObject } from '../../../src/engine/design/shapeObject';
import { createTextObject } from '../../../src/engine/design/textObject';
import { translateObjects } from '../../../src/engine/design/transformObjects';
import { containsBounds } from '../../../src/engine/geometry/bounds';
import { measureBounds } from '../../support/gcodeInterpreter';
import {
  createJobRequest,
  generateJob,
  TEST_SETTINGS,
} from '../../support/jobs';

const BED_SIZE_MM = 60;
const BED = { minX: 0, minY: 0, maxX: BED_SIZE_MM, maxY: BED_SIZE_MM };
const resolver = createArtworkResolver({
  ...createNodeFileStore(),
  decodeImage: jest.fn(),
});

const positionArbitrary = fc
  .noBias(fc.integer({ min: 500, max: 5500 }))
  .map(value => value / 100);
const objectArbitrary = fc.record({
  type: fc.constantFrom(...SHAPE_TYPES, 'toneRamp', 'text', 'art'),
  center: fc.record({ x: positionArbitrary, y: positionArbitrary }),
  sizeMm: fc.integer({ min: 3, max: 35 }),
  rotation_deg: fc.integer({ min: -180, max: 180 }),
  flipX: fc.boolean(),
  operation: fc.constantFrom(...OPERATIONS),
  photoMode: fc.constantFrom('dots', 'shading'),
});
const setupArbitrary = fc.record({
  speed_mmmin: fc.constantFrom(300, 3000, 6000),
  lineIntervalMm: fc.constantFrom(0.1, 0.127, 0.5),
  scanOffsetMm: fc.constantFrom(0, -2, 0.25),
  isOneWayScan: fc.boolean(),
});

async function createObject({ type, center, sizeMm, ...fields }) {
  if (type === 'text') {
    const payload = { text: 'Fj', size_mm: sizeMm / 2 };
    return {
      ...(await createTextObject(resolver, payload, center)),
      ...fields,
    };
  }
  const object =
    type === 'art'
      ? createArtObject('mascot', center, sizeMm)
      : createShapeObject({ type }, center, sizeMm);
  return { ...object, ...fields };
}

function resolveObjects(objects) {
  return resolver.resolveArtwork({ objects }, { isDarkMaterial: false });
}

function createRequest(
  { layers },
  { speed_mmmin, lineIntervalMm, ...scanning },
) {
  return createJobRequest(layers, {
    settings: {
      engrave: { ...TEST_SETTINGS.engrave, speed_mmmin },
      lineIntervalMm,
    },
    machine: { bedWidthMm: BED_SIZE_MM, bedHeightMm: BED_SIZE_MM, ...scanning },
  });
}

describe('a random rotated design', () => {
  it('is refused when its ink leaves the bed, and otherwise moves only inside it', async () => {
    const outcomes = new Set();

    await fc.assert(
      fc.asyncProperty(
        fc.array(objectArbitrary, { minLength: 1, maxLength: 3 }),
        setupArbitrary,
        async (fields, setup) => {
          const artwork = await resolveObjects(
            await Promise.all(fields.map(createObject)),
          );

          const outcome = await generateJob(createRequest(artwork, setup)).then(
            ({ moves }) =>
              containsBounds(BED, measureBounds(moves)) ? 'inside' : 'outside',
            error => error.code,
          );

          expect(outcome).toBe(
            containsBounds(BED, artwork.bounds) ? 'inside' : 'designExceedsBed',
          );
          outcomes.add(outcome);
        },
      ),
      { seed: 6, numRuns: 80 },
    );

    expect(outcomes.size).toBe(2);
  });

  it('moves only inside the bed when its ink touches a corner', async () => {
    await fc.assert(
      fc.asyncProperty(
        objectArbitrary,
        setupArbitrary,
        fc.boolean(),
        async (fields, setup, isAtOrigin) => {
          const objects = [await createObject(fields)];
          const { minX, minY, maxX, maxY } = (await resolveObjects(objects))
            .bounds;
          const offset = isAtOrigin
            ? { x: -minX, y: -minY }
            : { x: BED_SIZE_MM - maxX, y: BED_SIZE_MM - maxY };
          const artwork = await resolveObjects(
            translateObjects(objects, offset),
          );

          const { moves } = await generateJob(createRequest(artwork, setup));

          expect(containsBounds(BED, measureBounds(moves))).toBe(true);
        },
      ),
      { seed: 7, numRuns: 80 },
    );
  });
});
