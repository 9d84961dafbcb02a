import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { BaseMaterialId } from '../../../schemas/material';
import { getMaterialLook, MATERIAL_LOOKS } from '../../theme/materialLooks';
import { MaterialSurface } from './MaterialSurface';

interface MaterialSwatchProps {
  baseMaterialId: BaseMaterialId;
  /** A custom preset's `dark`; defaults to the base material's. */
  dark?: boolean;
  size: number;
  shape?: 'circle' | 'rounded';
}

const SAMPLE_SIZE_MM = 28;
const SAMPLE_ITEM = {
  shape: 'rectangle',
  x_mm: 0,
  y_mm: 0,
  w_mm: SAMPLE_SIZE_MM,
  h_mm: SAMPLE_SIZE_MM,
} as const;

/** A decorative sample of a material; its name is always shown beside it. */
export function MaterialSwatch({
  baseMaterialId,
  dark = MATERIAL_LOOKS[baseMaterialId].isDark,
  size,
  shape = 'rounded',
}: MaterialSwatchProps) {
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: size * (shape === 'circle' ? 0.5 : 0.3),
    overflow: 'hidden',
  } as const;
  return (
    <View style={frameStyle} aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`1 1 ${SAMPLE_SIZE_MM - 2} ${SAMPLE_SIZE_MM - 2}`}
      >
        <MaterialSurface
          item={SAMPLE_ITEM}
          look={getMaterialLook({ baseMaterialId, dark })}
          hasShadow={false}
        />
      </Svg>
    </View>
  );
}
