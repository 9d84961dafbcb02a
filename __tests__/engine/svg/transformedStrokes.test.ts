import fc from 'fast-check';
import {
  createSvg,
  measureEngravedArea,
  resolveSvg,
} from '../../support/artwork';

/** Its dashes run from 0 to 1, 4 to 7 and 10 to 12, which covers 6 by 2 units. */
const DASHED_LINE =
  '<path d="M0 0h12" stroke="#000" stroke-width="2" stroke-dasharray="3" stroke-dashoffset="2"/>';
const scale = fc.constantFrom(-3, -2, 2, 3);

it('scales the width and the dashes of a stroke with its transform', async () => {
  await fc.assert(
    fc.asyncProperty(scale, scale, fc.nat(359), async (x, y, degrees) => {
      const transform = `translate(50 50) rotate(${degrees}) scale(${x} ${y})`;

      const { layers } = await resolveSvg(
        createSvg(`<g transform="${transform}">${DASHED_LINE}</g>`),
      );

      expect(measureEngravedArea(layers)).toBeCloseTo(12 * Math.abs(x * y), 1);
    }),
    { seed: 8, numRuns: 30 },
  );
});

it.each(['scale(-1 1)', 'scale(-2 1)', 'scale(2 1)'])(
  'engraves where a stroke with %s crosses another',
  async transform => {
    const { isEngravedAt } = await resolveSvg(
      createSvg(
        `<g stroke="#000" stroke-width="4" transform="translate(50 50)"><path d="M0-20v40"/><path d="M-10 0h20" transform="${transform}"/><path d="M-20-20v40"/></g>`,
      ),
    );

    expect(isEngravedAt(22, 20)).toBe(true);
  },
);

it('fills a stretched, stroked shape whose user units are tiny', async () => {
  const { isEngravedAt } = await resolveSvg(
    createSvg(
      '<path d="M1e-6 1e-6h4e-6v4e-6h-4e-6z" stroke="#000" stroke-width="2e-7" transform="scale(1e7 5e6)"/>',
    ),
  );

  expect(isEngravedAt(20, 10)).toBe(true);
});
