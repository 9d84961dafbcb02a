import type { TimeSlicer } from '../../task';
import { measureColorDistance, type LabImage } from './labImage';
import type { EdgeList } from './minCut';
import { averageGroups, CENTER_SIZE, type Labeling } from './superpixels';

/** The superpixels as a graph. Each array has one entry a region. */
export interface Regions extends Labeling {
  /** In pixels. */
  areas: Float32Array;
  /** Three floats a region. */
  colors: Float32Array;
  /** Centroids, from -1 to 1 across the image. */
  xs: Float32Array;
  ys: Float32Array;
  /** The number of pixels on the top, left and right borders, and on the bottom one. */
  borderLengths: Float32Array;
  bottomLengths: Float32Array;
  /** Each weight is the sum over the pixel edges between the two regions. */
  edges: EdgeList;
  /** The number of those pixel edges. */
  edgeLengths: Float32Array;
  neighbors: number[][];
  /** The color distance to each of `neighbors`. */
  contrasts: number[][];
}

function mergeEdges({ labels, count }: Labeling, pixelEdges: EdgeList) {
  const indicesByPair = new Map<number, number>();
  const nodes: number[] = [];
  const weights: number[] = [];
  const lengths: number[] = [];
  for (let edge = 0; edge < pixelEdges.weights.length; edge++) {
    const first = labels[pixelEdges.nodes[2 * edge]];
    const second = labels[pixelEdges.nodes[2 * edge + 1]];
    if (first === second) {
      continue;
    }
    const pair = Math.min(first, second) * count + Math.max(first, second);
    const index = indicesByPair.get(pair) ?? weights.length;
    if (index === weights.length) {
      indicesByPair.set(pair, index);
      nodes.push(first, second);
      weights.push(0);
      lengths.push(0);
    }
    weights[index] += pixelEdges.weights[edge];
    lengths[index]++;
  }
  return {
    edges: {
      nodes: Int32Array.from(nodes),
      weights: Float32Array.from(weights),
    },
    edgeLengths: Float32Array.from(lengths),
  };
}

export async function createRegions(
  image: LabImage,
  superpixels: Labeling,
  pixelEdges: EdgeList,
  slicer: TimeSlicer,
): Promise<Regions> {
  const { width, height } = image;
  const { labels, count } = superpixels;
  const { centers, areas } = averageGroups(image, superpixels);
  const colors = Float32Array.from(
    { length: 3 * count },
    (_, index) => centers[CENTER_SIZE * Math.floor(index / 3) + (index % 3)],
  );
  const borderLengths = new Float32Array(count);
  const bottomLengths = new Float32Array(count);
  for (let x = 0; x < width; x++) {
    borderLengths[labels[x]]++;
    bottomLengths[labels[(height - 1) * width + x]]++;
  }
  for (let y = 0; y < height; y++) {
    borderLengths[labels[y * width]]++;
    borderLengths[labels[y * width + width - 1]]++;
  }
  await slicer.yieldToUi();
  const { edges, edgeLengths } = mergeEdges(superpixels, pixelEdges);
  await slicer.yieldToUi();
  const neighbors = Array.from(areas, (): number[] => []);
  edges.nodes.forEach((node, arc) =>
    neighbors[node].push(edges.nodes[arc ^ 1]),
  );
  return {
    ...superpixels,
    areas,
    colors,
    xs: areas.map(
      (_, index) => (2 * centers[CENTER_SIZE * index + 3] + 1) / width - 1,
    ),
    ys: areas.map(
      (_, index) => (2 * centers[CENTER_SIZE * index + 4] + 1) / height - 1,
    ),
    borderLengths,
    bottomLengths,
    edges,
    edgeLengths,
    neighbors,
    contrasts: neighbors.map((list, region) =>
      list.map(other => Math.sqrt(measureColorDistance(colors, region, other))),
    ),
  };
}

/**
 * Lowers each of `distances` to the smallest sum of color steps from another region, plus that
 * region's distance. `sources` lists the regions whose distance is finite. Steps below
 * `noiseLevel` are free, so that a gradient or a fine texture is one area.
 */
export function spreadDistances(
  { neighbors, contrasts }: Regions,
  distances: Float64Array,
  sources: number[],
  noiseLevel: number,
): void {
  const queue = [...sources];
  for (let head = 0; head < queue.length; head++) {
    const region = queue[head];
    const list = neighbors[region];
    const steps = contrasts[region];
    const base = distances[region];
    for (let index = 0; index < list.length; index++) {
      const step = steps[index] - noiseLevel;
      const distance = step > 0 ? base + step : base;
      if (distance < distances[list[index]]) {
        distances[list[index]] = distance;
        queue.push(list[index]);
      }
    }
  }
}

/** Returns the sum of the contours between each region and those with a finite start distance. */
export function measureContourDistances(
  regions: Regions,
  startDistances: Float32Array,
): Float32Array {
  const distances = Float64Array.from(startDistances);
  const sources = listRegions(regions).filter(
    index => distances[index] < Infinity,
  );
  const noiseLevel = findPercentile(regions.contrasts.flat(), 0.5);
  spreadDistances(regions, distances, sources, noiseLevel);
  return Float32Array.from(distances);
}

export function findPercentile(
  values: ArrayLike<number>,
  fraction: number,
): number {
  const sorted = Float32Array.from(values).sort();
  return sorted[Math.floor(sorted.length * fraction)] ?? 0;
}

export function sumOver(part: number[], getValue: (region: number) => number) {
  return part.reduce((sum, region) => sum + getValue(region), 0);
}

export function measureArea({ areas }: Regions, part: number[]): number {
  return sumOver(part, region => areas[region]);
}

export function listConnectedParts(
  regions: Regions,
  labels: Uint8Array,
): number[][] {
  const isPending = labels.slice();
  const parts: number[][] = [];
  for (let seed = 0; seed < regions.count; seed++) {
    if (isPending[seed]) {
      const part = [seed];
      isPending[seed] = 0;
      for (let head = 0; head < part.length; head++) {
        for (const neighbor of regions.neighbors[part[head]]) {
          if (isPending[neighbor]) {
            isPending[neighbor] = 0;
            part.push(neighbor);
          }
        }
      }
      parts.push(part);
    }
  }
  return parts;
}

export function listRegions({ count }: Regions): number[] {
  return Array.from({ length: count }, (_, region) => region);
}
