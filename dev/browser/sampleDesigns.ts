import type { Design, FitTarget } from '../../schemas/design';
import type { DesignObject } from '../../schemas/designObject';
import type { LaserModel } from '../../schemas/laserProfile';
import type { BaseMaterialId } from '../../schemas/material';
import { createBuiltInPreset } from '../../src/catalog/materials';
import { createShapeObject } from '../../src/engine/design/shapeObject';
import { createTextObject } from '../../src/engine/design/textObject';
import { createFontLoader } from '../../src/engine/text/fontLoader';
import { createDesign } from '../../src/store/editor/draftThunks';
import { createNodeFileStore } from '../standIns/nodeFileStore';

const fontSource = { loadFont: createFontLoader(createNodeFileStore()) };

export interface SampleOptions {
  /** A 7 W model. */
  laserModel?: LaserModel;
  materialId?: BaseMaterialId;
}

function createSample(
  name: string,
  objects: DesignObject[],
  item: Pick<FitTarget, 'shape' | 'w_mm' | 'h_mm'>,
  { laserModel = 'T1_7W', materialId = 'wood' }: SampleOptions,
): Design {
  const preset = createBuiltInPreset(materialId, {
    model: laserModel,
    power_w: 7,
  });
  return {
    ...createDesign(preset, objects),
    name,
    fitTarget: { ...item, margin_mm: 2, x_mm: 0, y_mm: 0 },
  };
}

/** An engraving that takes several minutes. */
export async function createCoaster(options: SampleOptions = {}) {
  const center = { x: 45, y: 45 };
  const objects = [
    createShapeObject({ type: 'ring', border_mm: 1.2 }, center, 84),
    createShapeObject({ type: 'ring', border_mm: 0.4 }, center, 78.5),
    await createTextObject(
      fontSource,
      {
        text: 'Sam &\nLee',
        fontId: 'great-vibes',
        size_mm: 21,
        lineSpacing: 1,
      },
      { x: 45, y: 49 },
    ),
    createShapeObject({ type: 'heart' }, { x: 45, y: 19 }, 6.5),
  ];
  const item = { shape: 'circle', w_mm: 90, h_mm: 90 } as const;
  return createSample('Sam & Lee', objects, item, options);
}

/** Engraves, outlines and cuts. */
export async function createPatch(options: SampleOptions = {}) {
  const center = { x: 38, y: 27 };
  const createBorder = (w_mm: number, h_mm: number) => ({
    ...createShapeObject({ type: 'rectangle', cornerRadius_mm: 6 }, center, 1),
    x_mm: center.x - w_mm / 2,
    y_mm: center.y - h_mm / 2,
    w_mm,
    h_mm,
  });
  const objects: DesignObject[] = [
    createShapeObject({ type: 'star' }, { x: 38, y: 35 }, 14),
    await createTextObject(
      fontSource,
      { text: 'STAY WILD', fontId: 'bebas-neue', size_mm: 15 },
      { x: 38, y: 19 },
    ),
    { ...createBorder(63, 41), operation: 'score' },
    { ...createBorder(70, 48), operation: 'cut' },
  ];
  const item = { shape: 'rectangle', w_mm: 76, h_mm: 54 } as const;
  return createSample('Hat patch', objects, item, {
    materialId: 'leatherette',
    ...options,
  });
}

/** Burns in a few seconds, for a test that needs a job to end in real time. */
export function createTag(options: SampleOptions = {}): Design {
  const center = { x: 10, y: 10 };
  const objects: DesignObject[] = [
    { ...createShapeObject({ type: 'heart' }, center, 4), operation: 'score' },
    { ...createShapeObject({ type: 'ellipse' }, center, 7), operation: 'cut' },
  ];
  const item = { shape: 'rectangle', w_mm: 20, h_mm: 20 } as const;
  return createSample('Tag', objects, item, { materialId: 'card', ...options });
}

/** The `storedState` of an app whose draft is `design`. */
export function createDraftState(design: Design) {
  return { editor: { draft: design, hasUnsavedEdits: true } };
}
