import type { PhotoMode } from '../../../schemas/designObject';
import type { OperationSettings } from '../../../schemas/material';
import type { Bounds, Coordinates, Matrix, Polyline } from '../geometry/types';
import type { RgbaImage, ToneImage } from '../image/types';

/** An engraved area. Its own rings combine by the non-zero rule; overlapping layers burn once. */
export interface FillLayer {
  kind: 'fill';
  rings: Coordinates[];
  /** Replaces the job's engrave settings. */
  settings?: OperationSettings;
}

/** Paths that the head follows. */
export interface LineLayer {
  kind: 'line';
  operation: 'score' | 'cut';
  polylines: Polyline[];
}

export interface BitmapLayer {
  kind: 'bitmap';
  image: ToneImage;
  /** Maps pixel coordinates (Y down) to bed millimetres. */
  transform: Matrix;
  /** The outline of the pixels that can burn, in bed millimetres, for bounds and fitting. */
  hull: Coordinates;
  mode: PhotoMode;
  brightness: number;
  contrast: number;
  /** True when light tones burn. */
  isInverted: boolean;
}

export type VectorLayer = FillLayer | LineLayer;
export type ArtworkLayer = VectorLayer | BitmapLayer;

/** What a design burns, in bed millimetres with the origin at the front left and Y up. */
export interface Artwork {
  layers: ArtworkLayer[];
  /** Bounds of the ink; null when there is none. */
  bounds: Bounds | null;
}

/** The engine's only access to files. Paths are relative to the app's data directory. */
export interface ArtworkLoaders {
  readFontBytes(fileName: string): Promise<Uint8Array>;
  readBytes(path: string): Promise<Uint8Array>;
  decodeImage(path: string, maxSidePx: number): Promise<RgbaImage>;
}
