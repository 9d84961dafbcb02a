import { nanoid } from '@reduxjs/toolkit';
import type { BurnSubject } from '../../../schemas/burnJob';
import type {
  MaterialPreset,
  OperationSettings,
} from '../../../schemas/material';
import { createBuiltInPreset } from '../../catalog/materials';
import { createTestCard } from '../../engine/calibration/testCard';
import {
  createTestGrid,
  type GridSpec,
} from '../../engine/calibration/testGrid';
import {
  canCut,
  withOperationSettings,
} from '../../engine/material/materialSettings';
import { i18n } from '../../localization/i18n';
import { getArtworkResolver } from '../../services/artworkResolver';
import { createDesign } from '../editor/draftThunks';
import {
  saveCustomPreset,
  selectDesignMaterial,
  setCurrentMaterial,
} from '../slices/materialsSlice';
import { clearBurntGrid, type BurntGrid } from '../slices/testGridSlice';
import type { AppThunk } from '../types';

export function createGridSubject(
  preset: MaterialPreset,
  spec: GridSpec,
): AppThunk<Promise<BurnSubject>> {
  return async (_dispatch, _getState, services) => {
    const piece = await createTestGrid(getArtworkResolver(services), spec);
    const design = {
      ...createDesign(preset),
      ...piece,
      name: i18n.t('materials.test.gridName'),
    };
    return { design, source: 'grid', sourceKey: preset.baseMaterialId };
  };
}

export function createTestCardSubject(
  preset: MaterialPreset,
): AppThunk<Promise<BurnSubject>> {
  return async (_dispatch, _getState, services) => {
    const texts = i18n.t('materials.test.cardTexts', { returnObjects: true });
    const piece = await createTestCard(
      getArtworkResolver(services),
      texts,
      canCut(preset),
    );
    return {
      design: {
        ...createDesign(preset),
        ...piece,
        name: i18n.t('materials.test.card'),
      },
      source: 'testCard',
    };
  };
}

/** Saves the grid's material with one cell's engrave settings, for the laser that burnt the grid. */
export function saveGridCell(
  { design, baseMaterialId }: BurntGrid,
  settings: OperationSettings,
  name: string,
): AppThunk {
  return (dispatch, getState) => {
    const source =
      selectDesignMaterial(getState(), design) ??
      createBuiltInPreset(baseMaterialId, {
        model: design.laserModelId,
        power_w: design.laserPower_w,
      });
    const preset = {
      ...withOperationSettings(source, 'engrave', settings),
      id: nanoid(),
      name,
    };
    dispatch(saveCustomPreset(preset));
    dispatch(setCurrentMaterial(preset.id));
    dispatch(clearBurntGrid());
  };
}
