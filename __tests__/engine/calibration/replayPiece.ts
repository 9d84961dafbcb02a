import { createBuiltInPreset } from '../../../src/catalog/materials';
import { getJobSettings } from '../../../src/engine/material/materialSettings';
import { DEFAULT_MACHINE } from '../../../src/engine/toolpath/machine';
import { getArtworkResolver } from '../../../src/services/artworkResolver';
import { createTestServices } from '../../support/createTestServices';
import { generateJob } from '../../support/jobs';

export const resolver = getArtworkResolver(createTestServices().services);
export const SMALL_MACHINE = {
  ...DEFAULT_MACHINE,
  bedWidthMm: 100,
  bedHeightMm: 100,
};
export const WOOD_SETTINGS = getJobSettings(
  createBuiltInPreset('wood', { model: 'T1_7W', power_w: 7 }),
);

/** Returns the moves of the piece's G-code on wood. */
export async function replayPiece(piece) {
  const artwork = await resolver.resolveArtwork(piece, {
    isDarkMaterial: false,
  });
  const { moves } = await generateJob({
    artwork,
    settings: WOOD_SETTINGS,
    machine: SMALL_MACHINE,
  });
  return moves;
}
