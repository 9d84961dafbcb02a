import type { PathObject } from '../../../schemas/designObject';
import type { PathFile } from '../../../schemas/pathFile';
import { createPathOutline } from '../drawing/pathFile';
import { calculateBounds } from '../geometry/bounds';
import { createBaseObject, createBoxFromBounds } from './baseObject';

/**
 * Returns an object that shows `file` where its coordinates lie on the bed; null when it has no ink.
 * The caller stores `file` as JSON at `pointsUri`.
 */
export async function createPathObject(
  file: PathFile,
  pointsUri: string,
): Promise<PathObject | null> {
  const bounds = calculateBounds((await createPathOutline(file)).rings);
  return (
    bounds && {
      ...createBaseObject(createBoxFromBounds(bounds)),
      kind: 'path',
      operation: file.type === 'contour' ? 'cut' : 'engrave',
      requiresPro: file.type === 'drawing',
      payload: { type: file.type, pointsUri },
    }
  );
}
