import { nanoid } from '@reduxjs/toolkit';

export const MEDIA_DIRECTORY = 'media';

/** Returns an unused path for a file that a design object will reference. */
export function createMediaPath(
  extension: 'png' | 'jpg' | 'svg' | 'json',
): string {
  return `${MEDIA_DIRECTORY}/${nanoid()}.${extension}`;
}
