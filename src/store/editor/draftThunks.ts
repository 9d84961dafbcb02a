import { nanoid } from '@reduxjs/toolkit';
import {
  DESIGN_FORMAT_VERSION,
  designSchema,
  MAX_OBJECT_COUNT,
  type Design,
} from '../../../schemas/design';
import type { DesignObject } from '../../../schemas/designObject';
import type { MaterialPreset } from '../../../schemas/material';
import { AppError } from '../../errors/AppError';
import {
  openDesign,
  recordEdit,
  selectDraft,
  setSelection,
} from '../slices/editorSlice';
import { selectCurrentMaterial } from '../slices/materialsSlice';
import type { AppThunk } from '../types';
import { deriveDesignName, withDerivedName } from './designName';

export interface EditOptions {
  /** Consecutive edits with the same key are one undo step, until `endUndoStep`. */
  mergeKey?: string;
}

export function createDesign(
  material: MaterialPreset,
  objects: DesignObject[] = [],
): Design {
  const createdAt = new Date().toISOString();
  return {
    formatVersion: DESIGN_FORMAT_VERSION,
    id: nanoid(),
    name: deriveDesignName(objects),
    laserModelId: material.laserModel,
    laserPower_w: material.laserPower_w,
    materialId: material.id,
    settingsOverrides: {},
    objects,
    createdAt,
    updatedAt: createdAt,
    thumbnailUri: '',
  };
}

/** Replaces the draft with an empty design on the current material. */
export function startNewDesign(): AppThunk {
  return (dispatch, getState) => {
    const material = selectCurrentMaterial(getState());
    if (!material) {
      throw new Error('startNewDesign requires a laser profile');
    }
    dispatch(openDesign(createDesign(material)));
  };
}

/** The draft is validated on load, so an invalid one must never reach the storage. */
function assertValidEdit(previous: Design, next: Design): void {
  if (next.objects.length > MAX_OBJECT_COUNT) {
    throw new AppError('tooManyObjects', { max: MAX_OBJECT_COUNT });
  }
  const validObjects = new Set(previous.objects);
  const { error } = designSchema.safeParse({
    ...next,
    objects: next.objects.filter(object => !validObjects.has(object)),
  });
  if (error) {
    throw new AppError('editOutOfRange', {
      path: error.issues[0].path.join('.'),
    });
  }
}

/** Applies one edit as one undo step. Throws, and changes nothing, when the result is invalid. */
export function updateDraft(
  edit: Design | ((draft: Design) => Design),
  { mergeKey }: EditOptions = {},
): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState());
    if (!draft) {
      throw new Error('updateDraft requires an open draft');
    }
    const design = typeof edit === 'function' ? edit(draft) : edit;
    if (design === draft) {
      return;
    }
    assertValidEdit(draft, design);
    dispatch(
      recordEdit({
        design: withDerivedName(draft, design),
        mergeKey: mergeKey ?? null,
        timeMs: Date.now(),
      }),
    );
  };
}

/** Adds `objects` in front of the others, and selects them. */
export function addObjects(
  objects: DesignObject[],
  options?: EditOptions,
): AppThunk {
  return dispatch => {
    dispatch(
      updateDraft(
        draft => ({ ...draft, objects: [...draft.objects, ...objects] }),
        options,
      ),
    );
    dispatch(setSelection(objects.map(({ id }) => id)));
  };
}

/** Replaces the objects that have the same ids. An object deleted in the meantime stays deleted. */
export function updateObjects(
  changedObjects: DesignObject[],
  options?: EditOptions,
): AppThunk {
  const objectsById = new Map(
    changedObjects.map(object => [object.id, object]),
  );
  return updateDraft(draft => {
    const objects = draft.objects.map(
      object => objectsById.get(object.id) ?? object,
    );
    return objects.every((object, index) => object === draft.objects[index])
      ? draft
      : { ...draft, objects };
  }, options);
}

export function updateObject(
  object: DesignObject,
  options?: EditOptions,
): AppThunk {
  return updateObjects([object], options);
}

export function renameDraft(name: string): AppThunk {
  return updateDraft(draft =>
    name === draft.name ? draft : { ...draft, name },
  );
}
