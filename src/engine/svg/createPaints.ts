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
import { WHITE_HEX } from './color';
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

type ShapePaint = Omit<SvgPaint, 'shapeIndex'>;

/** Exporters size the page to the artwork with some rounding, which must not clip a cut. */
const PAGE_MARGIN_RATIO = 0.01;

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

  function reportOverhang(paths: Coordinates[], hex: string): void {
    const bounds = calculateBounds(paths);
    if (page && bounds && hex !== WHITE_HEX && !isInsideRegion(page, bounds)) {
      addNotice('outsidePage');
    }
  }

  /** A replacement font may be wider than the original, and must not lose letters for that. */
  function isTextOnPage({ isText }: Shape, { fillRings, stroke }: FlatShape) {
    const bounds =
      isText &&
      calculateBounds(stroke ? listCoordinates(stroke.centerLines) : fillRings);
    return bounds && pageBounds && intersectsBounds(bounds, pageBounds);
  }

  async function createFillPaint(
    { fill, fillRule }: Shape,
    fillRings: Coordinates[],
    regions: ClipRegion[],
  ): Promise<ShapePaint | null> {
    if (!fill) {
      return null;
    }
    let rings =
      fillRule === 'evenodd'
        ? await clipper.normalize(fillRings, fillRule)
        : fillRings;
    for (const region of regions) {
      if (region === page) {
        reportOverhang(rings, fill.hex);
      }
      rings = await clipArea(clipper, rings, region);
    }
    const bounds = calculateBounds(rings);
    return (
      bounds && { ...fill, rings, bounds, isOriented: rings !== fillRings }
    );
  }

  async function createStrokePaint(
    { color }: ShapeStroke,
    { width, centerLines: wholeLines, createRings }: FlatStroke,
    regions: ClipRegion[],
  ): Promise<ShapePaint | null> {
    // A thin white line is a knock-out like any other white mark, never a cut.
    const isHairline = width <= maxHairlineWidth && color.hex !== WHITE_HEX;
    let rings = isHairline ? [] : createRings();
    let centerLines = wholeLines.filter(({ coordinates }) =>
      coordinates.some((value, index) => value !== coordinates[index % 2]),
    );
    for (const region of regions) {
      if (region === page) {
        reportOverhang(listCoordinates(centerLines), color.hex);
      }
      rings = await clipArea(clipper, rings, region);
      centerLines = clipCenterLines(clipper, centerLines, region);
    }
    const bounds = calculateBounds(
      isHairline ? listCoordinates(centerLines) : rings,
    );
    const stroke = { centerLines, width, isHairline };
    return bounds && { ...color, rings, bounds, isOriented: true, stroke };
  }

  const paints: SvgPaint[] = [];
  for (const [shapeIndex, shape] of shapes.entries()) {
    const flat = flattenShape(shape);
    const regions = [
      ...(shape.clip ? [await resolveRegion(shape.clip)] : []),
      ...(page && !isTextOnPage(shape, flat) ? [page] : []),
    ];
    const fill = await createFillPaint(shape, flat.fillRings, regions);
    const stroke =
      shape.stroke &&
      flat.stroke &&
      (await createStrokePaint(shape.stroke, flat.stroke, regions));
    // A hairline in the colour of its own fill only hides seams between shapes; it is no cut.
    const isSeamCover = stroke?.stroke?.isHairline && stroke.hex === fill?.hex;
    const shapePaints = isSeamCover ? [fill] : [fill, stroke];
    if (shape.stroke?.isBelowFill) {
      shapePaints.reverse();
    }
    for (const paint of shapePaints) {
      if (paint) {
        paints.push({ ...paint, shapeIndex });
      }
    }
    if (slicer.isDue()) {
      await slicer.yieldToUi(shapeIndex / shapes.length);
    }
  }
  return paints;
}
