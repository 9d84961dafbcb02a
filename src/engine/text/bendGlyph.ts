import { CURVE_TOLERANCE_MM } from '../geometry/curves';
import { transformRings } from '../geometry/matrix';
import type { Coordinates } from '../geometry/types';
import type { ShapedGlyph } from './shapeLine';

/*
 * Both functions wrap the X axis round a circle that touches it at the origin. The centre is at
 * Y = -radius, so a positive radius arches up and a negative one down.
 */

/** Turns the glyph as a whole, which keeps the letter's proportions. */
export function rotateGlyphOntoArc(
  { rings, centerX }: ShapedGlyph,
  radius: number,
): Coordinates[] {
  const sine = Math.sin(centerX / radius);
  const cosine = Math.cos(centerX / radius);
  return transformRings(rings, [
    cosine,
    -sine,
    sine,
    cosine,
    radius * sine - centerX * cosine,
    radius * (cosine - 1) + centerX * sine,
  ]);
}

/** Bends the outline itself, which keeps script letters joined. */
export function warpGlyphOntoArc(
  { rings }: ShapedGlyph,
  radius: number,
): Coordinates[] {
  const maxChordLength = Math.sqrt(8 * Math.abs(radius) * CURVE_TOLERANCE_MM);
  return rings.map(ring => {
    const warped: Coordinates = [];
    for (let index = 0; index < ring.length; index += 2) {
      const next = (index + 2) % ring.length;
      const deltaX = ring[next] - ring[index];
      const deltaY = ring[next + 1] - ring[index + 1];
      const chordCount = Math.ceil(Math.hypot(deltaX, deltaY) / maxChordLength);
      for (let chordIndex = 0; chordIndex < chordCount; chordIndex++) {
        const fraction = chordIndex / chordCount;
        const angle = (ring[index] + fraction * deltaX) / radius;
        const distance = radius + ring[index + 1] + fraction * deltaY;
        warped.push(
          distance * Math.sin(angle),
          distance * Math.cos(angle) - radius,
        );
      }
    }
    return warped;
  });
}
