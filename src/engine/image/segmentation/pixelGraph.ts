import type { TimeSlicer } from '../../task';
import { forEachRow } from '../forEachRow';
import { measureColorDistance, type LabImage } from './labImage';
import type { EdgeList } from './minCut';

/** Keeps a cost on even the strongest contour, so that an outline cannot wander for free. */
const MIN_EDGE_WEIGHT = 0.03;

/** Joins each pixel to its four neighbours. An edge weighs 1 in a flat area, and little across a contour. */
export async function createPixelEdges(
  { width, height, colors }: LabImage,
  slicer: TimeSlicer,
): Promise<EdgeList> {
  const edgeCount = 2 * width * height - width - height;
  const nodes = new Int32Array(2 * edgeCount);
  const weights = new Float32Array(edgeCount);
  let edge = 0;
  let distanceSum = 0;
  const addEdge = (first: number, second: number) => {
    nodes[2 * edge] = first;
    nodes[2 * edge + 1] = second;
    distanceSum += weights[edge++] = measureColorDistance(
      colors,
      first,
      second,
    );
  };
  const addRowEdges = (y: number) => {
    for (let x = 0, index = y * width; x < width; x++, index++) {
      if (x > 0) {
        addEdge(index - 1, index);
      }
      if (y > 0) {
        addEdge(index - width, index);
      }
    }
  };
  await forEachRow(height, addRowEdges, slicer);
  await slicer.yieldToUi();
  // Relative to the image's own contrast, so that a dull photo has contours too.
  const falloff = -1 / (distanceSum / edgeCount / 2 + 1);
  return {
    nodes,
    weights: weights.map(
      distance => MIN_EDGE_WEIGHT + Math.exp(distance * falloff),
    ),
  };
}

export function scaleEdges(
  { nodes, weights }: EdgeList,
  factor: number,
): EdgeList {
  const scaled = new Float32Array(weights.length);
  for (let edge = 0; edge < scaled.length; edge++) {
    scaled[edge] = weights[edge] * factor;
  }
  return { nodes, weights: scaled };
}
