import {
  calculateBounds,
  getLongerSide,
  intersectsBounds,
} from '../geometry/bounds';
import { listCoordinates } from '../geometry/polygon';
import type { Bounds, Coordinates, Matrix } from '../geometry/types';
import type { TimeSlicer } from '../task';
import { createAreaClipper } from './areaClipper';
import {
  clipArea,
  clipCenterLines,
  createPageRegion,
  createRegionResolver,
  isInsideRegion,
  type ClipRegion,
} from './clipRegion';
import { WHITE_HEX, type PaintColor } from './color';
import {
  createShapeFlattener,
  type FlatShape,
  type FlatStroke,
} from './flattenShape';
import type { Shape, ShapeStroke } from './shape';
import type { AddNotice, SvgPaint } from './types';

export interface PaintOptions {
  /** Maps the page's pixels to drawing units. */
  pageMatrix: Matrix;
  /** In drawing units, as are `tolerance` and `maxHairlineWidth`. */
  pageBounds: Bounds | null;
  tolerance: number;
  maxHairlineWidth: number;
  addNotice: AddNotice;
  slicer: TimeSlicer;
}

/** Exporters size the page to the artwork with some rounding, which must not clip a cut. */
const PAGE_MARGIN_RATIO = 0.01;

/** Returns null when there is nothing to paint. */
function createPaint(
  shapeIndex: number,
  { hex, isOpaque }: PaintColor,
  rings: Coordinates[],
  isOriented: boolean,
  stroke?: SvgPaint['stroke'],
): SvgPaint | null {
  const bounds = calculateBounds(
    stroke?.isHairline ? listCoordinates(stroke.centerLines) : rings,
  );
  return (
    bounds && { shapeIndex, hex, isOpaque, rings, isOriented, bounds, stroke }
  );
}

/** Flattens and clips `shapes`. What is not visible yields no paint. */
export async function createPaints(
  shapes: Shape[],
  {
    pageMatrix,
    pageBounds,
    tolerance,
    maxHairlineWidth,
    addNotice,
    slicer,
  }: PaintOptions,
): Promise<SvgPaint[]> {
  const clipper = createAreaClipper(slicer);
  const flattenShape = createShapeFlattener(pageMatrix, tolerance);
  const resolveRegion = createRegionResolver(clipper, flattenShape);
  const page =
    pageBounds &&
    createPageRegion(pageBounds, PAGE_MARGIN_RATIO * getLongerSide(pageBounds));

  /** A replacement font may be wider than the original, and must not lose letters for that. */
  function isTextOnPage({ isText }: Shape, { fillRings, stroke }: FlatShape) {
    const bounds =
      isText &&
      calculateBounds(stroke ? listCoordinates(stroke.centerLines) : fillRings);
    return bounds && pageBounds && intersectsBounds(bounds, pageBounds);
  }

  function reportOverhang({ hex, rings, stroke }: SvgPaint): void {
    const bounds = calculateBounds(
      stroke ? listCoordinates(stroke.centerLines) : rings,
    );
    if (page && bounds && hex !== WHITE_HEX && !isInsideRegion(page, bounds)) {
      addNotice('outsidePage');
    }
  }

  async function clipPaint(
    paint: SvgPaint,
    region: ClipRegion,
  ): Promise<SvgPaint | null> {
    if (region === page) {
      reportOverhang(paint);
    }
    const rings = await clipArea(clipper, paint.rings, region);
    const stroke = paint.stroke && {
      ...paint.stroke,
      centerLines: clipCenterLines(clipper, paint.stroke.centerLines, region),
    };
    const isOriented = paint.isOriented || rings !== paint.rings;
    return createPaint(paint.shapeIndex, paint, rings, isOriented, stroke);
  }

  function createStrokePaint(
    shapeIndex: number,
    { color }: ShapeStroke,
    { width, centerLines: allLines, createRings }: FlatStroke,
  ): SvgPaint | null {
    // A thin white line is a knock-out like any other white mark, never a cut.
    const isHairline = width <= maxHairlineWidth && color.hex !== WHITE_HEX;
    const centerLines = allLines.filter(({ coordinates }) =>
      coordinates.some((value, index) => value !== coordinates[index % 2]),
    );
    const rings = isHairline ? [] : createRings();
    const stroke = { centerLines, width, isHairline };
    return createPaint(shapeIndex, color, rings, true, stroke);
  }

  const paints: SvgPaint[] = [];
  for (let shapeIndex = 0; shapeIndex < shapes.length; shapeIndex++) {
    const shape = shapes[shapeIndex];
    const flat = flattenShape(shape);
    const isEvenOdd = shape.fill !== null && shape.fillRule === 'evenodd';
    const fillRings = isEvenOdd
      ? await clipper.normalize(flat.fillRings, 'evenodd')
      : flat.fillRings;
    let fill =
      shape.fill && createPaint(shapeIndex, shape.fill, fillRings, isEvenOdd);
    let stroke =
      shape.stroke &&
      flat.stroke &&
      createStrokePaint(shapeIndex, shape.stroke, flat.stroke);

    const regions = shape.clip ? [await resolveRegion(shape.clip)] : [];
    if (page && !isTextOnPage(shape, flat)) {
      regions.push(page);
    }
    for (const region of regions) {
      if (fill && !isInsideRegion(region, fill.bounds)) {
        fill = await clipPaint(fill, region);
      }
      if (stroke && !isInsideRegion(region, stroke.bounds)) {
        stroke = await clipPaint(stroke, region);
      }
    }

    // A hairline in the colour of its own fill only hides seams between shapes; it is no cut.
    const isSeamCover = stroke?.stroke?.isHairline && stroke.hex === fill?.hex;
    const shapePaints = isSeamCover ? [fill] : [fill, stroke];
    if (shape.stroke?.isBelowFill) {
      shapePaints.reverse();
    }
    paints.push(...shapePaints.filter(paint => paint !== null));
    if (slicer.isDue()) {
      await slicer.yieldToUi(shapeIndex / shapes.length);
    }
  }
  return paints;
}
