import { createArtworkResolver } from '../engine/artwork/resolver';
import { createArtworkLoaders } from './artworkLoaders';
import { memoizeByServices } from './memoizeByServices';

export const getArtworkResolver = memoizeByServices(services =>
  createArtworkResolver(createArtworkLoaders(services)),
);
