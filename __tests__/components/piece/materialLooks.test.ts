import { BASE_MATERIAL_IDS } from '../../../schemas/material';
import { BASE_MATERIALS } from '../../../src/catalog/materials';
import { createTextureLayers } from '../../../src/components/piece/textures';
import {
  getMaterialLook,
  MATERIAL_LOOKS,
} from '../../../src/theme/materialLooks';

function sumChannels(hexColor) {
  return hexColor
    .match(/[0-9a-f]{2}/gi)
    .reduce((sum, channel) => sum + parseInt(channel, 16), 0);
}

describe.each(BASE_MATERIAL_IDS)('the look of %s', baseMaterialId => {
  it('marks the same way as the built-in preset', () => {
    expect(MATERIAL_LOOKS[baseMaterialId].isDark).toBe(
      BASE_MATERIALS[baseMaterialId].isDark,
    );
  });

  it.each([true, false])(
    'has marks that are lighter than its surface: %s',
    dark => {
      const { markColor, surfaceColors } = getMaterialLook({
        baseMaterialId,
        dark,
      });

      expect(sumChannels(markColor) > sumChannels(surfaceColors[0])).toBe(dark);
    },
  );

  it('has the same texture on every render', () => {
    const { texture } = MATERIAL_LOOKS[baseMaterialId];

    expect(createTextureLayers(texture, 40, 30)).toEqual(
      createTextureLayers(texture, 40, 30),
    );
  });
});
