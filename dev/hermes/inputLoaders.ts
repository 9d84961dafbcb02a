import type { ArtworkLoaders } from '../../src/engine/artwork/types';

/** Serves every file from `readInput`. An image is a square of raw RGBA pixels, so no decoder runs. */
export function createInputLoaders(
  readInput: (name: string) => Promise<Uint8Array>,
): ArtworkLoaders {
  return {
    readFontBytes: readInput,
    readBytes: readInput,
    async decodeImage(name) {
      const pixels = await readInput(name);
      const sidePx = Math.sqrt(pixels.length / 4);
      return { width: sidePx, height: sidePx, pixels };
    },
  };
}
