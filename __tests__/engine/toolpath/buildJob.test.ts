import { buildJob, estimateJob } from '../../../src/engine/toolpath/buildJob';
import {
  describeError,
  describeFailure,
} from '../../../src/localization/describeError';
import {
  containsBounds,
  expandBounds,
  mergeBounds,
} from '../../../src/engine/geometry/bounds';
import { measureBounds } from '../../support/gcodeInterpreter';
import {
  createBitmap,
  createFill,
  createJobRequest,
  createLines,
  createRectangle,
  generateJob,
  TEST_SETTINGS,
} from '../../support/jobs';

const SQUARE = createRectangle(20, 20, 10);
const GRAY_PHOTO = createBitmap([[128]], { pixelMm: 40 });
const FAST_ENGRAVING = {
  engrave: { ...TEST_SETTINGS.engrave, speed_mmmin: 6000 },
};

describe('refusals', () => {
  it.each([
    ['emptyDesign', []],
    ['designExceedsBed', [createFill(createRectangle(-0.1, 20, 10))]],
    ['designExceedsBed', [createLines('cut', createRectangle(20, 395, 10))]],
    ['nothingToBurn', [createBitmap([[255, 255]])]],
  ])('throws %s and writes nothing', async (code, layers) => {
    const writeChunk = jest.fn();

    await expect(
      buildJob(createJobRequest(layers), { writeChunk }),
    ).rejects.toMatchObject({ code });
    expect(writeChunk).not.toHaveBeenCalled();
  });

  it('describes a design outside the bed', async () => {
    const request = createJobRequest([createFill(createRectangle(0, 0, 401))]);

    const error = await estimateJob(request).catch(reason => reason);

    expect(describeError(error)).toBe('Design exceeds laser bed');
  });

  it('accepts a design that fills the bed exactly', async () => {
    const outline = createLines('cut', createRectangle(-1e-9, 0, 400 + 2e-9));

    const { marks } = await generateJob(createJobRequest([outline]));

    expect(measureBounds(marks)).toEqual({
      minX: 0,
      minY: 0,
      maxX: 400,
      maxY: 400,
    });
  });
});

describe('warnings', () => {
  it('scores the cuts on a material that cannot be cut', async () => {
    const { marks, warnings } = await generateJob(
      createJobRequest([createLines('cut', SQUARE)], {
        settings: { cut: null },
      }),
    );

    expect(marks[0]).toMatchObject({ power: 300, feed: 1500 });
    expect(warnings).toEqual([{ code: 'cutsScored', details: {} }]);
  });

  it("clamps the feed to the laser's limit at the same energy per mm", async () => {
    const machine = { maxFeedMmPerMin: { x: 1500, y: 2000 } };

    const { marks, warnings } = await generateJob(
      createJobRequest([createFill(SQUARE)], { machine }),
    );

    expect(marks[0]).toMatchObject({ power: 400, feed: 1500 });
    expect(describeFailure(warnings[0])).toContain('1500 mm/min');
  });

  it.each([
    [2, 8],
    [385, -5],
  ])('offers to move a fast fill at X=%d by %d mm', async (x, moveXMm) => {
    const { warnings } = await estimateJob(
      createJobRequest([createFill(createRectangle(x, 20, 10))], {
        settings: FAST_ENGRAVING,
      }),
    );

    expect(warnings).toEqual([
      {
        code: 'leadInShortened',
        details: { distanceMm: Math.abs(moveXMm), moveXMm },
      },
    ]);
  });

  it('offers no move when the bed has no room for both lead-ins', async () => {
    const { warnings } = await estimateJob(
      createJobRequest([createFill(createRectangle(2, 20, 390, 1))], {
        settings: FAST_ENGRAVING,
      }),
    );

    expect(warnings.map(({ code }) => code)).toEqual(['leadInHasNoRoom']);
  });

  it('shortens the lead-in silently at 3000 mm/min', async () => {
    const request = createJobRequest([createFill(createRectangle(0, 0, 10))]);

    expect((await estimateJob(request)).warnings).toEqual([]);
  });
});

describe('streaming', () => {
  it('writes a large job in bounded chunks of whole lines', async () => {
    const { chunks, gcode, byteCount } = await generateJob(
      createJobRequest([GRAY_PHOTO]),
    );

    expect(chunks.length).toBeGreaterThan(5);
    expect(
      chunks.every(text => text.length < 80000 && text.endsWith('\n')),
    ).toBe(true);
    expect(byteCount).toBe(gcode.length);
  });

  it('stops when the signal is aborted', async () => {
    const controller = new AbortController();
    const writeChunk = jest.fn(async () => controller.abort());

    await expect(
      buildJob(createJobRequest([GRAY_PHOTO]), {
        writeChunk,
        signal: controller.signal,
      }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(writeChunk).toHaveBeenCalledTimes(1);
  });

  it('passes on a failed write', async () => {
    const writeChunk = () => Promise.reject(new Error('ENOSPC'));

    await expect(
      buildJob(createJobRequest([GRAY_PHOTO]), { writeChunk }),
    ).rejects.toThrow('ENOSPC');
  });

  it('estimates the same duration without encoding', async () => {
    const request = createJobRequest([GRAY_PHOTO, createLines('cut', SQUARE)]);

    expect((await estimateJob(request)).estimatedSeconds).toBe(
      (await generateJob(request)).estimatedSeconds,
    );
  });
});

describe('checkpoints', () => {
  const buildFill = () =>
    generateJob(
      createJobRequest([createFill(createRectangle(20, 20, 50, 200))]),
    );

  it('are a few hundred, evenly spaced in time', async () => {
    const { checkpoints, estimatedSeconds } = await buildFill();

    const intervals = checkpoints.map(
      ({ elapsedSeconds }, index) =>
        elapsedSeconds - (checkpoints[index - 1]?.elapsedSeconds ?? 0),
    );
    expect(checkpoints.length).toBeGreaterThanOrEqual(200);
    expect(checkpoints.length).toBeLessThanOrEqual(400);
    expect(Math.min(...intervals)).toBeGreaterThan(0);
    expect(Math.max(...intervals)).toBeLessThan(estimatedSeconds / 150);
  });

  it('end with the whole file and the whole duration', async () => {
    const { checkpoints, byteCount, estimatedSeconds } = await buildFill();

    expect(checkpoints.at(-1)).toMatchObject({
      byteOffset: byteCount,
      elapsedSeconds: estimatedSeconds,
    });
  });

  it('together hold the bounds of every mark', async () => {
    const { checkpoints, marks } = await buildFill();

    const bounds = mergeBounds(checkpoints.map(point => point.markedBounds));
    expect(
      containsBounds(expandBounds(bounds, 1e-6), measureBounds(marks)),
    ).toBe(true);
  });

  it('show a short file as read long before the head is done', async () => {
    const { checkpoints, byteCount } = await generateJob(
      createJobRequest([createLines('cut', SQUARE)]),
    );

    expect(checkpoints[0].byteOffset).toBe(byteCount);
    expect(checkpoints[0].markedBounds).toBeNull();
  });
});
