import type { TextObject } from '../../../schemas/designObject';
import { DEFAULT_FONT_ID } from '../../catalog/fonts';
import type { ArtworkResolver } from '../artwork/resolver';
import {
  calculateBounds,
  getBoundsHeight,
  getBoundsWidth,
} from '../geometry/bounds';
import type { Point } from '../geometry/types';
import { layOutText, type TextPayload } from '../text/layOutText';
import {
  createBaseObject,
  createCenteredBox,
  getBoxCenter,
} from './baseObject';

type FontSource = Pick<ArtworkResolver, 'loadFont'>;

export const DEFAULT_TEXT_PAYLOAD: TextPayload = {
  text: '',
  fontId: DEFAULT_FONT_ID,
  size_mm: 20,
  multiline: true,
  align: 'center',
  letterSpacing: 0,
  lineSpacing: 1.1,
  arc_deg: 0,
};

/** Flattening at another size moves the bounds by less than this; it is not a stretch. */
const STRETCH_TOLERANCE = 0.005;

async function measureText({ loadFont }: FontSource, payload: TextPayload) {
  const font = await loadFont(payload.fontId);
  const bounds = calculateBounds(await layOutText(font, payload));
  return {
    widthMm: bounds ? getBoundsWidth(bounds) : 0,
    heightMm: bounds ? getBoundsHeight(bounds) : 0,
  };
}

/** Text without ink has a box of size 0. */
export async function createTextObject(
  fontSource: FontSource,
  fields: Partial<TextPayload>,
  center: Point,
): Promise<TextObject> {
  const payload = { ...DEFAULT_TEXT_PAYLOAD, ...fields };
  const { widthMm, heightMm } = await measureText(fontSource, payload);
  return {
    ...createBaseObject(createCenteredBox(center, widthMm, heightMm)),
    kind: 'text',
    payload,
  };
}

/** Measures the box again. The centre stays, as does any stretch that the user gave the letters. */
export async function updateTextObject(
  fontSource: FontSource,
  object: TextObject,
  changes: Partial<TextPayload>,
): Promise<TextObject> {
  const payload = { ...object.payload, ...changes };
  const previous = await measureText(fontSource, object.payload);
  const { widthMm, heightMm } = await measureText(fontSource, payload);
  const stretch = previous.widthMm > 0 ? object.w_mm / previous.widthMm : 1;
  const isStretched = Math.abs(stretch - 1) > STRETCH_TOLERANCE;
  const box = createCenteredBox(
    getBoxCenter(object),
    isStretched ? widthMm * stretch : widthMm,
    heightMm,
  );
  return { ...object, ...box, payload };
}
