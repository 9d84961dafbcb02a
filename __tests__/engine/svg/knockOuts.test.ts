import fc from 'fast-check';
import {
  createSvg,
  measureEngravedArea,
  measureLines,
  resolveSvg,
} from '../../support/artwork';

/** Puts the ink's corner, from which probes are measured, at the page's. */
const CORNER_MARK = '<rect width="1" height="1"/>';

const createCircle = ({ x, y, radius, isWhite }) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${
    isWhite ? '#fff' : '#000'
  }"/>`;

it('shows the topmost of a deep stack of circles', async () => {
  const position = fc.integer({ min: 30, max: 70 });
  const circle = fc.record({
    x: position,
    y: position,
    radius: fc.integer({ min: 1, max: 25 }),
    isWhite: fc.boolean(),
  });
  const probes = Array.from({ length: 400 }, (_, index) => ({
    x: 12.3 + 4 * (index % 20),
    y: 12.7 + 4 * Math.floor(index / 20),
  }));
  const measureDepth = ({ x, y, radius }, probe) =>
    radius - Math.hypot(probe.x - x, probe.y - y);

  await fc.assert(
    fc.asyncProperty(
      fc.array(circle, { minLength: 40, maxLength: 120 }),
      async circles => {
        const { isEngravedAt } = await resolveSvg(
          createSvg(CORNER_MARK + circles.map(createCircle).join('')),
        );

        const wrongProbes = probes.filter(probe => {
          const topmost = circles.findLast(
            entry => measureDepth(entry, probe) > -0.05,
          );
          const isOnEdge = topmost && measureDepth(topmost, probe) < 0.05;
          const isExpected = topmost !== undefined && !topmost.isWhite;
          return !isOnEdge && isEngravedAt(probe.x, probe.y) !== isExpected;
        });
        expect(wrongProbes).toEqual([]);
      },
    ),
    { seed: 9, numRuns: 12 },
  );
});

it('keeps every band of concentric circles', async () => {
  const circles = Array.from({ length: 40 }, (_, index) =>
    createCircle({ x: 50, y: 50, radius: 40 - index, isWhite: index % 2 }),
  );

  const { layers } = await resolveSvg(createSvg(circles.join('')));

  // The bands from 40 to 39, 38 to 37 and so on add up to π · (40 + 39 + … + 1).
  expect(measureEngravedArea(layers) / (820 * Math.PI)).toBeCloseTo(1, 2);
});

it('sizes the object by what a white shape leaves of it', async () => {
  const { object } = await resolveSvg(
    createSvg(
      '<rect width="80" height="50"/><rect x="30" width="50" height="50" fill="#fff"/>',
    ),
  );

  expect(object.w_mm).toBeCloseTo(30);
});

it('cuts no seam where a shape refills its own knock-out', async () => {
  const offset = fc.integer({ min: 0, max: 999 }).map(value => value / 100);
  const measureCut = async content => {
    const { layers } = await resolveSvg(createSvg(content), {
      '#ff0000': 'cut',
    });
    return measureLines(layers);
  };

  await fc.assert(
    fc.asyncProperty(offset, offset, async (x, y) => {
      const plate = '<path fill="red" d="M10 10l60 3 2 57-59 4z"/>';
      const createWedge = color =>
        `<path fill="${color}" d="M${20 + x} ${30 + y}L90 20v40z"/>`;

      expect(
        await measureCut(plate + createWedge('#fff') + createWedge('red')),
      ).toBeCloseTo(await measureCut(plate + createWedge('red')), 1);
    }),
    { seed: 3, numRuns: 30 },
  );
});
