import { createTimeSlicer } from '../../src/engine/task';

afterEach(() => jest.restoreAllMocks());

it('reports progress at once, and then at most every 200 ms', async () => {
  const clock = jest.spyOn(Date, 'now');
  const onProgress = jest.fn();
  const slicer = createTimeSlicer({ onProgress });

  for (let elapsedMs = 0; elapsedMs <= 500; elapsedMs += 25) {
    clock.mockReturnValue(elapsedMs);
    await slicer.yieldToUi(elapsedMs / 1000);
  }

  expect(onProgress.mock.calls).toEqual([[0], [0.2], [0.4]]);
});
