import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { ART_VIEW_SIZE } from '../../catalog/art';
import showcase from '../../catalog/art/showcase.json';
import { MATERIAL_LOOKS } from '../../theme/materialLooks';
import { BedSvg } from '../piece/BedSvg';
import { MaterialSurface } from '../piece/MaterialSurface';

const DIAMETER_MM = 100;
const SCALE = DIAMETER_MM / ART_VIEW_SIZE;
const ITEM = {
  shape: 'circle',
  w_mm: DIAMETER_MM,
  h_mm: DIAMETER_MM,
  x_mm: 0,
  y_mm: 0,
} as const;
const VIEW_BOUNDS = {
  minX: -5,
  minY: -5,
  maxX: DIAMETER_MM + 5,
  maxY: DIAMETER_MM + 5,
};

/** An illustration of a finished piece. */
export function ShowcaseCoaster({ size }: { size: number }) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <BedSvg viewBounds={VIEW_BOUNDS}>
        <MaterialSurface item={ITEM} look={MATERIAL_LOOKS.wood} />
        <Path
          d={showcase.coaster}
          fill={MATERIAL_LOOKS.wood.markColor}
          transform={`translate(0 ${DIAMETER_MM}) scale(${SCALE} ${-SCALE})`}
        />
      </BedSvg>
    </View>
  );
}
