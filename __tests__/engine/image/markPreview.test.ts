import { transformPoint } from '../../../src/engine/geometry/matrix';
import {
  createBurnPreview,
  createProxyPreview,
  paintMarks,
} from '../../../src/engine/image/markPreview';
import {
  BLACK,
  createGray,
  createRgbaImage,
  getPixel,
  WHITE,
} from '../../support/images';
import {
  averagePower,
  createLayer,
  measureRange,
  readCells,
} from './imageFixtures';

const GRAY_SQUARE = createRgbaImage(20, 20, () => createGray(90));

it('has the mean coverage of the dots that burn', async () => {
  const layer = await createLayer(GRAY_SQUARE);

  const { values } = (await createBurnPreview(layer, 0.1, 50)).coverage;

  const meanCoverage =
    values.reduce((sum, value) => sum + value, 0) / values.length / 255;
  expect(meanCoverage).toBeCloseTo(averagePower(readCells(layer)), 2);
});

it('shows a flat tone without bands', async () => {
  const layer = await createLayer(GRAY_SQUARE, { widthMm: 30 });

  const { width, height, values } = (await createBurnPreview(layer, 0.1, 60))
    .coverage;

  const columnMeans = Array.from(
    { length: width },
    (_, x) =>
      values.reduce(
        (sum, value, index) => (index % width === x ? sum + value : sum),
        0,
      ) / height,
  );
  expect(measureRange(columnMeans)).toBeLessThan(10);
});

it.each([
  ['burn preview', layer => createBurnPreview(layer, 0.1, 50)],
  ['proxy', createProxyPreview],
])(
  'positions the marks of the %s where they burn',
  async (_name, createPreview) => {
    const layer = await createLayer(
      createRgbaImage(500, 500, (x, y) => (x < 100 && y < 100 ? BLACK : WHITE)),
    );

    const { coverage, transform } = await createPreview(layer);

    const index = coverage.values.indexOf(255);
    const pixel = {
      x: (index % coverage.width) + 0.5,
      y: Math.floor(index / coverage.width) + 0.5,
    };
    const { x, y } = transformPoint(pixel, transform);
    expect(x).toBeLessThan(2);
    expect(y).toBeGreaterThan(8);
  },
);

it('limits the proxy to 400 px', async () => {
  const layer = await createLayer(createRgbaImage(800, 40, () => BLACK));

  expect((await createProxyPreview(layer)).coverage).toMatchObject({
    width: 400,
    height: 20,
  });
});

it('paints the mark color on transparent', () => {
  const image = paintMarks(
    { width: 2, height: 1, values: Uint8Array.of(255, 0) },
    '#DFE3E4',
  );

  expect(getPixel(image, 0, 0)).toEqual([0xdf, 0xe3, 0xe4, 255]);
  expect(getPixel(image, 1, 0)[3]).toBe(0);
});
