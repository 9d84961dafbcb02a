import { createSelector } from '@reduxjs/toolkit';
import type { DesignObject } from '../../../schemas/designObject';
import { getObjectBox } from '../../engine/canvas/box';
import { createSelection, type Scene } from '../../engine/canvas/drag';
import { getItemBounds } from '../../engine/design/itemBounds';
import {
  selectDraft,
  selectObjects,
  selectSelectedIds,
} from '../slices/editorSlice';
import {
  selectDesignMaterial,
  selectMaterialById,
} from '../slices/materialsSlice';
import type { RootState } from '../types';
import { selectBedBounds, selectItem, selectPlacementArea } from './placement';

function isRound(object: DesignObject): boolean {
  return (
    object.kind === 'shape' &&
    (object.payload.type === 'ellipse' || object.payload.type === 'ring')
  );
}

export const selectScene = createSelector(
  [
    selectObjects,
    selectSelectedIds,
    selectItem,
    selectPlacementArea,
    selectBedBounds,
  ],
  (objects, selectedIds, item, placementArea, bed): Scene => ({
    objects: objects.map(object => ({
      id: object.id,
      box: getObjectBox(object),
      isRound: isRound(object),
      canStretch: object.kind === 'shape',
      isLocked: object.locked,
      isSelected: selectedIds.includes(object.id),
    })),
    snapBounds: item ? [getItemBounds(item), placementArea] : [bed],
  }),
);

export const selectSceneSelection = createSelector([selectScene], scene =>
  createSelection(scene.objects.filter(object => object.isSelected)),
);

/** What the canvas zooms to: the item once there is one, and until then the bed. */
export const selectFocusBounds = createSelector(
  [selectItem, selectBedBounds],
  (item, bed) => (item ? getItemBounds(item) : bed),
);

/** By id alone, so that a draft made for another laser still looks like its material. */
export function selectDisplayedMaterial(state: RootState) {
  const draft = selectDraft(state);
  return draft && selectMaterialById(state, draft.materialId);
}

/** Null when the user must choose the material again. */
export function selectDraftMaterial(state: RootState) {
  const draft = selectDraft(state);
  return draft && selectDesignMaterial(state, draft);
}
