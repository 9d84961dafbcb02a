import type { Design } from '../../../schemas/design';
import type {
  MaterialPreset,
  Operation,
  OperationSettings,
} from '../../../schemas/material';
import { BASE_MATERIALS, calculateJoulesPerMm } from '../../catalog/materials';
import type { JobSettings } from '../toolpath/jobTypes';

/** The preset fields that hold each operation's settings. */
const PRESET_KEYS = {
  engrave: {
    power_pct: 'engravePower_pct',
    speed_mmmin: 'speed_mmmin',
    passes: 'passes',
  },
  score: {
    power_pct: 'scorePower_pct',
    speed_mmmin: 'scoreSpeed_mmmin',
    passes: 'scorePasses',
  },
  cut: {
    power_pct: 'cutPower_pct',
    speed_mmmin: 'cutSpeed_mmmin',
    passes: 'cutPasses',
  },
} as const;

export function getOperationSettings(
  preset: MaterialPreset,
  operation: Operation,
): OperationSettings {
  const keys = PRESET_KEYS[operation];
  return {
    power_pct: preset[keys.power_pct],
    speed_mmmin: preset[keys.speed_mmmin],
    passes: preset[keys.passes],
  };
}

export function withOperationSettings(
  preset: MaterialPreset,
  operation: Operation,
  settings: OperationSettings,
): MaterialPreset {
  const keys = PRESET_KEYS[operation];
  return {
    ...preset,
    [keys.power_pct]: settings.power_pct,
    [keys.speed_mmmin]: settings.speed_mmmin,
    [keys.passes]: settings.passes,
  };
}

export function canCut(preset: MaterialPreset): boolean {
  return preset.cutPower_pct > 0;
}

export function getJobSettings(
  preset: MaterialPreset,
  overrides: Design['settingsOverrides'] = {},
): JobSettings {
  const getSettings = (operation: Operation) =>
    overrides[operation] ?? getOperationSettings(preset, operation);
  return {
    engrave: getSettings('engrave'),
    score: getSettings('score'),
    cut: canCut(preset) ? getSettings('cut') : null,
    lineIntervalMm: preset.lineInterval_mm,
  };
}

/** Sets the design's material and laser. The edits made for the previous ones do not carry over. */
export function withMaterial(design: Design, preset: MaterialPreset): Design {
  return {
    ...design,
    materialId: preset.id,
    laserModelId: preset.laserModel,
    laserPower_w: preset.laserPower_w,
    settingsOverrides: {},
  };
}

/**
 * True when a flammable material is engraved or outlined at more than its cutting energy. The limit
 * is the base material's, so that raising a custom preset's cut settings does not lift it.
 */
export function hasFireRisk(
  preset: MaterialPreset,
  design: Pick<Design, 'objects' | 'settingsOverrides'>,
): boolean {
  const { cut } = BASE_MATERIALS[preset.baseMaterialId];
  const { engrave, score } = getJobSettings(preset, design.settingsOverrides);
  const objectSettings = design.objects.flatMap(
    object => object.engraveSettings ?? [],
  );
  return (
    cut !== undefined &&
    [engrave, score, ...objectSettings].some(
      settings =>
        calculateJoulesPerMm(settings, preset.laserPower_w) > cut.joulesPerMm,
    )
  );
}
