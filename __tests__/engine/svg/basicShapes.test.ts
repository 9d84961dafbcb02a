import fc from 'fast-check';
import {
  createSvg,
  measureEngravedArea,
  resolveSvg,
} from '../../support/artwork';

const RUNS = { seed: 23, numRuns: 60 };
/** Decimal fractions, whose sums are not exact in binary. */
const createLength = (min, max) =>
  fc.integer({ min: 100 * min, max: 100 * max }).map(value => value / 100);
const position = createLength(30, 60);
const radius = createLength(2, 15);

async function measureShape(element) {
  return measureEngravedArea((await resolveSvg(createSvg(element))).layers);
}

it('fills an ellipse of any position and size', async () => {
  await fc.assert(
    fc.asyncProperty(
      position,
      position,
      radius,
      radius,
      async (x, y, radiusX, radiusY) => {
        const area = await measureShape(
          `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}"/>`,
        );

        expect(area / (Math.PI * radiusX * radiusY)).toBeCloseTo(1, 2);
      },
    ),
    RUNS,
  );
});

it('fills a rectangle whose corners meet', async () => {
  await fc.assert(
    fc.asyncProperty(position, radius, async (x, cornerRadius) => {
      const width = 2 * cornerRadius;

      const area = await measureShape(
        `<rect x="${x}" width="${width}" height="${
          width + 10
        }" rx="${cornerRadius}"/>`,
      );

      expect(area / (Math.PI * cornerRadius ** 2 + 10 * width)).toBeCloseTo(
        1,
        2,
      );
    }),
    RUNS,
  );
});

it('fills a path whose first edge is only rounding error', async () => {
  expect(
    await measureShape('<path d="M.3 10l1e-14 0L50.3 10v40z"/>'),
  ).toBeCloseTo(1000);
});

it('fills every subpath of a path that is parsed in chunks', async () => {
  const row = `${'m1 0h.5v.5h-.5z'.repeat(60)}m-60 1`;

  expect(await measureShape(`<path d="M9 9${row.repeat(60)}"/>`)).toBeCloseTo(
    60 * 60 * 0.25,
  );
});
