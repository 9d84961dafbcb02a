import { nanoid } from '@reduxjs/toolkit';
import type { RgbaImage } from '../engine/image/types';

export const JPEG_QUALITY_PERCENT = 92;
export const IMPORT_DIRECTORY = 'imports';

/** Returns an unused path for a file on its way into the app. */
export function createImportPath(): string {
  return `${IMPORT_DIRECTORY}/${nanoid()}`;
}

/** A copy inside the app's data directory, which the caller removes after use. */
export interface PickedFile {
  path: string;
  name: string;
  byteCount: number;
}

/**
 * Each method resolves null when the user cancels. A refused permission rejects with the
 * `cameraDenied` or `photosDenied` error.
 */
export interface Pickers {
  pickDocument(kinds: Array<'svg' | 'image'>): Promise<PickedFile | null>;
  pickGalleryPhoto(): Promise<PickedFile | null>;
  takePhoto(): Promise<PickedFile | null>;
}

export interface DisplayImage {
  uri: string;
  release(): void;
}

/** Paths are relative to the app's data directory. */
export interface ImageCodec {
  /** Decodes upright and with alpha, reduced so that neither side exceeds `maxSidePx`. */
  decodeFile(path: string, maxSidePx: number): Promise<RgbaImage>;
  /** Writes PNG or JPEG, by the extension of `path`. */
  encodeFile(image: RgbaImage, path: string): Promise<void>;
  createDisplayImage(image: RgbaImage): Promise<DisplayImage>;
}
