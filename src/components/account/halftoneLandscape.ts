const ROW_COUNT = 40;
const SAMPLES_PER_ROW = 80;
const MOON = { x: 0.7, y: 0.76, radius: 0.13 };
const SHORE_Y = 0.26;

/** From the front ridge to the back one. */
const RIDGES = [
  { baseY: 0.36, amplitude: 0.05, frequency: 7, phase: 1, brightness: 0.04 },
  { baseY: 0.54, amplitude: 0.12, frequency: 9, phase: 5, brightness: 0.3 },
];

function calculateTriangleWave(angle: number): number {
  return Math.asin(Math.sin(angle)) / (Math.PI / 2);
}

/** Coordinates and the result run from 0 to 1, with Y up. */
function calculateBrightness(x: number, y: number): number {
  if (y < SHORE_Y) {
    const rippleWidth = 0.13 + 0.06 * Math.sin(y * 140);
    return 0.2 + 0.7 * Math.exp(-(((x - MOON.x) / rippleWidth) ** 2));
  }
  const ridge = RIDGES.find(
    ({ baseY, amplitude, frequency, phase }) =>
      y < baseY + amplitude * calculateTriangleWave(x * frequency + phase),
  );
  if (ridge) {
    return ridge.brightness;
  }
  const isMoon = Math.hypot(x - MOON.x, y - MOON.y) < MOON.radius;
  return isMoon ? 1.1 : Math.min(0.85, 0.08 + 1.5 * (1 - y) ** 1.2);
}

function createRowPathData(rowIndex: number, size: number): string {
  const y = (rowIndex + 0.5) / ROW_COUNT;
  const listEdgePoints = (side: 1 | -1) =>
    Array.from({ length: SAMPLES_PER_ROW + 1 }, (_, index) => {
      const x = index / SAMPLES_PER_ROW;
      const edgeY = y + (side * calculateBrightness(x, y)) / (2 * ROW_COUNT);
      return `${(x * size).toFixed(1)} ${(edgeY * size).toFixed(2)}`;
    });
  return `M${[...listEdgePoints(1), ...listEdgePoints(-1).reverse()].join(
    'L',
  )}Z`;
}

/** Returns a moonlit lake as engraved rows whose thickness is the tone, in a square of `size`. */
export function createLandscapePathData(size: number): string {
  return Array.from({ length: ROW_COUNT }, (_, rowIndex) =>
    createRowPathData(rowIndex, size),
  ).join('');
}
