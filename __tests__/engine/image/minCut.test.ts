import fc from 'fast-check';
import { solveMinCut } from '../../../src/engine/image/segmentation/minCut';
import { createTimeSlicer } from '../../../src/engine/task';

const NODE_COUNT = 9;

function calculateCost(preferences, edges, getLabel) {
  const nodeCosts = preferences.map((value, node) =>
    Math.max(0, getLabel(node) ? -value : value),
  );
  const edgeCosts = edges.map(([first, second, weight]) =>
    getLabel(first) === getLabel(second) ? 0 : weight,
  );
  return [...nodeCosts, ...edgeCosts].reduce((sum, cost) => sum + cost, 0);
}

it('finds a labeling as cheap as the best of an exhaustive search', async () => {
  const nodes = fc.integer({ min: 0, max: NODE_COUNT - 1 });

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: -9, max: 9 }), {
        minLength: NODE_COUNT,
        maxLength: NODE_COUNT,
      }),
      fc.array(fc.tuple(nodes, nodes, fc.integer({ min: 0, max: 6 })), {
        minLength: 8,
        maxLength: 30,
      }),
      async (preferences, edges) => {
        const edgeList = {
          nodes: Int32Array.from(edges.flatMap(edge => edge.slice(0, 2))),
          weights: Float32Array.from(edges, edge => edge[2]),
        };
        const labels = await solveMinCut(
          Float32Array.from(preferences),
          edgeList,
          createTimeSlicer(),
        );

        const allCosts = Array.from({ length: 2 ** NODE_COUNT }, (_, bits) =>
          calculateCost(preferences, edges, node => (bits >> node) & 1),
        );
        expect(calculateCost(preferences, edges, node => labels[node])).toBe(
          Math.min(...allCosts),
        );
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});
