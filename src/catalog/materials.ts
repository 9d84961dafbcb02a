import type { LaserPower, LaserProfile } from '../../schemas/laserProfile';
import type {
  BaseMaterialId,
  MaterialPreset,
  OperationSettings,
} from '../../schemas/material';

export type MaterialHazard =
  | 'glueFumes'
  | 'smoulders'
  | 'chromeTanned'
  | 'pvcLookalike'
  | 'ignites'
  | 'acrylicFlame'
  | 'reflective';

export interface BaseMaterial {
  /** True when the mark is lighter than the surface. */
  isDark: boolean;
  engraveJoulesPerMm: number;
  /** Absent for stone and metal, which neither cut nor burn. */
  cut?: { joulesPerMm: number; thicknessMm: number };
  hazard?: MaterialHazard;
}

const LEATHERETTE = {
  engraveJoulesPerMm: 0.036,
  cut: { joulesPerMm: 0.66, thicknessMm: 0.7 },
  hazard: 'pvcLookalike',
} as const;

/** docs/materials.md gives the source of each figure. */
export const BASE_MATERIALS: Record<BaseMaterialId, BaseMaterial> = {
  wood: {
    isDark: false,
    engraveJoulesPerMm: 0.084,
    cut: { joulesPerMm: 1.7, thicknessMm: 3 },
  },
  plywood: {
    isDark: false,
    engraveJoulesPerMm: 0.088,
    cut: { joulesPerMm: 4.1, thicknessMm: 3 },
    hazard: 'glueFumes',
  },
  hardwood: {
    isDark: false,
    engraveJoulesPerMm: 0.088,
    cut: { joulesPerMm: 3.3, thicknessMm: 4 },
  },
  bamboo: {
    isDark: false,
    engraveJoulesPerMm: 0.08,
    cut: { joulesPerMm: 2.2, thicknessMm: 1.8 },
  },
  mdf: {
    isDark: false,
    engraveJoulesPerMm: 0.04,
    cut: { joulesPerMm: 5, thicknessMm: 3 },
    hazard: 'glueFumes',
  },
  cork: {
    isDark: false,
    engraveJoulesPerMm: 0.04,
    cut: { joulesPerMm: 1.7, thicknessMm: 3 },
    hazard: 'smoulders',
  },
  slate: { isDark: true, engraveJoulesPerMm: 0.05 },
  leather: {
    isDark: false,
    engraveJoulesPerMm: 0.044,
    cut: { joulesPerMm: 2.5, thicknessMm: 3 },
    hazard: 'chromeTanned',
  },
  leatherette: { isDark: false, ...LEATHERETTE },
  'leatherette-light': { isDark: true, ...LEATHERETTE },
  card: {
    isDark: false,
    engraveJoulesPerMm: 0.03,
    cut: { joulesPerMm: 0.17, thicknessMm: 0.2 },
    hazard: 'ignites',
  },
  acrylic: {
    isDark: true,
    engraveJoulesPerMm: 0.051,
    cut: { joulesPerMm: 4.4, thicknessMm: 3 },
    hazard: 'acrylicFlame',
  },
  metal: { isDark: true, engraveJoulesPerMm: 0.11, hazard: 'reflective' },
  denim: {
    isDark: true,
    engraveJoulesPerMm: 0.04,
    cut: { joulesPerMm: 0.6, thicknessMm: 0.5 },
    hazard: 'ignites',
  },
};

export const DEFAULT_MATERIAL_ID: BaseMaterialId = 'wood';
const LINE_INTERVAL_MM = 0.1;
/** Keeps the overscan near 2.5 mm, so that an item at the origin loses little of it. */
const MAX_ENGRAVE_SPEED_MMMIN = 3000;
/** Low enough for the head to hold its speed through curves. */
const MAX_LINE_SPEED_MMMIN = 1500;
/** A slower pass heats one spot long enough to light it, so the energy is split into passes. */
const MIN_PASS_SPEED_MMMIN = 200;
const SPEED_STEP_MMMIN = 10;

export function calculateJoulesPerMm(
  { power_pct, speed_mmmin, passes }: OperationSettings,
  laserPowerW: LaserPower,
): number {
  return ((laserPowerW * power_pct) / 100) * (60 / speed_mmmin) * passes;
}

/** Returns the fastest settings, up to `maxSpeed`, that deliver `joulesPerMm`. */
function scaleToLaser(
  joulesPerMm: number,
  laserPowerW: LaserPower,
  maxSpeed: number,
): OperationSettings {
  const fullPowerSpeed = (60 * laserPowerW) / joulesPerMm;
  if (fullPowerSpeed >= maxSpeed) {
    return {
      power_pct: Math.round((100 * maxSpeed) / fullPowerSpeed),
      speed_mmmin: maxSpeed,
      passes: 1,
    };
  }
  const passes = Math.ceil(MIN_PASS_SPEED_MMMIN / fullPowerSpeed);
  return {
    power_pct: 100,
    speed_mmmin:
      SPEED_STEP_MMMIN *
      Math.round((fullPowerSpeed * passes) / SPEED_STEP_MMMIN),
    passes,
  };
}

/** The preset's `name` is its id; the store replaces it with the localised name. */
export function createBuiltInPreset(
  id: BaseMaterialId,
  laser: Pick<LaserProfile, 'model' | 'power_w'>,
): MaterialPreset {
  const material = BASE_MATERIALS[id];
  const engrave = scaleToLaser(
    material.engraveJoulesPerMm,
    laser.power_w,
    MAX_ENGRAVE_SPEED_MMMIN,
  );
  const score = scaleToLaser(
    material.engraveJoulesPerMm,
    laser.power_w,
    MAX_LINE_SPEED_MMMIN,
  );
  const cut = material.cut
    ? scaleToLaser(
        material.cut.joulesPerMm,
        laser.power_w,
        MAX_LINE_SPEED_MMMIN,
      )
    : { ...score, power_pct: 0 };
  return {
    id,
    name: id,
    baseMaterialId: id,
    dark: material.isDark,
    laserModel: laser.model,
    laserPower_w: laser.power_w,
    engravePower_pct: engrave.power_pct,
    speed_mmmin: engrave.speed_mmmin,
    passes: engrave.passes,
    lineInterval_mm: LINE_INTERVAL_MM,
    scorePower_pct: score.power_pct,
    scoreSpeed_mmmin: score.speed_mmmin,
    scorePasses: score.passes,
    cutPower_pct: cut.power_pct,
    cutSpeed_mmmin: cut.speed_mmmin,
    cutPasses: cut.passes,
    cutThickness_mm: material.cut?.thicknessMm,
    builtIn: true,
  };
}
