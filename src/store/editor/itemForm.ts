import type { NumberRange } from '../../../schemas/common';
import { MIN_ITEM_SIZE_MM } from '../../../schemas/design';
import type { Bounds } from '../../engine/geometry/types';
import {
  describeRange,
  formatNumber,
  parseNumber,
} from '../../localization/numbers';
import type { ItemSize } from './itemThunks';

/** The margin leaves at least this much for the design. */
const MIN_DESIGN_SIZE_MM = 1;

export type ItemField = 'width' | 'height' | 'margin';

/** The texts as typed. A circle's diameter is its `width`. */
type ItemForm = Record<ItemField, string> & Pick<ItemSize, 'shape'>;

export function createItemForm({
  shape,
  w_mm,
  h_mm,
  margin_mm,
}: ItemSize): ItemForm {
  return {
    shape,
    width: formatNumber(w_mm, 2),
    height: formatNumber(h_mm, 2),
    margin: formatNumber(margin_mm, 2),
  };
}

/** `size` is null when any field has an error. */
export function parseItemForm(form: ItemForm, bed: Bounds) {
  const errors: Partial<Record<ItemField, string>> = {};
  function parseField(field: ItemField, range: NumberRange): number | null {
    const value = parseNumber(form[field], range);
    if (value === null) {
      errors[field] = describeRange(range);
    }
    return value;
  }

  const isCircle = form.shape === 'circle';
  const min = MIN_ITEM_SIZE_MM;
  const w_mm = parseField('width', {
    min,
    max: isCircle ? Math.min(bed.maxX, bed.maxY) : bed.maxX,
  });
  const h_mm = isCircle ? w_mm : parseField('height', { min, max: bed.maxY });
  const shorterSideMm = Math.min(w_mm ?? bed.maxX, h_mm ?? bed.maxY);
  const margin_mm = parseField('margin', {
    min: 0,
    max: (shorterSideMm - MIN_DESIGN_SIZE_MM) / 2,
  });
  const size: ItemSize | null =
    w_mm === null || h_mm === null || margin_mm === null
      ? null
      : { shape: form.shape, w_mm, h_mm, margin_mm };
  return { size, errors };
}
