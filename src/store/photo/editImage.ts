import type { ImageObject } from '../../../schemas/designObject';
import {
  applyBrushStrokes,
  type BrushStroke,
} from '../../engine/image/maskBrush';
import { throwIfAborted, type TaskOptions } from '../../engine/task';
import {
  loadMask,
  storeMask,
  storeSubjectMask,
} from '../../services/subjectMasks';
import { assertPro } from '../account/proGate';
import { updateObject, type EditOptions } from '../editor/draftThunks';
import { selectObjectById } from '../slices/editorSlice';
import type { AppThunk } from '../types';

/** Edits the object as it is now, since it may have been moved or deleted while a task ran. */
export function editImage(
  objectId: string,
  edit: (object: ImageObject) => ImageObject,
  options?: EditOptions,
): AppThunk {
  return (dispatch, getState) => {
    const object = selectObjectById(getState(), objectId);
    if (object?.kind === 'image') {
      const edited = edit(object);
      // Choosing the current value again must not add an undo step.
      if (JSON.stringify(edited) !== JSON.stringify(object)) {
        dispatch(updateObject(edited, options));
      }
    }
  };
}

export function updateImagePayload(
  objectId: string,
  changes: Partial<ImageObject['payload']>,
  options?: EditOptions,
): AppThunk {
  return editImage(
    objectId,
    object => ({ ...object, payload: { ...object.payload, ...changes } }),
    options,
  );
}

function activateMask(objectId: string, maskUri: string): AppThunk {
  return editImage(objectId, object => ({
    ...object,
    bgRemoved: true,
    payload: { ...object.payload, maskUri },
  }));
}

/** Reuses the object's mask when it has one, so that brush corrections survive turning it off. */
export function removeBackground(
  { id, payload }: ImageObject,
  options: TaskOptions = {},
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(assertPro());
    const maskUri =
      payload.maskUri ??
      (await storeSubjectMask(services, payload.imageUri, options));
    throwIfAborted(options.signal);
    dispatch(activateMask(id, maskUri));
  };
}

/** Paints `strokes` on a copy of the object's mask, as one undo step. */
export function correctMask(
  { id, payload }: ImageObject,
  strokes: BrushStroke[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(assertPro());
    const mask = applyBrushStrokes(await loadMask(services, payload), strokes);
    dispatch(activateMask(id, await storeMask(services, mask)));
  };
}
