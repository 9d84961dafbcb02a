export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Vertices as `[x0, y0, x1, y1, ...]`. A closed ring does not repeat its first vertex. */
export type Coordinates = number[];

export interface Polyline {
  coordinates: Coordinates;
  isClosed: boolean;
}

/** The affine map `x' = a·x + c·y + e`, `y' = b·x + d·y + f`, in SVG's order. */
export type Matrix = readonly [
  a: number,
  b: number,
  c: number,
  d: number,
  e: number,
  f: number,
];
