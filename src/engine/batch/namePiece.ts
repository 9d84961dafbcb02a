import type { Design, FitTarget } from '../../../schemas/design';
import type { DesignObject, TextObject } from '../../../schemas/designObject';
import type { NameBatch } from '../../../schemas/nameBatch';
import { listInkPaths } from '../artwork/layers';
import { getObjectMatrix } from '../artwork/objectMatrix';
import type { ArtworkResolver } from '../artwork/resolver';
import { getBoxCenter } from '../design/baseObject';
import { getItemBounds } from '../design/itemBounds';
import { updateTextObject } from '../design/textObject';
import { scaleObjects, translateObjects } from '../design/transformObjects';
import {
  calculateBounds,
  containsBounds,
  expandBounds,
  getBoundsRing,
} from '../geometry/bounds';
import { offsetRings } from '../geometry/clipper';
import { calculateConvexHull } from '../geometry/convexHull';
import { createEllipseRing } from '../geometry/curves';
import { transformPoint } from '../geometry/matrix';
import { containsPoint, toPoints } from '../geometry/polygon';
import type { Bounds, Coordinates, Point } from '../geometry/types';
import { ALIGNMENT_RATIOS } from '../text/layOutText';

/** Text that was fitted to the margin touches it, and must not count as overflowing. */
const TOLERANCE_MM = 0.05;
const BORDER_CLEARANCE_MM = 1;
const BISECTION_COUNT = 12;

type Template = Pick<NameBatch, 'template' | 'objectId'>;

export function findTemplateText({ template, objectId }: Template): TextObject {
  const object = template.objects.find(({ id }) => id === objectId);
  if (object?.kind !== 'text') {
    throw new Error(`The template has no text object: objectId=${objectId}`);
  }
  return object;
}

/** Returns the point that the text's alignment holds still. */
function getAnchor(object: TextObject): Point {
  return transformPoint(
    {
      x: object.w_mm * ALIGNMENT_RATIOS[object.payload.align],
      y: object.h_mm / 2,
    },
    getObjectMatrix(object),
  );
}

function createItemRing(item: FitTarget): Coordinates {
  const inset = item.margin_mm - TOLERANCE_MM;
  const { x, y } = getBoxCenter(item);
  return item.shape === 'circle'
    ? createEllipseRing(x, y, item.w_mm / 2 - inset, item.h_mm / 2 - inset)
    : getBoundsRing(expandBounds(getItemBounds(item), -inset));
}

async function resolveInkPaths(
  resolver: ArtworkResolver,
  objects: DesignObject[],
): Promise<Coordinates[]> {
  return listInkPaths(
    (await resolver.resolveDraftArtwork({ objects }, { isDarkMaterial: false }))
      .layers,
  );
}

function containsAll(ring: Coordinates, points: Point[]): boolean {
  return points.every(point => containsPoint([ring], point));
}

/** Returns the outlines that a name must stay inside: the item's, and any border or cut line round the text. */
async function listLimits(
  resolver: ArtworkResolver,
  batch: Template,
  bed: Bounds,
): Promise<Coordinates[]> {
  const { template, objectId } = batch;
  const text = findTemplateText(batch);
  const textHull = calculateConvexHull(await resolveInkPaths(resolver, [text]));
  const textBounds = calculateBounds([textHull]);
  const otherPaths = await resolveInkPaths(
    resolver,
    template.objects.filter(({ id }) => id !== objectId),
  );
  const borders = otherPaths
    .filter(
      path =>
        textBounds &&
        containsBounds(calculateBounds([path]) ?? textBounds, textBounds) &&
        containsAll(path, toPoints(textHull)),
    )
    .map(
      path =>
        offsetRings([path], -BORDER_CLEARANCE_MM).find(ring =>
          containsAll(ring, toPoints(textHull)),
        ) ?? path,
    );
  const item = template.fitTarget
    ? createItemRing(template.fitTarget)
    : getBoundsRing(bed);
  return containsAll(item, [getAnchor(text)]) ? [item, ...borders] : borders;
}

/** Returns the largest scale about `anchor`, up to 1, at which `points` lie inside every limit. */
function findFittingScale(
  points: Point[],
  anchor: Point,
  limits: Coordinates[],
): number {
  function isFitting(scale: number): boolean {
    const scaledPoints = points.map(({ x, y }) => ({
      x: anchor.x + (x - anchor.x) * scale,
      y: anchor.y + (y - anchor.y) * scale,
    }));
    return limits.every(ring => containsAll(ring, scaledPoints));
  }
  if (isFitting(1)) {
    return 1;
  }
  let scale = 0;
  for (let step = 1; step <= BISECTION_COUNT; step++) {
    const candidate = scale + 2 ** -step;
    scale = isFitting(candidate) ? candidate : scale;
  }
  // Text that is aligned on a limit fits at no scale, so shrinking it would not help.
  return scale || 1;
}

/** Returns the template with `name` at the template's size, or smaller where that would overflow. */
export async function createNamePiece(
  resolver: ArtworkResolver,
  batch: Template,
  name: string,
  bed: Bounds,
): Promise<Design> {
  const templateText = findTemplateText(batch);
  const anchor = getAnchor(templateText);
  const centeredText = await updateTextObject(resolver, templateText, {
    text: name,
  });
  const { x, y } = getAnchor(centeredText);
  const alignedText = translateObjects([centeredText], {
    x: anchor.x - x,
    y: anchor.y - y,
  });
  const hull = calculateConvexHull(
    await resolveInkPaths(resolver, alignedText),
  );
  const scale = findFittingScale(
    toPoints(hull),
    anchor,
    await listLimits(resolver, batch, bed),
  );
  const [text] = scaleObjects(alignedText, scale, anchor);
  return {
    ...batch.template,
    name,
    objects: batch.template.objects.map(object =>
      object.id === text.id ? text : object,
    ),
  };
}
