import { LASER_POWERS_W } from '../../schemas/laserProfile';
import {
  BASE_MATERIAL_IDS,
  materialPresetSchema,
} from '../../schemas/material';
import {
  BASE_MATERIALS,
  calculateJoulesPerMm,
  createBuiltInPreset,
} from '../../src/catalog/materials';
import { getJobSettings } from '../../src/engine/material/materialSettings';

describe.each(LASER_POWERS_W)('the built-in presets at %i W', power_w => {
  const presets = BASE_MATERIAL_IDS.map(id =>
    createBuiltInPreset(id, { model: 'GENERIC', power_w }),
  );

  it('are inside the ranges of the schema', () => {
    expect(presets.map(preset => materialPresetSchema.parse(preset))).toEqual(
      presets,
    );
  });

  it('engrave at 3000 mm/min or less', () => {
    expect(presets.filter(preset => preset.speed_mmmin > 3000)).toEqual([]);
  });

  it('engrave within 5% of the published energy', () => {
    for (const preset of presets) {
      const joulesPerMm = calculateJoulesPerMm(
        getJobSettings(preset).engrave,
        power_w,
      );
      expect(
        joulesPerMm / BASE_MATERIALS[preset.id].engraveJoulesPerMm,
      ).toBeCloseTo(1, 1);
    }
  });

  it('cut within 5% of the published energy', () => {
    for (const preset of presets.filter(({ id }) => BASE_MATERIALS[id].cut)) {
      const joulesPerMm = calculateJoulesPerMm(
        getJobSettings(preset).cut,
        power_w,
      );
      expect(
        joulesPerMm / BASE_MATERIALS[preset.id].cut.joulesPerMm,
      ).toBeCloseTo(1, 1);
    }
  });

  it('cannot cut slate or metal', () => {
    expect(
      presets.filter(preset => !getJobSettings(preset).cut).map(({ id }) => id),
    ).toEqual(['slate', 'metal']);
  });
});
