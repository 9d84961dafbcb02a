import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { pathFileSchema, type PathFile } from '../../../schemas/pathFile';
import { AppError } from '../../errors/AppError';
import type { Outline } from '../artwork/outline';
import { toClosedPolylines } from '../geometry/polygon';
import { createDrawingOutline } from './drawingOutline';

export function parsePathFile(bytes: Uint8Array): PathFile {
  try {
    return pathFileSchema.parse(JSON.parse(legacyHookDecode(bytes)));
  } catch (cause) {
    throw new AppError('artworkFileDamaged', {}, { cause });
  }
}

export async function createPathOutline(file: PathFile): Promise<Outline> {
  return file.type === 'drawing'
    ? createDrawingOutline(file.strokes)
    : { rings: file.rings, linePaths: toClosedPolylines(file.rings) };
}
