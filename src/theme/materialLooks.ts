import type { BaseMaterialId, MaterialPreset } from '../../schemas/material';

export type TextureKind =
  | 'grain'
  | 'bamboo'
  | 'fibers'
  | 'flecks'
  | 'slate'
  | 'leather'
  | 'gloss'
  | 'brushed'
  | 'twill';

export interface MaterialLook {
  /** Gradient stops, from the rear left to the front right. */
  surfaceColors: readonly [string, string];
  markColor: string;
  texture: TextureKind;
  /** Color of the texture's recesses. */
  shadeColor: string;
  /** Multiplies the opacity of every texture layer. */
  textureStrength: number;
  /** True when the mark is lighter than the surface. */
  isDark: boolean;
}

const LIGHT_MARK_COLOR = '#FFF6E5';
const DARK_MARK_COLOR = '#0B0806';

function defineLook(
  texture: TextureKind,
  surfaceColors: MaterialLook['surfaceColors'],
  markColor: string,
  shadeColor: string,
  { textureStrength = 1, isDark = false } = {},
): MaterialLook {
  return {
    texture,
    surfaceColors,
    markColor,
    shadeColor,
    textureStrength,
    isDark,
  };
}

export const MATERIAL_LOOKS: Record<BaseMaterialId, MaterialLook> = {
  wood: defineLook('grain', ['#EBCB9C', '#D9AE76'], '#3B2110', '#9C6A32'),
  plywood: defineLook('grain', ['#F5E3C3', '#E7CC9F'], '#46290F', '#B08A52', {
    textureStrength: 0.8,
  }),
  hardwood: defineLook('grain', ['#B67D4F', '#94592F'], '#1F0F06', '#4F2810', {
    textureStrength: 1.4,
  }),
  bamboo: defineLook('bamboo', ['#E9C784', '#D5A659'], '#41240C', '#94621F'),
  mdf: defineLook('fibers', ['#CDAC82', '#BC986A'], '#2E1B0C', '#7A5730'),
  cork: defineLook('flecks', ['#D6A871', '#C28E54'], '#24140A', '#6E421B'),
  slate: defineLook('slate', ['#363B40', '#24282B'], '#DFE3E4', '#0E1012', {
    isDark: true,
  }),
  leather: defineLook('leather', ['#DCA773', '#C4864E'], '#35190A', '#7D4519'),
  leatherette: defineLook(
    'leather',
    ['#B9743F', '#9D5A2A'],
    '#1E0F07',
    '#54280C',
  ),
  'leatherette-light': defineLook(
    'leather',
    ['#332E2C', '#1D1A19'],
    '#E3C078',
    '#000000',
    { isDark: true },
  ),
  card: defineLook('fibers', ['#F7EFDF', '#EADCC2'], '#54341A', '#A88F66', {
    textureStrength: 0.7,
  }),
  acrylic: defineLook('gloss', ['#26262B', '#0A0A0C'], '#C4C6CC', '#000000', {
    isDark: true,
  }),
  metal: defineLook('brushed', ['#3D4856', '#1D242E'], '#EEF1F4', '#080B10', {
    isDark: true,
  }),
  denim: defineLook('twill', ['#3F5E8A', '#284068'], '#DCE6F2', '#0F1F3B', {
    isDark: true,
  }),
};

/** Kept as constants, so that memoized components see one identity per material. */
const OPPOSITE_LOOKS = Object.fromEntries(
  Object.entries(MATERIAL_LOOKS).map(([baseMaterialId, look]) => [
    baseMaterialId,
    {
      ...look,
      isDark: !look.isDark,
      surfaceColors: look.isDark
        ? ['#D5D8DB', '#B4B9BE']
        : ['#5A4130', '#3A281C'],
      shadeColor: look.isDark ? '#666D74' : '#150C06',
      markColor: look.isDark ? DARK_MARK_COLOR : LIGHT_MARK_COLOR,
    } satisfies MaterialLook,
  ]),
);

/**
 * A custom preset can mark the opposite way from its base, as stained wood does. It then keeps the
 * base's texture on a surface that contrasts with its mark. Without a preset, the look is wood's.
 */
export function getMaterialLook(
  preset: Pick<MaterialPreset, 'baseMaterialId' | 'dark'> | null,
): MaterialLook {
  if (!preset) {
    return MATERIAL_LOOKS.wood;
  }
  const baseLook = MATERIAL_LOOKS[preset.baseMaterialId];
  return baseLook.isDark === preset.dark
    ? baseLook
    : OPPOSITE_LOOKS[preset.baseMaterialId];
}
