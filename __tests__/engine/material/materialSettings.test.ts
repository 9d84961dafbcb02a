import { createBuiltInPreset } from '../../../src/catalog/materials';
import {
  getJobSettings,
  hasFireRisk,
  withMaterial,
} from '../../../src/engine/material/materialSettings';
import { createDesign } from '../../../src/store/editor/draftThunks';

const LASER = { model: 'T1_7W', power_w: 7 };
const WOOD = createBuiltInPreset('wood', LASER);
const SLATE = createBuiltInPreset('slate', LASER);
const HOT_SETTINGS = { power_pct: 100, speed_mmmin: 100, passes: 1 };
const HOT_DESIGN = {
  ...createDesign(WOOD),
  settingsOverrides: { engrave: HOT_SETTINGS },
};

it('prefers an override to the preset', () => {
  expect(getJobSettings(WOOD, { engrave: HOT_SETTINGS }).engrave).toEqual(
    HOT_SETTINGS,
  );
});

it('does not let an override cut slate', () => {
  expect(getJobSettings(SLATE, { cut: HOT_SETTINGS }).cut).toBeNull();
});

it('drops the overrides when the material changes', () => {
  expect(withMaterial(HOT_DESIGN, SLATE).settingsOverrides).toEqual({});
});

describe('hasFireRisk', () => {
  it('is false at the recommended settings', () => {
    expect(hasFireRisk(WOOD, createDesign(WOOD))).toBe(false);
  });

  it('is true when wood is engraved above its cutting energy', () => {
    expect(hasFireRisk(WOOD, HOT_DESIGN)).toBe(true);
  });

  it('is true when only one grid cell is above the cutting energy', () => {
    expect(
      hasFireRisk(
        WOOD,
        createDesign(WOOD, [{ engraveSettings: HOT_SETTINGS }]),
      ),
    ).toBe(true);
  });

  it('stays true when a custom preset raises its own cutting energy', () => {
    expect(hasFireRisk({ ...WOOD, cutPasses: 10 }, HOT_DESIGN)).toBe(true);
  });

  it('is false on slate', () => {
    expect(hasFireRisk(SLATE, HOT_DESIGN)).toBe(false);
  });
});
