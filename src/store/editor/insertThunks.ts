import type {
  DesignObject,
  ShapeObject,
  SHAPE_TYPES,
} from '../../../schemas/designObject';
import type { DrawingStroke } from '../../../schemas/pathFile';
import { ART_IDS_BY_CATEGORY } from '../../catalog/art';
import { createArtObject } from '../../engine/design/artObject';
import { createBoxFromBounds } from '../../engine/design/baseObject';
import { fitDesign } from '../../engine/design/fitDesign';
import { createShapeObject } from '../../engine/design/shapeObject';
import { parsePathFile } from '../../engine/drawing/pathFile';
import {
  getBoundsCenter,
  getBoundsHeight,
  getBoundsWidth,
} from '../../engine/geometry/bounds';
import type { Bounds } from '../../engine/geometry/types';
import { getArtworkResolver } from '../../services/artworkResolver';
import {
  createCutLineObject,
  createDrawingObject,
} from '../../services/pathObjects';
import {
  selectDraft,
  selectObjectById,
  selectSelectedObjects,
  setSelection,
} from '../slices/editorSlice';
import type { AppThunk } from '../types';
import { addObjects, updateDraft } from './draftThunks';
import { enqueueEdit } from './editQueue';
import { selectPlacementArea, shrinkToArea } from './placement';

export type ShapeType = (typeof SHAPE_TYPES)[number];

/** A solid shape or a piece of art takes this share of the placement area's shorter side. */
const MOTIF_SIZE_RATIO = 0.4;
const BORDER_RATIO = 0.02;
const CORNER_RADIUS_RATIO = 0.06;
const FRAME_ART_IDS: readonly string[] = ART_IDS_BY_CATEGORY.frames;

function getShorterSide(area: Bounds): number {
  return Math.min(getBoundsWidth(area), getBoundsHeight(area));
}

function roundToTenth(value: number): number {
  return Math.max(0.1, Math.round(value * 10) / 10);
}

export function calculateDefaultBorderMm(shorterSideMm: number): number {
  return roundToTenth(BORDER_RATIO * shorterSideMm);
}

/** A border goes behind the other objects, which it surrounds. */
function addBehind(object: DesignObject): AppThunk {
  return dispatch => {
    dispatch(
      updateDraft(draft => ({ ...draft, objects: [object, ...draft.objects] })),
    );
    dispatch(setSelection([object.id]));
  };
}

/** On a round item, a border that fills the area's square is fitted to the circle by its ink. */
function addBorder(border: DesignObject): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const draft = selectDraft(getState());
    if (draft?.fitTarget?.shape !== 'circle') {
      dispatch(addBehind(border));
      return;
    }
    const design = { ...draft, objects: [border] };
    const artwork = await getArtworkResolver(services).resolveDraftArtwork(
      design,
      { isDarkMaterial: false },
    );
    dispatch(addBehind(fitDesign(design, draft.fitTarget, artwork).objects[0]));
  };
}

function createBorderShape(type: ShapeType, area: Bounds): ShapeObject {
  const sideMm = getShorterSide(area);
  const border = createShapeObject(
    {
      type,
      border_mm: calculateDefaultBorderMm(sideMm),
      cornerRadius_mm:
        type === 'rectangle' ? roundToTenth(CORNER_RADIUS_RATIO * sideMm) : 0,
    },
    getBoundsCenter(area),
    sideMm,
  );
  return type === 'rectangle' || type === 'ellipse'
    ? { ...border, ...createBoxFromBounds(area) }
    : border;
}

/** A solid shape lands small; a border or a ring lands round the placement area. */
export function addShape(
  type: ShapeType,
  isBorder: boolean,
): AppThunk<Promise<void>> {
  return enqueueEdit(async (dispatch, getState) => {
    const area = selectPlacementArea(getState());
    if (type === 'ring' || (isBorder && type !== 'line')) {
      await dispatch(addBorder(createBorderShape(type, area)));
      return;
    }
    const sizeMm =
      MOTIF_SIZE_RATIO *
      (type === 'line' ? 2 * getBoundsWidth(area) : getShorterSide(area));
    dispatch(
      addObjects([createShapeObject({ type }, getBoundsCenter(area), sizeMm)]),
    );
  });
}

export function addArt(artId: string): AppThunk<Promise<void>> {
  return enqueueEdit(async (dispatch, getState) => {
    const area = selectPlacementArea(getState());
    const center = getBoundsCenter(area);
    if (FRAME_ART_IDS.includes(artId)) {
      const frame = createArtObject(artId, center, getBoundsWidth(area));
      await dispatch(addBorder(shrinkToArea(frame, area)));
      return;
    }
    const sizeMm = MOTIF_SIZE_RATIO * getShorterSide(area);
    dispatch(addObjects([createArtObject(artId, center, sizeMm)]));
  });
}

export function addCutLine(
  offsetMm: number,
  signal?: AbortSignal,
): AppThunk<Promise<void>> {
  return enqueueEdit(async (dispatch, getState, services) => {
    const objects = selectSelectedObjects(getState());
    dispatch(
      addBehind(await createCutLineObject(services, objects, offsetMm, signal)),
    );
  });
}

/**
 * Adds `stroke` to the drawing with the id `drawingId`, which the first stroke creates. The drawing
 * must not have been moved since, because its strokes are in bed millimetres.
 */
export function addDrawingStroke(
  drawingId: string,
  stroke: DrawingStroke,
): AppThunk<Promise<void>> {
  return enqueueEdit(async (dispatch, getState, services) => {
    const previous = selectObjectById(getState(), drawingId);
    const file =
      previous?.kind === 'path'
        ? parsePathFile(
            await services.files.readBytes(previous.payload.pointsUri),
          )
        : null;
    const strokes = file?.type === 'drawing' ? file.strokes : [];
    const drawing = await createDrawingObject(services, [...strokes, stroke]);
    if (!drawing && !previous) {
      return;
    }
    const replacements = drawing ? [{ ...drawing, id: drawingId }] : [];
    // Fills the resolver's cache, so that the ink is ready when the live stroke disappears.
    await getArtworkResolver(services).resolveDraftArtwork(
      { objects: replacements },
      { isDarkMaterial: false },
    );
    dispatch(
      updateDraft(draft => ({
        ...draft,
        objects: [
          ...draft.objects.filter(({ id }) => id !== drawingId),
          ...replacements,
        ],
      })),
    );
  });
}
