import type { Coordinates, Polyline } from './types';

/**
 * Returns the dashes of `polyline`. `pattern` alternates dash and gap lengths, has an even number
 * of entries and a positive sum; `offset` is the distance into it at the first vertex.
 */
export function dashPolyline(
  { coordinates, isClosed }: Polyline,
  pattern: number[],
  offset: number,
): Polyline[] {
  const path = isClosed
    ? [...coordinates, coordinates[0], coordinates[1]]
    : coordinates;
  const period = pattern.reduce((sum, length) => sum + length, 0);
  let patternIndex = 0;
  let remainingLength = pattern[0] - (((offset % period) + period) % period);
  while (remainingLength < 0) {
    patternIndex = (patternIndex + 1) % pattern.length;
    remainingLength += pattern[patternIndex];
  }

  const dashes: Polyline[] = [];
  let current: Coordinates = path.slice(0, 2);
  const endInterval = () => {
    if (patternIndex % 2 === 0) {
      dashes.push({ coordinates: current, isClosed: false });
    }
  };
  for (let index = 2; index < path.length; index += 2) {
    const deltaX = path[index] - path[index - 2];
    const deltaY = path[index + 1] - path[index - 1];
    const length = Math.hypot(deltaX, deltaY);
    while (remainingLength < length) {
      const x = path[index - 2] + (deltaX * remainingLength) / length;
      const y = path[index - 1] + (deltaY * remainingLength) / length;
      current.push(x, y);
      endInterval();
      current = [x, y];
      patternIndex = (patternIndex + 1) % pattern.length;
      remainingLength += pattern[patternIndex];
    }
    remainingLength -= length;
    current.push(path[index], path[index + 1]);
  }
  endInterval();
  return dashes;
}
