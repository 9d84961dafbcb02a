import { createArtworkResolver } from '../engine/artwork/resolver';
import { createArtworkLoaders } from './artworkLoaders';
import { memoizeByServices } from './memoizeByServices';

/** Decoded images are cached per loaders object, so every caller shares this one. */
export const getArtworkLoaders = memoizeByServices(createArtworkLoaders);

export const getArtworkResolver = memoizeByServices(services =>
  createArtworkResolver(getArtworkLoaders(services)),
);
