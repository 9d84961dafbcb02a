import { create, type Font } from 'fontkit';
import { FONTS, REGULAR_SANS_FONT, type FontEntry } from '../../catalog/fonts';
import { AppError } from '../../errors/AppError';
import type { ArtworkLoaders } from '../artwork/types';
import { createAsyncCache } from '../asyncCache';

export interface LoadedFont extends FontEntry {
  face: Font;
}

export type FontLoader = (fontId: string) => Promise<LoadedFont>;

const LOADABLE_FONTS = [...FONTS, REGULAR_SANS_FONT];

/** Reads each font on its first use. */
export function createFontLoader(
  loaders: Pick<ArtworkLoaders, 'readFontBytes'>,
): FontLoader {
  const loadCached = createAsyncCache<LoadedFont>(LOADABLE_FONTS.length);
  return fontId =>
    loadCached(fontId, async () => {
      const entry = LOADABLE_FONTS.find(({ id }) => id === fontId);
      const face = entry && create(await loaders.readFontBytes(entry.fileName));
      if (!face || !('layout' in face)) {
        throw new AppError('unknownFont', { fontId });
      }
      return { ...entry, face };
    });
}
