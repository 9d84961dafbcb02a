import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { z } from 'zod';
import { idSchema } from '../../../schemas/common';
import type { Design } from '../../../schemas/design';
import {
  BASE_MATERIAL_IDS,
  materialPresetSchema,
  type MaterialPreset,
} from '../../../schemas/material';
import {
  createBuiltInPreset,
  DEFAULT_MATERIAL_ID,
} from '../../catalog/materials';
import { i18n } from '../../localization/i18n';
import type { RootState } from '../types';
import { selectLaserProfile } from './laserProfileSlice';

export const materialsStoredSchema = z.object({
  customPresets: z.array(materialPresetSchema),
  /** The material of the next new design. */
  currentMaterialId: idSchema,
});

const initialState: z.infer<typeof materialsStoredSchema> = {
  customPresets: [],
  currentMaterialId: DEFAULT_MATERIAL_ID,
};

const materialsSlice = createSlice({
  name: 'materials',
  initialState,
  reducers: {
    setCurrentMaterial(state, { payload: presetId }: PayloadAction<string>) {
      state.currentMaterialId = presetId;
    },
    saveCustomPreset(
      state,
      { payload: preset }: PayloadAction<MaterialPreset>,
    ) {
      state.customPresets = [
        { ...preset, builtIn: false },
        ...state.customPresets.filter(({ id }) => id !== preset.id),
      ];
    },
    deleteCustomPreset(state, { payload: presetId }: PayloadAction<string>) {
      state.customPresets = state.customPresets.filter(
        ({ id }) => id !== presetId,
      );
    },
  },
});

export const { setCurrentMaterial, saveCustomPreset, deleteCustomPreset } =
  materialsSlice.actions;
export const materialsReducer = materialsSlice.reducer;

/** The presets that suit the current laser's power, custom ones first. Empty until a laser is chosen. */
export const selectMaterials = createSelector(
  [
    (state: RootState) => selectLaserProfile(state)?.model,
    (state: RootState) => selectLaserProfile(state)?.power_w,
    (state: RootState) => state.materials.customPresets,
  ],
  (model, power_w, customPresets): MaterialPreset[] => {
    if (!model || !power_w) {
      return [];
    }
    return [
      ...customPresets
        .filter(preset => preset.laserPower_w === power_w)
        .map(preset => ({ ...preset, laserModel: model })),
      ...BASE_MATERIAL_IDS.map(id => ({
        ...createBuiltInPreset(id, { model, power_w }),
        name: i18n.t(`materials.names.${id}`),
      })),
    ];
  },
);

export function selectMaterialById(
  state: RootState,
  presetId: string,
): MaterialPreset | null {
  return selectMaterials(state).find(({ id }) => id === presetId) ?? null;
}

/** Null only until a laser is chosen. */
export function selectCurrentMaterial(state: RootState): MaterialPreset | null {
  return (
    selectMaterialById(state, state.materials.currentMaterialId) ??
    selectMaterialById(state, DEFAULT_MATERIAL_ID)
  );
}

/** Null when the design's preset was deleted or the laser has changed: the user must then choose. */
export function selectDesignMaterial(
  state: RootState,
  design: Design,
): MaterialPreset | null {
  const preset = selectMaterialById(state, design.materialId);
  return preset?.laserModel === design.laserModelId &&
    preset.laserPower_w === design.laserPower_w
    ? preset
    : null;
}
