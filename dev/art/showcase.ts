import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { transformRings } from '../../src/engine/geometry/matrix';
import {
  CENTER,
  fillPath,
  HEART,
  mergeAreas,
  placeArea,
  strokeCircle,
  type Area,
} from './drawing';

function drawCenteredText(
  fileName: string,
  text: string,
  size: number,
  baselineY: number,
): Area {
  const font = create(
    readFileSync(path.resolve(__dirname, '../../src/assets/fonts', fileName)),
  ) as Font;
  const { glyphs, positions, advanceWidth } = font.layout(text);
  const scale = size / font.unitsPerEm;
  let penX = CENTER - (advanceWidth * scale) / 2;
  return glyphs.flatMap((glyph, index) => {
    const outline = fillPath(glyph.path.scale(scale).toSVG());
    const placedOutline = transformRings(outline, [
      1,
      0,
      0,
      -1,
      penX,
      baselineY,
    ]);
    penX += positions[index].xAdvance * scale;
    return placedOutline;
  });
}

/** The example coaster on Home, outlined ahead of time so that start-up loads no font. */
export const COASTER = mergeAreas(
  strokeCircle(116, 3.6),
  strokeCircle(109, 1.2),
  drawCenteredText('GreatVibes-Regular.ttf', 'Sam &', 58, 116),
  drawCenteredText('GreatVibes-Regular.ttf', 'Lee', 58, 172),
  placeArea(HEART, CENTER, 206),
);
