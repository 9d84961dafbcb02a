import type { TextureKind } from '../../theme/materialLooks';
import {
  createBands,
  createCreases,
  createDashes,
  createGranules,
  createRandom,
  formatPoint,
  type TextureArea,
} from './texturePaths';

/** One path, so that a whole texture is a handful of native views. */
export interface TextureLayer {
  pathData: string;
  tone: 'shade' | 'highlight';
  opacity: number;
  /** Absent for a filled layer. */
  strokeWidth?: number;
}

const ANY_DIRECTION_RAD = Math.PI;

function shade(
  pathData: string,
  opacity: number,
  strokeWidth?: number,
): TextureLayer {
  return { pathData, tone: 'shade', opacity, strokeWidth };
}

function highlight(
  pathData: string,
  opacity: number,
  strokeWidth?: number,
): TextureLayer {
  return { pathData, tone: 'highlight', opacity, strokeWidth };
}

/** Every growth ring follows the same slow waves, so that neighbors never cross. */
function createGrowthRings(
  area: TextureArea,
  spacing: number,
  maxThickness: number,
): string {
  return createBands(area, spacing, 4, y => {
    const phase = area.random(0, 2 * Math.PI);
    const thickness = area.random(0.3, 1) * maxThickness;
    return x => {
      const edgeY =
        y + 1.5 * Math.sin(x / 27 + y / 19) + 0.5 * Math.sin(x / 11 - y / 13);
      const taper = 0.55 + 0.45 * Math.sin(x / 17 + phase);
      return [edgeY, edgeY + thickness * taper];
    };
  });
}

function createCleavageSteps(
  area: TextureArea,
  spacing: number,
  maxThickness: number,
): string {
  return createBands(area, spacing, 2.5, y => {
    const phase = area.random(0, 2 * Math.PI);
    let edgeY = y;
    return x => {
      edgeY += area.random(-0.9, 1.15);
      const taper = Math.max(0, Math.sin(x / 14 + phase));
      return [edgeY, edgeY + maxThickness * taper * area.random(0.7, 1)];
    };
  });
}

function createBambooLayers(area: TextureArea): TextureLayer[] {
  const stripHeight = 11;
  const strips: string[] = [];
  const joints: string[] = [];
  const nodes: string[] = [];
  for (let index = 0; index * stripHeight < area.height; index++) {
    const y = index * stripHeight;
    joints.push(`M0 ${y}h${area.width}`);
    if (index % 2 === 1) {
      strips.push(`M0 ${y}h${area.width}v${stripHeight}H0z`);
    }
    for (let x = area.random(2, 40); x < area.width; x += area.random(45, 70)) {
      nodes.push(`M${formatPoint(x, y + 0.8)}q0.9 4.7 0 9.4`);
    }
  }
  return [
    shade(strips.join(''), 0.11),
    shade(joints.join(''), 0.3, 0.18),
    shade(createDashes(area, 3.5, 30, 0), 0.2, 0.14),
    shade(nodes.join(''), 0.1, 3.2),
    shade(nodes.join(''), 0.24, 0.9),
  ];
}

function createTwillLines({ width, height }: TextureArea, offset: number) {
  const spacing = 1.3;
  return Array.from(
    { length: Math.ceil((width + height) / spacing) },
    (_, index) =>
      `M${formatPoint(index * spacing - height + offset, 0)}l${formatPoint(
        height,
        height,
      )}`,
  ).join('');
}

function createReflection(
  { width, height }: TextureArea,
  start: number,
  size: number,
): string {
  return `M${formatPoint(start * width, 0)}l${formatPoint(
    0.6 * width,
    height,
  )}h${size * width}l${formatPoint(-0.6 * width, -height)}z`;
}

const LAYER_FACTORIES: Record<
  TextureKind,
  (area: TextureArea) => TextureLayer[]
> = {
  grain: area => [
    shade(createGrowthRings(area, 11, 5), 0.06),
    shade(createGrowthRings(area, 4.2, 1.1), 0.17),
    highlight(createGrowthRings(area, 9, 1.6), 0.09),
    shade(createDashes(area, 1.6, 5, 0.05), 0.16, 0.12),
  ],
  bamboo: createBambooLayers,
  fibers: area => [
    shade(createDashes(area, 8, 1.3, ANY_DIRECTION_RAD), 0.22, 0.16),
    highlight(createDashes(area, 6, 1.1, ANY_DIRECTION_RAD), 0.24, 0.18),
  ],
  flecks: area => [
    shade(createGranules(area, 4, 2.4), 0.14),
    highlight(createGranules(area, 4, 2), 0.14),
    shade(createGranules(area, 3, 0.9), 0.42),
  ],
  slate: area => [
    highlight(createCleavageSteps(area, 13, 7), 0.03),
    shade(createCleavageSteps(area, 11, 3), 0.2),
    highlight(createCleavageSteps(area, 9, 0.5), 0.07),
    highlight(createDashes(area, 3, 0.5, 0.5), 0.09, 0.2),
  ],
  leather: area => [
    shade(createCreases(area, 13, 1.3), 0.17, 0.18),
    highlight(createDashes(area, 7, 0.5, ANY_DIRECTION_RAD), 0.06, 0.7),
  ],
  gloss: area => [
    highlight(createReflection(area, -0.35, 0.3), 0.07),
    highlight(createReflection(area, 0, 0.06), 0.05),
  ],
  brushed: area => [
    highlight(createDashes(area, 4, 45, 0), 0.08, 0.12),
    shade(createDashes(area, 4, 45, 0), 0.2, 0.14),
  ],
  twill: area => [
    shade(createTwillLines(area, 0), 0.34, 0.4),
    highlight(createTwillLines(area, 0.65), 0.11, 0.25),
    highlight(createDashes(area, 2, 5, 0), 0.09, 0.22),
  ],
};

/** Returns the layers that cover `width` × `height` units; features are sized for 1 unit = 1 mm. */
export function createTextureLayers(
  kind: TextureKind,
  width: number,
  height: number,
): TextureLayer[] {
  return LAYER_FACTORIES[kind]({ width, height, random: createRandom() });
}
