import { measureBounds } from '../../support/gcodeInterpreter';
import {
  createBitmap,
  createFill,
  createJobRequest,
  createLines,
  createRectangle,
  generateJob,
} from '../../support/jobs';

const MIXED_LAYERS = [
  createFill(createRectangle(10, 10, 3), createRectangle(15.5, 10, 3)),
  createBitmap([[0, 90, 180, 255, 40]], { mode: 'shading' }),
  createLines('score', createRectangle(30, 30, 5), createRectangle(40, 30, 5)),
  createLines('cut', createRectangle(5, 5, 50)),
];

describe('G-code', () => {
  it('encodes an outline with modal words only where they change', async () => {
    const { gcode } = await generateJob(
      createJobRequest([createLines('score', createRectangle(0.5, 10, 20))]),
    );

    expect(gcode.split('\n')).toEqual([
      ...['G21', 'G90', 'M4'],
      ...['G0X.5Y10S0', 'G1X20.5F1500S300', 'Y30', 'X.5', 'Y10'],
      ...['S0', 'G90', 'M5', 'G0 X0 Y0', ''],
    ]);
  });

  it('encodes each row as relative moves from an absolute start', async () => {
    const fill = createFill(
      createRectangle(10, 10, 0.5, 0.2),
      createRectangle(10.7, 10, 1, 0.2),
      createRectangle(20, 10, 1, 0.2),
    );

    const { gcode } = await generateJob(createJobRequest([fill]));

    expect(gcode.split('\n')).toEqual([
      ...['G21', 'G90', 'M4'],
      ...['G0X7.5Y10.05S0', 'G91G1F3000X2.5S0', 'X.5S800', 'X.2S0', 'X1S800'],
      ...['G0X8.3S0', 'G1X1S800', 'X2.5S0'],
      ...['G90G0X23.5Y10.15', 'G91G1X-2.5S0', 'X-1S800', 'G0X-8.3S0'],
      ...['G1X-1S800', 'X-.2S0', 'X-.5S800', 'X-2.5S0'],
      ...['G90', 'M5', 'G0 X0 Y0', ''],
    ]);
  });

  it('has no command but motion, units, distance mode, M4 and M5', async () => {
    const { gcode } = await generateJob(createJobRequest(MIXED_LAYERS));

    expect(new Set(gcode.match(/[GM]\d+/g))).toEqual(
      new Set(['G0', 'G1', 'G21', 'G90', 'G91', 'M4', 'M5']),
    );
  });

  it('makes every rapid at S0, for a controller that does not blank it', async () => {
    const { moves } = await generateJob(createJobRequest(MIXED_LAYERS));

    const rapids = moves.filter(move => move.isRapid);
    expect(new Set(rapids.map(move => move.power))).toEqual(new Set([0]));
  });

  it('returns to the origin after a job that ends in a relative row', async () => {
    const { moves } = await generateJob(createJobRequest([MIXED_LAYERS[0]]));

    expect(moves.at(-1).to).toEqual({ x: 0, y: 0 });
  });

  it.each([
    [1000, 300],
    [255, 77],
    [1, 0.3],
  ])('scales 30%% to a maxS of %d as S%d', async (maxS, expectedPower) => {
    const { marks } = await generateJob(
      createJobRequest([MIXED_LAYERS[2]], { machine: { maxS } }),
    );

    expect(marks[0].power).toBe(expectedPower);
  });

  it.each([
    [true, false],
    [false, true],
    [true, true],
  ])(
    'negates only the reversed axes (X %s, Y %s)',
    async (isXReversed, isYReversed) => {
      const plain = await generateJob(createJobRequest(MIXED_LAYERS));
      const machine = { isXReversed, isYReversed };

      const reversed = await generateJob(
        createJobRequest(MIXED_LAYERS, { machine }),
      );

      const restorePoint = ({ x, y }) => ({
        x: isXReversed ? -x : x,
        y: isYReversed ? -y : y,
      });
      expect(reversed.marks.map(({ to }) => restorePoint(to))).toEqual(
        plain.marks.map(({ to }) => to),
      );
    },
  );

  it('keeps a bitmap unmirrored, with its top row at the greatest Y', async () => {
    const topLeftPixel = createBitmap([
      [0, 255, 255, 255],
      [255, 255, 255, 255],
      [255, 255, 255, 255],
      [255, 255, 255, 255],
    ]);

    const { marks } = await generateJob(createJobRequest([topLeftPixel]));

    const { maxX, minY } = measureBounds(marks);
    expect(maxX).toBeLessThan(22);
    expect(minY).toBeGreaterThan(22);
  });
});
