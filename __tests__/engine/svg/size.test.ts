import { createSvg, resolveSvg } from '../../support/artwork';

const ILLUSTRATOR_COMMENT =
  '<!-- Generator: Adobe Illustrator 16.0.0, SVG Export Plug-In -->';
const inkscape = version =>
  `xmlns:inkscape="http://www.inkscape.org/namespaces/inkscape" inkscape:version="${version}"`;
const createSquare = side =>
  `<rect x="10" y="10" width="${side}" height="${side}"/>`;

describe('a 100 mm square', () => {
  it.each([
    [
      'Illustrator at 72 dpi',
      ILLUSTRATOR_COMMENT +
        createSvg(
          createSquare(283.465),
          'width="595px" height="842px" viewBox="0 0 595 842"',
        ),
    ],
    [
      'Inkscape 0.48 at 90 dpi',
      createSvg(
        createSquare(354.331),
        `width="210mm" height="297mm" ${inkscape('0.48.5 r10040')}`,
      ),
    ],
    [
      'Inkscape 0.91 in pixels',
      createSvg(
        createSquare(354.331),
        `width="744" height="1052" ${inkscape('0.91 r13725')}`,
      ),
    ],
    [
      'Inkscape 1.3 in pixels',
      createSvg(
        createSquare(377.953),
        `width="600" height="600" ${inkscape('1.3.2')}`,
      ),
    ],
    [
      'a millimetre viewBox',
      createSvg(
        createSquare(100),
        `width="210mm" height="297mm" viewBox="0 0 210 297" ${inkscape(
          '0.92.1',
        )}`,
      ),
    ],
    [
      'a viewBox in hundredths',
      createSvg(
        createSquare(10000),
        'width="21cm" height="29.7cm" viewBox="0,0,21000,29700"',
      ),
    ],
    [
      'a width alone',
      createSvg(createSquare(50), 'width="200mm" viewBox="0 0 100 80"'),
    ],
    [
      'a viewBox of another shape than the page',
      createSvg(
        createSquare(50),
        'width="400mm" height="200mm" viewBox="0 0 100 100"',
      ),
    ],
  ])('keeps its size from %s', async (_, source) => {
    const { object, hasPhysicalSize } = await resolveSvg(source);

    expect([object.w_mm, object.h_mm]).toEqual([
      expect.closeTo(100),
      expect.closeTo(100),
    ]);
    expect(hasPhysicalSize).toBe(true);
  });
});

describe.each(['25.4mm', '2.54cm', '1in', '72pt', '6pc', '1IN'])(
  '%s',
  length => {
    it('is an inch as the size of the page', async () => {
      const { object } = await resolveSvg(
        createSvg(
          '<rect width="1" height="1"/>',
          `width="${length}" height="${length}" viewBox="0 0 1 1"`,
        ),
      );

      expect(object.w_mm).toBeCloseTo(25.4);
    });

    it('is an inch as the size of a shape', async () => {
      const { object } = await resolveSvg(
        createSvg(createSquare(length), 'width="100mm" height="100mm"'),
      );

      expect(object.w_mm).toBeCloseTo(25.4);
    });
  },
);

it.each([
  ['percentages', 'width="100%" height="100%" viewBox="0 0 400 400"'],
  ['only a viewBox', 'viewBox="0 0 400 400"'],
  ['pixels from an unknown editor', 'width="400" height="400"'],
  ['no size at all', ''],
])(
  'keeps the proportions, and claims no physical size, of a file with %s',
  async (_, attributes) => {
    const { object, hasPhysicalSize } = await resolveSvg(
      createSvg('<rect width="384" height="192"/>', attributes),
    );

    expect([object.w_mm, object.h_mm]).toEqual([
      expect.closeTo(101.6),
      expect.closeTo(50.8),
    ]);
    expect(hasPhysicalSize).toBe(false);
  },
);

it('includes a wide stroke in the size', async () => {
  const { object } = await resolveSvg(
    createSvg(
      '<rect x="5" y="5" width="90" height="90" fill="none" stroke="#000" stroke-width="10"/>',
    ),
  );

  expect(object.w_mm).toBeCloseTo(100);
});

it('leaves a white background out of the size', async () => {
  const { object } = await resolveSvg(
    createSvg(
      `<rect width="100" height="100" fill="#fff"/>${createSquare(30)}`,
    ),
  );

  expect(object.w_mm).toBeCloseTo(30);
});

it('flattens a tiny icon finely enough to enlarge it', async () => {
  const { layers } = await resolveSvg(
    createSvg('<circle cx="4" cy="4" r="3"/>', 'viewBox="0 0 8 8"'),
  );

  expect(layers[0].rings[0].length / 2).toBeGreaterThan(150);
});
