import { calculateBounds } from '../geometry/bounds';
import type { FillRuleName } from '../geometry/clipper';
import { calculateMeanScale } from '../geometry/matrix';
import type { PathSegments } from '../geometry/parsePathData';
import type { StrokeStyle } from '../geometry/stroke';
import type { Bounds, Coordinates, Matrix } from '../geometry/types';
import type { ColorResolver, PaintColor } from './color';
import type { Style } from './style';
import { parseLength, parseLengths } from './values';

export interface ShapeStroke extends StrokeStyle {
  color: PaintColor;
  /** Empty for a solid line. */
  dashPattern: number[];
  dashOffset: number;
  isBelowFill: boolean;
}

/** A rendered element before flattening. Lengths are in its own user units. */
export interface Shape {
  segments: PathSegments;
  /** Maps user units to the page's pixels. */
  matrix: Matrix;
  fill: PaintColor | null;
  fillRule: FillRuleName;
  stroke: ShapeStroke | null;
  clip: Clip | null;
  isText: boolean;
}

/** A clip path, a viewport or a mask. It applies together with its `parent`. */
export interface Clip {
  parent: Clip | null;
  /** In paint order. Each adds its area, unless it is a dark shape of a luminance mask. */
  shapes: Shape[];
  isLuminanceMask: boolean;
}

function readDashPattern(style: Style): number[] {
  const lengths = parseLengths(
    style.properties['stroke-dasharray'],
    'diagonal',
    style,
  );
  const pattern = lengths.length % 2 ? [...lengths, ...lengths] : lengths;
  const hasGap = pattern.some((length, index) => index % 2 && length > 0);
  return hasGap && pattern.every(length => length >= 0) ? pattern : [];
}

export function scaleStroke(stroke: ShapeStroke, scale: number): ShapeStroke {
  return {
    ...stroke,
    width: stroke.width * scale,
    dashPattern: stroke.dashPattern.map(length => length * scale),
    dashOffset: stroke.dashOffset * scale,
  };
}

export function readStroke(
  style: Style,
  resolveColor: ColorResolver,
  nonScalingMatrix?: Matrix,
): ShapeStroke | null {
  const color = resolveColor('stroke', style);
  if (!color) {
    return null;
  }
  const { properties } = style;
  const scale = nonScalingMatrix ? 1 / calculateMeanScale(nonScalingMatrix) : 1;
  const readLength = (name: string) =>
    parseLength(properties[name], 'diagonal', style);
  const width = (readLength('stroke-width') ?? 1) * scale;
  const lineCap = properties['stroke-linecap'];
  const lineJoin = properties['stroke-linejoin'];
  return width > 0 && Number.isFinite(width)
    ? {
        color,
        width,
        lineCap: lineCap === 'round' || lineCap === 'square' ? lineCap : 'butt',
        lineJoin:
          lineJoin === 'round' || lineJoin === 'bevel' ? lineJoin : 'miter',
        miterLimit: Number(properties['stroke-miterlimit']) || 4,
        dashPattern: readDashPattern(style).map(length => length * scale),
        dashOffset: (readLength('stroke-dashoffset') ?? 0) * scale,
        isBelowFill: /^(markers\s+)?stroke/.test(properties['paint-order']),
      }
    : null;
}

/** Returns null when `paths` is empty or has a coordinate that is not finite. */
export function calculateFiniteBounds(paths: Coordinates[]): Bounds | null {
  return paths.every(path => path.every(Number.isFinite))
    ? calculateBounds(paths)
    : null;
}
