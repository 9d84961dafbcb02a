import fc from 'fast-check';
import {
  updateSvgOperations,
  createSvgObject,
} from '../../../src/engine/design/svgObject';
import { MAX_COLOR_COUNT } from '../../../src/engine/svg/limits';
import {
  createSvg,
  createTestResolver,
  listLines,
  measureEngravedArea,
  measureLines,
  resolveObjects,
  resolveSvg,
} from '../../support/artwork';

const createSquare = (position, side, attributes = '') =>
  `<rect x="${position}" y="${position}" width="${side}" height="${side}" ${attributes}/>`;
const HAIRLINE = 'fill="none" stroke="red" stroke-width="0.1"';

describe('the proposed operation', () => {
  it.each([
    ['a fill', 'fill="red"', { '#ff0000': 'engrave' }],
    [
      'a wide stroke',
      'fill="none" stroke="red" stroke-width="1"',
      { '#ff0000': 'engrave' },
    ],
    ['a hairline', HAIRLINE, { '#ff0000-hairline': 'cut' }],
    [
      'a hairline round another colour',
      'stroke="red" stroke-width="0.1"',
      { '#000000': 'engrave', '#ff0000-hairline': 'cut' },
    ],
    [
      'a hairline round its own colour',
      'stroke="black" stroke-width="0.1"',
      { '#000000': 'engrave' },
    ],
    ['nearly white', 'fill="#fefdfb"', { '#ffffff': 'ignore' }],
  ])('for %s', async (_, attributes, expectedOperations) => {
    const { object } = await resolveSvg(
      createSvg(createSquare(10, 50, attributes)),
    );

    expect(object.payload.operationsByColor).toEqual(expectedOperations);
  });

  it('for the one-pixel line of an icon is engrave', async () => {
    const { colors } = await resolveSvg(
      createSvg(
        createSquare(2, 20, 'fill="none" stroke="#000"'),
        'viewBox="0 0 24 24"',
      ),
    );

    expect(colors).toMatchObject([{ proposedOperation: 'engrave' }]);
  });
});

describe('fill rules', () => {
  const NESTED = 'M0 0h40v40H0zM10 10h20v20H10z';

  it('keep the hole of an even-odd path', async () => {
    expect(
      (
        await resolveSvg(createSvg(`<path fill-rule="evenodd" d="${NESTED}"/>`))
      ).isEngravedAt(20, 20),
    ).toBe(false);
  });

  it('fill the overlap of a non-zero path', async () => {
    expect(
      (await resolveSvg(createSvg(`<path d="${NESTED}"/>`))).isEngravedAt(
        20,
        20,
      ),
    ).toBe(true);
  });

  it('keep every hole of a path too large for one tile', async () => {
    const holes = Array.from(
      { length: 900 },
      (_, index) =>
        `M${1 + 3 * (index % 30)} ${1 + 3 * Math.floor(index / 30)}h2v2h-2z`,
    );

    const { layers } = await resolveSvg(
      createSvg(
        `<path fill-rule="evenodd" d="M0 0h91v91H0z${holes.join('')}"/>`,
      ),
      { '#000000': 'cut' },
    );

    expect(measureLines(layers)).toBeCloseTo(4 * 91 + 900 * 8, 0);
  });
});

describe('engraving', () => {
  const rectangle = fc.record({
    x: fc.nat(60),
    y: fc.nat(60),
    side: fc.integer({ min: 1, max: 40 }),
    isWhite: fc.boolean(),
    isReversed: fc.boolean(),
  });

  it('shows the topmost of any stack of black and white shapes, whatever their directions', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(rectangle, { minLength: 1, maxLength: 60, size: 'max' }),
        async rectangles => {
          const paths = rectangles.map(
            ({ x, y, side, isWhite, isReversed }) => {
              const edges = isReversed
                ? `v${side}h${side}v-${side}`
                : `h${side}v${side}h-${side}`;
              return `<path fill="${
                isWhite ? '#fff' : '#000'
              }" d="M${x} ${y}${edges}z"/>`;
            },
          );
          const { layers } = await resolveSvg(createSvg(paths.join('')));

          let expectedArea = 0;
          for (let cell = 0; cell < 100 * 100; cell++) {
            const [column, row] = [cell % 100, Math.floor(cell / 100)];
            const topmost = rectangles.findLast(
              ({ x, y, side }) =>
                column >= x && column < x + side && row >= y && row < y + side,
            );
            expectedArea += topmost && !topmost.isWhite ? 1 : 0;
          }
          expect(measureEngravedArea(layers)).toBeCloseTo(expectedArea, 0);
        },
      ),
      { seed: 18, numRuns: 40 },
    );
  });

  it('leaves out an ignored colour that lies on top', async () => {
    const source = createSvg(
      createSquare(0, 40) + createSquare(10, 20, 'fill="yellow"'),
    );

    expect(
      (await resolveSvg(source, { '#ffff00': 'ignore' })).isEngravedAt(20, 20),
    ).toBe(false);
  });

  it('is not knocked out by a faint white highlight', async () => {
    const source = createSvg(
      createSquare(0, 40) + createSquare(10, 20, 'fill="#fff" opacity=".2"'),
    );

    expect((await resolveSvg(source)).isEngravedAt(20, 20)).toBe(true);
  });

  it('burns white when the user chooses it', async () => {
    const { layers } = await resolveSvg(
      createSvg(createSquare(0, 40, 'fill="white"')),
      { '#ffffff': 'engrave' },
    );

    expect(measureEngravedArea(layers)).toBeCloseTo(1600);
  });

  it('leaves the gaps of a dashed stroke', async () => {
    const { layers } = await resolveSvg(
      createSvg(
        '<path d="M0 9h100" stroke="#000" stroke-width="2" stroke-dasharray="6 4"/>',
      ),
    );

    expect(measureEngravedArea(layers)).toBeCloseTo(120);
  });

  it('widens a hairline so that raster rows cannot miss it', async () => {
    const { object } = await resolveSvg(
      createSvg('<path d="M0 9h50" stroke="red" stroke-width=".01"/>'),
      { '#ff0000-hairline': 'engrave' },
    );

    expect(object.h_mm).toBeCloseTo(0.15);
  });
});

describe('the length of a cut', () => {
  it.each([0.01, 0.3, 1, 10])(
    'round a 50 mm square with a %d mm stroke is 200 mm',
    async width => {
      const source = createSvg(
        createSquare(
          20,
          50,
          `fill="none" stroke="red" stroke-width="${width}"`,
        ),
      );

      const { layers } = await resolveSvg(source, { '#ff0000': 'cut' });

      expect(measureLines(layers)).toBeCloseTo(200);
    },
  );

  it.each([
    [
      'a shape with a fill and a stroke',
      createSquare(20, 50, 'fill="red" stroke="red" stroke-width="4"'),
    ],
    ['stacked copies', createSquare(20, 50, HAIRLINE).repeat(3)],
    [
      'overlapping fills',
      '<path fill="red" d="M0 0h30v50H0z"/><path fill="red" d="M20 0v50h30V0z"/>',
    ],
    [
      'a plate under engraving',
      createSquare(0, 50, 'fill="red"') + createSquare(10, 20),
    ],
    [
      'a line along the edge of a white shape',
      createSquare(9, 50, HAIRLINE) + createSquare(9, 50, 'fill="#fff"'),
    ],
    [
      'a line along the edge of its clip',
      `<clipPath id="c"><path d="M9 9h50v50H9L5 30z"/></clipPath><g clip-path="url(#c)">${createSquare(
        9,
        50,
        HAIRLINE,
      )}</g>`,
    ],
    ['a line just over the edge of the page', createSquare(-0.2, 50, HAIRLINE)],
  ])('is that of one outline for %s', async (_, content) => {
    const { layers } = await resolveSvg(createSvg(content), {
      '#ff0000': 'cut',
    });

    expect(measureLines(layers)).toBeCloseTo(200);
  });

  it('leaves out a line hidden by a white shape', async () => {
    const { layers } = await resolveSvg(
      createSvg(
        `<path d="M0 20h60" ${HAIRLINE}/>${createSquare(
          10,
          20,
          'fill="#fff"',
        )}`,
      ),
    );

    expect(measureLines(layers)).toBeCloseTo(40, 1);
  });
});

it('keeps a closed hairline closed, so that it is ordered as a contour', async () => {
  const { layers } = await resolveSvg(
    createSvg(`<circle cx="50" cy="50" r="20" ${HAIRLINE}/>`),
  );

  expect(listLines(layers)).toMatchObject([{ isClosed: true }]);
});

it('keeps the size and position of what still burns when a colour is ignored', async () => {
  const sourceUri = 'media/patch.svg';
  const resolver = createTestResolver({
    [sourceUri]: createSvg(
      createSquare(0, 80, HAIRLINE) + createSquare(10, 20),
    ),
  });
  const imported = createSvgObject(
    await resolver.loadSvg({ sourceUri, operationsByColor: {} }),
    sourceUri,
  );
  const placed = {
    ...imported,
    w_mm: 40,
    h_mm: 120,
    rotation_deg: 30,
    flipX: true,
  };
  const listVertices = async object =>
    (await resolveObjects(resolver, object)).layers[0].rings[0];

  const updated = await updateSvgOperations(resolver.loadSvg, placed, {
    '#ff0000-hairline': 'ignore',
  });

  expect(updated.w_mm).toBeCloseTo(10);
  expect(await listVertices(updated)).toEqual(
    (await listVertices(placed)).map(value => expect.closeTo(value)),
  );
});

it('merges hundreds of colours into a short list', async () => {
  const squares = Array.from({ length: 300 }, (_, index) =>
    createSquare(
      index / 4,
      5,
      `fill="rgb(${(index * 37) % 200},${(index * 11) % 200},${index % 200})"`,
    ),
  );

  const { colors, noticeKinds } = await resolveSvg(createSvg(squares.join('')));

  expect(colors.length).toBeLessThanOrEqual(MAX_COLOR_COUNT);
  expect(noticeKinds).toEqual(['colorsMerged']);
});
