import { offsetRings, subtractRings } from '../../src/engine/geometry/clipper';
import {
  addMirrorImage,
  fillEllipse,
  fillPath,
  HEART,
  mergeAreas,
  placeArea,
  rotateArea,
  strokePath,
  type Area,
} from './drawing';

/** The mascot is drawn in the 200-unit square of the colour original. */
const AXIS_X = 100;
const SCALE = 1.2;
const LINE_WIDTH = 5;

const HEAD = 'M58 72a42 36 0 1 0 84 0 42 36 0 1 0-84 0z';
const WING = 'M82 104C58 78 18 76 14 102c-3 24 36 34 68 14z';
const OPEN_EYE = subtractRings(
  fillEllipse(0, 0, 6, 7.5),
  fillEllipse(2, -3, 2.2),
);
const CLOSED_EYE = strokePath('M-6 2q6-9 12 0', 4);

/** Paints `ink` over `background`, hiding what lies behind `silhouette`. */
function paintOver(background: Area, silhouette: Area, ink: Area): Area {
  return mergeAreas(subtractRings(background, silhouette), ink);
}

function drawFirefly(leftEye: Area, rightEye: Area): Area {
  const wing = mergeAreas(
    strokePath(WING, LINE_WIDTH),
    strokePath('M66 107c-10-6-20-8-30-7', 3),
  );
  const antenna = mergeAreas(
    strokePath('M86 40C82 26 74 19 64 17', LINE_WIDTH),
    fillEllipse(61, 16, 7.5),
  );
  const lantern = 'M74 116c-10 26-4 52 26 74 30-22 36-48 26-74z';
  const body = mergeAreas(
    strokePath(lantern, LINE_WIDTH),
    fillPath('M100 142c-12 10-13 22 0 33 13-11 12-23 0-33z'),
    fillPath('M76 100h48l5 24c-17 12-41 12-58 0z'),
  );
  const face = mergeAreas(
    strokePath(HEAD, LINE_WIDTH),
    strokePath('M91 84c5 6 13 6 18 0', 4),
    placeArea(leftEye, 83, 70),
    placeArea(rightEye, 117, 70),
  );
  return paintOver(
    paintOver(
      addMirrorImage(mergeAreas(wing, antenna), AXIS_X),
      fillPath(lantern),
      body,
    ),
    fillPath(HEAD),
    face,
  );
}

function drawWavingFirefly(): Area {
  const arm = mergeAreas(
    strokePath('M126 116q34-2 40-56', LINE_WIDTH),
    fillEllipse(167, 54, 8),
  );
  const motionLines = strokePath('M181 42q7 8 5 19M189 35q10 12 7 28', 3);
  const firefly = drawFirefly(OPEN_EYE, CLOSED_EYE);
  return mergeAreas(
    paintOver(
      firefly,
      subtractRings(offsetRings(arm, 3), fillEllipse(110, 116, 22, 40)),
      arm,
    ),
    motionLines,
  );
}

function drawFireflyWithHeart(): Area {
  const heart = placeArea(HEART, AXIS_X, 134, 0, 3);
  return paintOver(
    drawFirefly(CLOSED_EYE, CLOSED_EYE),
    offsetRings(heart, 4),
    heart,
  );
}

function fitToSquare(area: Area): Area {
  return placeArea(area, 8, 8, 0, SCALE);
}

export const MASCOT_POSES: Record<string, Area> = {
  mascot: fitToSquare(drawFirefly(OPEN_EYE, OPEN_EYE)),
  'mascot-waving': rotateArea(fitToSquare(drawWavingFirefly()), -10),
  'mascot-heart': fitToSquare(drawFireflyWithHeart()),
};
