import { nanoid } from '@reduxjs/toolkit';
import type { DesignObject } from '../../../schemas/designObject';
import type { ObjectBox } from '../artwork/objectMatrix';
import { getBoundsHeight, getBoundsWidth } from '../geometry/bounds';
import type { Bounds, Point } from '../geometry/types';

export type BaseObject = Omit<DesignObject, 'kind' | 'payload'>;

/** Returns the fields that every new object shares: upright, unlocked and engraved. */
export function createBaseObject(box: ObjectBox): BaseObject {
  return {
    id: nanoid(),
    ...box,
    rotation_deg: 0,
    flipX: false,
    flipY: false,
    locked: false,
    operation: 'engrave',
    invert: 'auto',
    bgRemoved: false,
    requiresPro: false,
  };
}

export function createCenteredBox(
  center: Point,
  w_mm: number,
  h_mm: number,
): ObjectBox {
  return { x_mm: center.x - w_mm / 2, y_mm: center.y - h_mm / 2, w_mm, h_mm };
}

export function createBoxFromBounds(bounds: Bounds): ObjectBox {
  return {
    x_mm: bounds.minX,
    y_mm: bounds.minY,
    w_mm: getBoundsWidth(bounds),
    h_mm: getBoundsHeight(bounds),
  };
}

export function getBoxCenter({ x_mm, y_mm, w_mm, h_mm }: ObjectBox): Point {
  return { x: x_mm + w_mm / 2, y: y_mm + h_mm / 2 };
}
