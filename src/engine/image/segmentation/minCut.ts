import type { TimeSlicer } from '../../task';

/** Undirected edges between nodes. */
export interface EdgeList {
  /** The two nodes of edge `i` are at `2i` and `2i + 1`. */
  nodes: Int32Array;
  /** The cost of giving the two nodes different labels. */
  weights: Float32Array;
}

const FREE = 0;
const SOURCE = 1;
const SINK = 2;
const NO_ARC = -1;
const TERMINAL = -2;
const STEPS_PER_CLOCK_CHECK = 256;
const ARCS_PER_CLOCK_CHECK = 4096;

/**
 * Labels each node 1 or 0, so as to minimise the weight of the edges between different labels plus
 * the `preferences` that are overruled: a positive one favours 1. This is the Boykov-Kolmogorov
 * maximum flow. Arc `i` leads to `nodes[i]`, and arc `i ^ 1` is its reverse.
 */
export async function solveMinCut(
  preferences: Float32Array,
  { nodes, weights }: EdgeList,
  slicer: TimeSlicer,
): Promise<Uint8Array> {
  const nodeCount = preferences.length;
  const excesses = new Float64Array(preferences);
  const capacities = new Float64Array(nodes.length);
  const firstArcs = new Int32Array(nodeCount).fill(NO_ARC);
  const nextArcs = new Int32Array(nodes.length);
  for (let arc = 0; arc < nodes.length; arc++) {
    if (arc % ARCS_PER_CLOCK_CHECK === 0 && slicer.isDue()) {
      await slicer.yieldToUi();
    }
    capacities[arc] = weights[arc >> 1];
    nextArcs[arc] = firstArcs[nodes[arc ^ 1]];
    firstArcs[nodes[arc ^ 1]] = arc;
  }
  const trees = new Uint8Array(nodeCount);
  /** The arc from each node to its parent. */
  const parentArcs = new Int32Array(nodeCount).fill(NO_ARC);
  /** A node whose stamp equals `time` has a checked path to its terminal, `depths` long. */
  const stamps = new Int32Array(nodeCount);
  const depths = new Int32Array(nodeCount);
  const isQueued = new Uint8Array(nodeCount);
  const queue: number[] = [];
  const orphans: number[] = [];
  let time = 0;

  function enqueueNode(node: number) {
    if (!isQueued[node]) {
      isQueued[node] = 1;
      queue.push(node);
    }
  }

  function orphanNode(node: number) {
    parentArcs[node] = NO_ARC;
    orphans.push(node);
  }

  /** Returns an unsaturated arc from the source tree to the sink tree, or `NO_ARC`. */
  function growTree(node: number): number {
    const tree = trees[node];
    const flip = tree === SOURCE ? 0 : 1;
    for (let arc = firstArcs[node]; arc !== NO_ARC; arc = nextArcs[arc]) {
      const neighbor = nodes[arc];
      if (trees[neighbor] === tree || capacities[arc ^ flip] === 0) {
        continue;
      }
      if (trees[neighbor] !== FREE) {
        return arc ^ flip;
      }
      trees[neighbor] = tree;
      parentArcs[neighbor] = arc ^ 1;
      enqueueNode(neighbor);
    }
    return NO_ARC;
  }

  /** `flip` is 1 in the source tree, where flow runs from parent to child. */
  function findBottleneck(leaf: number, flip: number, limit: number): number {
    let node = leaf;
    let flow = limit;
    for (let arc; (arc = parentArcs[node]) !== TERMINAL; node = nodes[arc]) {
      const capacity = capacities[arc ^ flip];
      flow = capacity < flow ? capacity : flow;
    }
    return Math.min(flow, Math.abs(excesses[node]));
  }

  function pushFlow(leaf: number, flip: number, flow: number) {
    let node = leaf;
    for (let arc; (arc = parentArcs[node]) !== TERMINAL; node = nodes[arc]) {
      capacities[arc ^ flip ^ 1] += flow;
      if ((capacities[arc ^ flip] -= flow) === 0) {
        orphanNode(node);
      }
    }
    if ((excesses[node] += flip ? -flow : flow) === 0) {
      orphanNode(node);
    }
  }

  /** Returns the length of the path from `leaf` to its terminal; Infinity when it has none. */
  function measureDepth(leaf: number): number {
    let depth = 0;
    let root = leaf;
    while (stamps[root] !== time && parentArcs[root] !== TERMINAL) {
      if (parentArcs[root] === NO_ARC) {
        return Infinity;
      }
      root = nodes[parentArcs[root]];
      depth++;
    }
    depth += stamps[root] === time ? depths[root] : 0;
    let remaining = depth;
    for (let node = leaf; node !== root; node = nodes[parentArcs[node]]) {
      stamps[node] = time;
      depths[node] = remaining--;
    }
    return depth;
  }

  function adoptOrphan(node: number) {
    const tree = trees[node];
    const flip = tree === SOURCE ? 1 : 0;
    let bestArc = NO_ARC;
    let bestDepth = Infinity;
    for (let arc = firstArcs[node]; arc !== NO_ARC; arc = nextArcs[arc]) {
      if (trees[nodes[arc]] === tree && capacities[arc ^ flip] > 0) {
        const depth = measureDepth(nodes[arc]);
        if (depth < bestDepth) {
          bestArc = arc;
          bestDepth = depth;
        }
      }
    }
    parentArcs[node] = bestArc;
    if (bestArc !== NO_ARC) {
      return;
    }
    trees[node] = FREE;
    for (let arc = firstArcs[node]; arc !== NO_ARC; arc = nextArcs[arc]) {
      const neighbor = nodes[arc];
      if (trees[neighbor] === tree) {
        if (capacities[arc ^ flip] > 0) {
          enqueueNode(neighbor);
        }
        if (parentArcs[neighbor] === (arc ^ 1)) {
          orphanNode(neighbor);
        }
      }
    }
  }

  function augmentPath(arc: number) {
    const sourceLeaf = nodes[arc ^ 1];
    const sinkLeaf = nodes[arc];
    const sourceLimit = findBottleneck(sourceLeaf, 1, capacities[arc]);
    const flow = findBottleneck(sinkLeaf, 0, sourceLimit);
    capacities[arc] -= flow;
    capacities[arc ^ 1] += flow;
    pushFlow(sourceLeaf, 1, flow);
    pushFlow(sinkLeaf, 0, flow);
    time++;
    for (let index = 0; index < orphans.length; index++) {
      adoptOrphan(orphans[index]);
    }
    orphans.length = 0;
  }

  for (let node = 0; node < nodeCount; node++) {
    if (excesses[node] !== 0) {
      trees[node] = excesses[node] > 0 ? SOURCE : SINK;
      parentArcs[node] = TERMINAL;
      enqueueNode(node);
    }
  }
  for (let head = 0, step = 0; head < queue.length; step++) {
    const node = queue[head];
    const arc = trees[node] === FREE ? NO_ARC : growTree(node);
    if (arc === NO_ARC) {
      isQueued[node] = 0;
      head++;
    } else {
      augmentPath(arc);
    }
    if (step % STEPS_PER_CLOCK_CHECK === 0 && slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }
  return trees.map(tree => (tree === SOURCE ? 1 : 0));
}
