/** Rows from the top; four bytes a pixel, in RGBA order, with straight alpha. */
export interface RgbaImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/** Rows from the top; one byte a pixel in each plane. */
export interface ToneImage {
  width: number;
  height: number;
  /** 0 is black and 255 is white. */
  tones: Uint8Array;
  /** Separate from `tones`, so that inversion cannot burn a transparent pixel. Null when opaque. */
  alphas: Uint8Array | null;
}

/**
 * A window of the bed's square grid. Column `c` spans X from `(firstColumn + c) · pitchMm` for one
 * pitch, and row `r` is scanned at Y = `(firstRow + r + 0.5) · pitchMm`.
 */
export interface RasterGrid {
  pitchMm: number;
  firstColumn: number;
  firstRow: number;
  columnCount: number;
  rowCount: number;
}

/** Produces a raster one row at a time, from the front of the bed, so that none is held whole. */
export interface RowReader {
  grid: RasterGrid;
  /** The level that burns at the full engrave power: 1 for dots and fills. Level 0 never burns. */
  maxLevel: number;
  /** Overwrites `levels`, which has `grid.columnCount` entries. */
  readNextRow(levels: Uint8Array): void;
}

/** Rows from the top; one byte a pixel. */
export interface Plane {
  width: number;
  height: number;
  values: Uint8Array;
}

export interface PixelSize {
  width: number;
  height: number;
}
