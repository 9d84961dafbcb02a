import type { Design } from '../../../schemas/design';
import type { DesignObject } from '../../../schemas/designObject';
import type { ObjectBox } from '../artwork/objectMatrix';
import type { Point } from '../geometry/types';

function scalePayload(
  object: DesignObject,
  scaleX: number,
  scaleY: number,
): DesignObject['payload'] {
  if (object.kind === 'text') {
    return { ...object.payload, size_mm: object.payload.size_mm * scaleY };
  }
  // A border keeps its thickness when only one side is stretched.
  const isProportional = Math.abs(scaleX / scaleY - 1) < 1e-3;
  if (object.kind === 'shape' && isProportional) {
    return {
      ...object.payload,
      border_mm: object.payload.border_mm * scaleY,
      cornerRadius_mm: object.payload.cornerRadius_mm * scaleY,
    };
  }
  return object.payload;
}

/** Gives `object` a new box, and keeps its text size, border and corner radius in step. */
export function resizeObject<Kind extends DesignObject>(
  object: Kind,
  { x_mm, y_mm, w_mm, h_mm }: ObjectBox,
): Kind {
  const scaleX = object.w_mm > 0 && w_mm > 0 ? w_mm / object.w_mm : 1;
  const scaleY = object.h_mm > 0 && h_mm > 0 ? h_mm / object.h_mm : 1;
  const payload = scalePayload(object, scaleX, scaleY);
  return { ...object, x_mm, y_mm, w_mm, h_mm, payload };
}

/** Scales `objects` proportionally, as one group, about `origin`. */
export function scaleObjects<Kind extends DesignObject>(
  objects: Kind[],
  scale: number,
  origin: Point,
): Kind[] {
  return objects.map(object =>
    resizeObject(object, {
      x_mm: origin.x + (object.x_mm - origin.x) * scale,
      y_mm: origin.y + (object.y_mm - origin.y) * scale,
      w_mm: object.w_mm * scale,
      h_mm: object.h_mm * scale,
    }),
  );
}

function translateBox<Box extends Pick<ObjectBox, 'x_mm' | 'y_mm'>>(
  box: Box,
  offset: Point,
): Box {
  return { ...box, x_mm: box.x_mm + offset.x, y_mm: box.y_mm + offset.y };
}

export function translateObjects<Kind extends DesignObject>(
  objects: Kind[],
  offset: Point,
): Kind[] {
  return objects.map(object => translateBox(object, offset));
}

/** Moves the item together with everything on it. */
export function translateDesign(design: Design, offset: Point): Design {
  return {
    ...design,
    objects: translateObjects(design.objects, offset),
    fitTarget: design.fitTarget && translateBox(design.fitTarget, offset),
  };
}
