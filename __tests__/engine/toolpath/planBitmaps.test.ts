import { findMovesAt, measureLength } from '../../support/gcodeInterpreter';
import {
  createBitmap,
  createFill,
  createJobRequest,
  createRectangle,
  generateJob,
  TEST_SETTINGS,
} from '../../support/jobs';

const RAMP = [Array.from({ length: 256 }, (_, index) => 255 - index)];

function listRowYs(marks) {
  return [...new Set<number>(marks.map(({ to }) => to.y))];
}

describe('bitmaps', () => {
  it('burn dots at the engrave power, on about the darkness of the image', async () => {
    const { marks } = await generateJob(
      createJobRequest([createBitmap([[128]], { pixelMm: 10 })]),
    );

    expect(new Set(marks.map(({ power }) => power))).toEqual(new Set([800]));
    expect(measureLength(marks) / 1000).toBeCloseTo(0.5, 1);
  });

  it('burn shading at 0.8 of the line interval', async () => {
    const { marks } = await generateJob(
      createJobRequest([createBitmap([[0]], { pixelMm: 4, mode: 'shading' })]),
    );

    const [first, second] = listRowYs(marks);
    expect(second - first).toBeCloseTo(0.08, 6);
    expect(marks).toHaveLength(50);
  });

  it('burn shading in 31 levels, from a tenth of the engrave power to all of it', async () => {
    const { marks } = await generateJob(
      createJobRequest([createBitmap(RAMP, { pixelMm: 0.2, mode: 'shading' })]),
    );

    const powers = marks
      .filter(({ to }) => to.y === marks[0].to.y)
      .map(({ power }) => power);
    expect(powers).toEqual(
      Array.from({ length: 31 }, (_, index) => 80 + 24 * index),
    );
  });

  it('repeat the same dots on each pass', async () => {
    const layers = [createBitmap([[100, 200]])];
    const engrave = { ...TEST_SETTINGS.engrave, passes: 2 };

    const single = await generateJob(createJobRequest(layers));
    const double = await generateJob(
      createJobRequest(layers, { settings: { engrave } }),
    );

    expect(double.marks).toEqual([...single.marks, ...single.marks]);
  });

  it('leave out what a fill marks', async () => {
    const { marks } = await generateJob(
      createJobRequest([
        createBitmap([[0]], { pixelMm: 10 }),
        createFill(createRectangle(22, 22, 4)),
      ]),
    );

    expect(findMovesAt(marks, { x: 24, y: 24.05 })).toHaveLength(1);
    expect(measureLength(marks)).toBeCloseTo(1000, 3);
  });

  it('leave out what a bitmap above them marks', async () => {
    const { marks } = await generateJob(
      createJobRequest([
        createBitmap([[0]], { pixelMm: 10 }),
        createBitmap([[128]], { x: 22, y: 22, pixelMm: 4 }),
      ]),
    );

    expect(measureLength(marks)).toBeCloseTo(1000, 3);
  });
});
