import fc from 'fast-check';
import {
  createSvg,
  measureEngravedArea,
  measureLines,
  resolveSvg,
} from '../../support/artwork';

/** Puts the ink's corner, from which probes are measured, at the page's. */
const CORNER_MARK = '<rect width="1" height="1"/>';

const PROBES = Array.from({ length: 400 }, (_, index) => ({
  x: 12.3 + 4 * (index % 20),
  y: 12.7 + 4 * Math.floor(index / 20),
}));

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
  const measureDepth = ({ x, y, radius }, probe) =>
    radius - Math.hypot(probe.x - x, probe.y - y);

  await fc.assert(
    fc.asyncProperty(
      fc.array(circle, { minLength: 40, maxLength: 120 }),
      async circles => {
        const { isEngravedAt } = await resolveSvg(
          createSvg(CORNER_MARK + circles.map(createCircle).join('')),
        );

        const wrongProbes = PROBES.filter(probe => {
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

it('shows the topmost of hundreds of outlined white circles', async () => {
  const position = fc.integer({ min: 150, max: 850 }).map(value => value / 10);
  const circles = fc.sample(fc.record({ x: position, y: position }), {
    seed: 4,
    numRuns: 300,
    unbiased: true,
  });
  const content = circles.map(
    ({ x, y }) => `<circle cx="${x}" cy="${y}" r="6"/>`,
  );
  const measureDistance = ({ x, y }, probe) =>
    Math.hypot(probe.x - x, probe.y - y);

  const { isEngravedAt } = await resolveSvg(
    createSvg(
      `${CORNER_MARK}<g fill="#fff" stroke="#000" stroke-width="2">${content.join(
        '',
      )}</g>`,
    ),
  );

  const wrongProbes = PROBES.filter(probe => {
    const topmost = circles.findLast(
      circle => measureDistance(circle, probe) < 7.05,
    );
    const offset = topmost ? Math.abs(measureDistance(topmost, probe) - 6) : 9;
    const isOnEdge = Math.abs(offset - 1) < 0.05;
    return !isOnEdge && isEngravedAt(probe.x, probe.y) !== offset < 1;
  });
  expect(wrongProbes).toEqual([]);
});

it('keeps the two rings of a border round a white shape whole', async () => {
  const { layers } = await resolveSvg(
    createSvg(
      '<circle cx="50" cy="50" r="40" fill="none" stroke="#000" stroke-width="2"/><rect x="25" y="25" width="50" height="50" fill="#fff"/>',
    ),
  );

  expect(layers.flatMap(layer => layer.rings)).toHaveLength(2);
});
