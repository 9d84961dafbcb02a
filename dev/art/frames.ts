import { subtractRings } from '../../src/engine/geometry/clipper';
import {
  addMirrorImage,
  CENTER,
  fillEllipse,
  fillPath,
  HEART,
  mergeAreas,
  placeArea,
  repeatAround,
  rotateArea,
  strokeCircle,
  strokePath,
  type Area,
} from './drawing';

/** 24 units long, pointing along +X from its stalk at (0, 0). */
const LEAF = fillPath('M0 0C6-7 17-6 24 0 17 6 6 7 0 0z');
const STAR = fillPath(
  'M0-10 2.6-3.6 9.5-3.1 4.2 1.4 5.9 8.1 0 4.4-5.9 8.1-4.2 1.4-9.5-3.1-2.6-3.6z',
);
const DIAMOND = fillPath('M0-10 10 0 0 10-10 0z');

function createSequence(
  count: number,
  createArea: (index: number) => Area,
): Area {
  return mergeAreas(
    ...Array.from({ length: count }, (_, index) => createArea(index)),
  );
}

function createLeafPair(
  x: number,
  y: number,
  degrees: number,
  scale = 1,
): Area {
  return mergeAreas(
    placeArea(LEAF, x, y, degrees - 36, scale),
    placeArea(LEAF, x, y, degrees + 40, scale),
  );
}

function drawLaurelWreath(): Area {
  const leaves = createSequence(11, index =>
    rotateArea(
      createLeafPair(CENTER, 234, 180, 1.1 - index * 0.025),
      14 + index * 12.5,
    ),
  );
  const tip = rotateArea(placeArea(LEAF, CENTER, 234, 184, 0.9), 147);
  const stem = strokePath(
    'M146 238Q136 234 124 233.9A106 106 0 0 1 70.3 39.1',
    2.4,
  );
  return addMirrorImage(mergeAreas(leaves, tip, stem));
}

function drawScallopedRing(): Area {
  const scallops = mergeAreas(
    repeatAround(fillEllipse(CENTER, 16, 12), 30),
    fillEllipse(CENTER, CENTER, 112),
  );
  return subtractRings(
    scallops,
    mergeAreas(
      fillEllipse(CENTER, CENTER, 105),
      repeatAround(fillEllipse(CENTER, 14, 3), 30),
    ),
  );
}

function drawStitchedFrame(): Area {
  const topStitches = createSequence(7, index =>
    strokePath(`M${32 + index * 14.2} 58h7.4`, 2.2),
  );
  const sideStitches = createSequence(9, index =>
    strokePath(`M16 ${67.5 + index * 14.2}v7.4`, 2.2),
  );
  const stitches = mergeAreas(
    topStitches,
    placeArea(topStitches, 0, 140),
    sideStitches,
    strokePath('M19.5 60.5l5-2.3M19.5 195.5l5 2.3', 2.2),
  );
  return mergeAreas(
    addMirrorImage(stitches),
    strokePath(
      'M24 48h208a18 18 0 0 1 18 18v124a18 18 0 0 1-18 18H24a18 18 0 0 1-18-18V66a18 18 0 0 1 18-18z',
      4,
    ),
  );
}

function drawCornerFrame(): Area {
  const side = mergeAreas(
    strokePath('M8 28A20 20 0 0 0 28 8H228', 3.5),
    strokePath('M16 35A28 28 0 0 0 35 16H221', 1.5),
    placeArea(DIAMOND, 11, 11, 0, 0.6),
  );
  return repeatAround(side, 4);
}

function drawRibbonBanner(): Area {
  const band = 'M36 108Q128 84 220 108V148Q128 124 36 148z';
  const tail = mergeAreas(
    strokePath('M36 122Q20 126 6 132l16 14-10 22q24-9 48-13v-12', 3),
    fillPath('M36 148l24 7v-12.5z'),
  );
  return mergeAreas(strokePath(band, 3), addMirrorImage(tail));
}

const TAPERED_LINE = fillPath('M4 128 100 126.2a1.8 1.8 0 0 1 0 3.6z');

export const FRAMES: Record<string, Area> = {
  'double-ring': mergeAreas(strokeCircle(122, 5), strokeCircle(113, 1.6)),
  'beaded-ring': mergeAreas(
    repeatAround(fillEllipse(CENTER, 8, 3.6), 60),
    strokeCircle(109, 2),
  ),
  'scalloped-ring': drawScallopedRing(),
  'sunburst-ring': mergeAreas(
    repeatAround(strokePath('M128 4v22', 2.4), 36),
    repeatAround(rotateArea(strokePath('M128 15v11', 2.4), 5), 36),
  ),
  'laurel-wreath': drawLaurelWreath(),
  'leaf-wreath': mergeAreas(
    strokeCircle(107, 2),
    repeatAround(createLeafPair(CENTER, 21, 3), 22),
    repeatAround(rotateArea(fillEllipse(CENTER, 7, 2.6), 1.5), 22),
  ),
  'heart-wreath': mergeAreas(
    repeatAround(placeArea(HEART, CENTER, 14, 0, 0.95), 18),
    repeatAround(rotateArea(fillEllipse(CENTER, 14, 2.6), 10), 18),
  ),
  'star-wreath': mergeAreas(
    repeatAround(placeArea(STAR, CENTER, 15, 0, 1.1), 20),
    strokeCircle(97, 1.8),
  ),
  'stitched-frame': drawStitchedFrame(),
  'corner-frame': drawCornerFrame(),
  'hexagon-frame': mergeAreas(
    repeatAround(strokePath('M128 6 233.7 67', 3.5), 6),
    rotateArea(repeatAround(strokePath('M128 6 233.7 67', 1.5), 6), 10),
  ),
  'ribbon-banner': drawRibbonBanner(),
  'heart-divider': addMirrorImage(
    mergeAreas(
      TAPERED_LINE,
      fillEllipse(108, CENTER, 2.4),
      placeArea(HEART, CENTER, CENTER, 0, 1.2),
    ),
  ),
  'leaf-divider': addMirrorImage(
    mergeAreas(
      strokePath('M26 128h90', 2),
      createSequence(4, index =>
        createLeafPair(106 - index * 21, CENTER, 180, 0.95 - index * 0.07),
      ),
      placeArea(LEAF, 28, CENTER, 180),
      fillEllipse(CENTER, CENTER, 5),
    ),
  ),
  'diamond-divider': addMirrorImage(
    mergeAreas(
      TAPERED_LINE,
      placeArea(DIAMOND, 110, CENTER, 0, 0.5),
      placeArea(DIAMOND, CENTER, CENTER),
    ),
  ),
  'arrow-divider': mergeAreas(
    strokePath('M20 128h212', 2.6),
    fillPath('M252 128l-26-11 6 11-6 11z'),
    createSequence(4, index =>
      strokePath(`M${8 + index * 9} 117l12 11-12 11`, 2.6),
    ),
  ),
};
