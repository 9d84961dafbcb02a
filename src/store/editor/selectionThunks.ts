import { nanoid } from '@reduxjs/toolkit';
import type { DesignObject } from '../../../schemas/designObject';
import type { Operation } from '../../../schemas/material';
import {
  followFrame,
  getObjectBox,
  normalizeAngle,
  type Box,
} from '../../engine/canvas/box';
import type { BoxesById } from '../../engine/canvas/drag';
import { createCenteredBox } from '../../engine/design/baseObject';
import {
  resizeObject,
  translateObjects,
} from '../../engine/design/transformObjects';
import { getBoundsCenter, getBoundsWidth } from '../../engine/geometry/bounds';
import {
  selectObjectById,
  selectObjects,
  selectSelectedIds,
  selectSelectedObjects,
} from '../slices/editorSlice';
import type { AppThunk } from '../types';
import {
  addObjects,
  updateDraft,
  updateObject,
  updateObjects,
} from './draftThunks';
import { selectPlacementArea } from './placement';
import { selectSceneSelection } from './sceneSelectors';

const DUPLICATE_OFFSET_RATIO = 0.05;
const BOX_TOLERANCE = 1e-6;

/** Photos have no operation, and an SVG has one for each colour. */
export function hasOperation({ kind }: DesignObject): boolean {
  return kind !== 'image' && kind !== 'svg';
}

/** Rounding must not make an edit of nothing, or change the size and so the outline of a moved object. */
function withBox(object: DesignObject, box: Box): DesignObject {
  const current = getObjectBox(object);
  const isEqual = (key: keyof Box) =>
    Math.abs(box[key] - current[key]) < BOX_TOLERANCE;
  const keepsSize = isEqual('width') && isEqual('height');
  if (
    keepsSize &&
    isEqual('centerX') &&
    isEqual('centerY') &&
    isEqual('rotationDeg')
  ) {
    return object;
  }
  const { width, height } = keepsSize ? current : box;
  const center = { x: box.centerX, y: box.centerY };
  return {
    ...resizeObject(object, createCenteredBox(center, width, height)),
    rotation_deg: box.rotationDeg,
  };
}

export function setObjectBoxes(boxesById: BoxesById): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      updateObjects(
        selectObjects(getState())
          .filter(({ id }) => id in boxesById)
          .map(object => withBox(object, boxesById[object.id])),
      ),
    );
}

function editSelectedObjects(
  edit: (object: DesignObject, frame: Box) => DesignObject,
): AppThunk {
  return (dispatch, getState) => {
    const frame = selectSceneSelection(getState())?.frame;
    if (frame) {
      const objects = selectSelectedObjects(getState());
      dispatch(updateObjects(objects.map(object => edit(object, frame))));
    }
  };
}

/** Moves, resizes or rotates the selection as one group. */
export function editSelectionFrame(edit: (frame: Box) => Box): AppThunk {
  return editSelectedObjects((object, frame) =>
    withBox(object, followFrame(getObjectBox(object), frame, edit(frame))),
  );
}

export function centerSelection(): AppThunk {
  return (dispatch, getState) => {
    const { x, y } = getBoundsCenter(selectPlacementArea(getState()));
    dispatch(
      editSelectionFrame(frame => ({ ...frame, centerX: x, centerY: y })),
    );
  };
}

/** Mirrors along the bed's axes, whatever the objects' rotation. */
export function flipSelection(axis: 'flipX' | 'flipY'): AppThunk {
  return editSelectedObjects((object, frame) => {
    const box = getObjectBox(object);
    const centerKey = axis === 'flipX' ? 'centerX' : 'centerY';
    const mirrored = withBox(object, {
      ...box,
      [centerKey]: 2 * frame[centerKey] - box[centerKey],
      rotationDeg: normalizeAngle(-box.rotationDeg),
    });
    return { ...mirrored, [axis]: !object[axis] };
  });
}

export function setSelectionOperation(operation: Operation): AppThunk {
  return editSelectedObjects(object =>
    hasOperation(object) && object.operation !== operation
      ? { ...object, operation }
      : object,
  );
}

export function unlockSelection(): AppThunk {
  return editSelectedObjects(object =>
    object.locked ? { ...object, locked: false } : object,
  );
}

export function duplicateSelection(): AppThunk {
  return (dispatch, getState) => {
    const offsetMm =
      DUPLICATE_OFFSET_RATIO * getBoundsWidth(selectPlacementArea(getState()));
    const copies = selectSelectedObjects(getState()).map(object => ({
      ...object,
      id: nanoid(),
      locked: false,
    }));
    dispatch(
      addObjects(translateObjects(copies, { x: offsetMm, y: -offsetMm })),
    );
  };
}

export function deleteSelection(): AppThunk {
  return (dispatch, getState) => {
    const selectedIds = selectSelectedIds(getState());
    dispatch(
      updateDraft(draft => ({
        ...draft,
        objects: draft.objects.filter(({ id }) => !selectedIds.includes(id)),
      })),
    );
  };
}

export function toggleObjectLock(objectId: string): AppThunk {
  return (dispatch, getState) => {
    const object = selectObjectById(getState(), objectId);
    if (object) {
      dispatch(updateObject({ ...object, locked: !object.locked }));
    }
  };
}

/** A `step` of 1 brings the object one layer forward, and -1 sends it one back. */
export function moveObjectLayer(objectId: string, step: 1 | -1): AppThunk {
  return updateDraft(draft => {
    const objects = [...draft.objects];
    const index = objects.findIndex(({ id }) => id === objectId);
    if (index < 0 || !objects[index + step]) {
      return draft;
    }
    [objects[index], objects[index + step]] = [
      objects[index + step],
      objects[index],
    ];
    return { ...draft, objects };
  });
}
