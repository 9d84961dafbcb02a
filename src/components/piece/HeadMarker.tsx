import { Circle, G } from 'react-native-svg';
import type { Point } from '../../engine/geometry/types';
import { Colors } from '../../theme';

interface HeadMarkerProps {
  position: Point;
  radiusMm: number;
}

/** The laser head: an SVG group in bed millimetres. */
export function HeadMarker({ position, radiusMm }: HeadMarkerProps) {
  return (
    <G transform={`translate(${position.x} ${position.y})`}>
      <Circle r={2.6 * radiusMm} fill={Colors.selection} fillOpacity={0.28} />
      <Circle
        r={radiusMm}
        fill={Colors.white}
        stroke={Colors.selection}
        strokeWidth={0.6 * radiusMm}
      />
    </G>
  );
}
