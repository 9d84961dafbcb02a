type Random = (min: number, max: number) => number;

/** The area that a texture covers, in texture units, and its source of variation. */
export interface TextureArea {
  width: number;
  height: number;
  random: Random;
}

/** A Lehmer generator with a fixed seed: a material looks the same on every render. */
export function createRandom(): Random {
  let state = 20260412;
  return (min, max) => {
    state = (state * 48271) % 2147483647;
    return min + (state / 2147483647) * (max - min);
  };
}

export function formatPoint(x: number, y: number): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Joins `density` subpaths per 100 square units, each starting at a random point. */
function scatterSubpaths(
  { width, height, random }: TextureArea,
  density: number,
  createSubpath: () => string,
): string {
  return Array.from(
    { length: Math.ceil((width * height * density) / 100) },
    () =>
      `M${formatPoint(random(0, width), random(0, height))}${createSubpath()}`,
  ).join('');
}

/** Segments centred on their point, within `spreadRad` of the X axis. */
export function createDashes(
  area: TextureArea,
  density: number,
  maxLength: number,
  spreadRad: number,
): string {
  return scatterSubpaths(area, density, () => {
    const length = area.random(0.3, 1) * maxLength;
    const angle = area.random(-spreadRad, spreadRad);
    const x = length * Math.cos(angle);
    const y = length * Math.sin(angle);
    return `m${formatPoint(-x / 2, -y / 2)}l${formatPoint(x, y)}`;
  });
}

/** Short arcs in every direction. */
export function createCreases(
  area: TextureArea,
  density: number,
  size: number,
): string {
  const createOffset = () =>
    formatPoint(area.random(-size, size), area.random(-size, size));
  return scatterSubpaths(
    area,
    density,
    () => `q${createOffset()} ${createOffset()}`,
  );
}

/** Irregular closed pentagons. */
export function createGranules(
  area: TextureArea,
  density: number,
  size: number,
): string {
  return scatterSubpaths(area, density, () => {
    const startAngle = area.random(0, 2 * Math.PI);
    const scale = area.random(0.4, 1) * size;
    const edges = [0, 1, 2, 3].map(index => {
      const angle = startAngle + (index * 2 * Math.PI) / 5;
      const length = area.random(0.5, 1.2) * scale;
      return formatPoint(length * Math.cos(angle), length * Math.sin(angle));
    });
    return `l${edges.join(' ')}z`;
  });
}

/** Closed bands across the whole width, whose two edges are functions of X. */
export function createBands(
  { width, height, random }: TextureArea,
  spacing: number,
  step: number,
  createEdges: (y: number) => (x: number) => [lower: number, upper: number],
): string {
  const xs = Array.from(
    { length: Math.ceil(width / step) + 1 },
    (_, index) => index * step,
  );
  const subpaths: string[] = [];
  for (
    let y = -spacing;
    y < height + spacing;
    y += random(0.4, 1.6) * spacing
  ) {
    const edges = xs.map(createEdges(y));
    const lower = edges.map(([edgeY], index) => formatPoint(xs[index], edgeY));
    const upper = edges.map(([, edgeY], index) =>
      formatPoint(xs[index], edgeY),
    );
    subpaths.push(`M${[...lower, ...upper.reverse()].join(' ')}z`);
  }
  return subpaths.join('');
}
