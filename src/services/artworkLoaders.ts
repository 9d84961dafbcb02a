import type { ArtworkLoaders } from '../engine/artwork/types';
import type { AppServices } from './AppServices';

export function createArtworkLoaders({
  files,
  imageCodec,
}: Pick<AppServices, 'files' | 'imageCodec'>): ArtworkLoaders {
  return {
    readFontBytes: fileName => files.readFontBytes(fileName),
    readBytes: path => files.readBytes(path),
    decodeImage: (path, maxSidePx) => imageCodec.decodeFile(path, maxSidePx),
  };
}
