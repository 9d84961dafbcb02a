import { getBoundsRing } from '../../../src/engine/geometry/bounds';
import { packFillLayers } from '../../../src/engine/svg/packFillLayers';
import { createTimeSlicer } from '../../../src/engine/task';

it('puts a fine halftone in few layers', async () => {
  const dots = Array.from({ length: 300 * 300 }, (_, index) => {
    const [minX, minY] = [index % 300, Math.floor(index / 300)];
    const bounds = { minX, minY, maxX: minX + 0.6, maxY: minY + 0.6 };
    return { rings: [getBoundsRing(bounds)], bounds, isOriented: false };
  });
  const extent = { minX: 0, minY: 0, maxX: 300, maxY: 300 };

  const layers = await packFillLayers(dots, extent, createTimeSlicer());

  expect(layers.length).toBeLessThan(10);
});
