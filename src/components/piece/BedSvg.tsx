import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';
import type { Bounds } from '../../engine/geometry/types';

interface BedSvgProps {
  /** The part of the bed to show. It is scaled to fit the parent view and centred in it. */
  viewBounds: Bounds;
  /** SVG elements in bed millimetres, Y up. */
  children: ReactNode;
}

export function BedSvg({ viewBounds, children }: BedSvgProps) {
  const { minX, minY, maxX, maxY } = viewBounds;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${minX} ${-maxY} ${maxX - minX} ${maxY - minY}`}
      style={StyleSheet.absoluteFill}
    >
      <G transform="scale(1 -1)">{children}</G>
    </Svg>
  );
}
