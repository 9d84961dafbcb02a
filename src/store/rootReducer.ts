import type { StateFromReducersMapObject } from '@reduxjs/toolkit';
import type { z } from 'zod';
import { accountReducer, accountStoredSchema } from './slices/accountSlice';
import { aiReducer, aiStoredSchema } from './slices/aiSlice';
import { designsReducer, designsStoredSchema } from './slices/designsSlice';
import { syncReducer } from './slices/syncSlice';
import { editorReducer, editorStoredSchema } from './slices/editorSlice';
import {
  materialsReducer,
  materialsStoredSchema,
} from './slices/materialsSlice';
import { previewReducer, previewStoredSchema } from './slices/previewSlice';
import { batchReducer, batchStoredSchema } from './slices/batchSlice';
import { testGridReducer, testGridStoredSchema } from './slices/testGridSlice';
import {
  laserProfileReducer,
  laserProfileStoredSchema,
} from './slices/laserProfileSlice';
import { laserReducer, laserStoredSchema } from './slices/laserSlice';
import { burnReducer, burnStoredSchema } from './slices/burnSlice';
import { settingsReducer, settingsStoredSchema } from './slices/settingsSlice';

export const reducers = {
  account: accountReducer,
  ai: aiReducer,
  designs: designsReducer,
  sync: syncReducer,
  editor: editorReducer,
  materials: materialsReducer,
  preview: previewReducer,
  batch: batchReducer,
  testGrid: testGridReducer,
  laserProfile: laserProfileReducer,
  laser: laserReducer,
  burn: burnReducer,
  settings: settingsReducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

/** The persisted slices. A schema's keys are the keys that are stored. */
export const storedSchemas: Partial<Record<keyof RootState, z.ZodObject>> = {
  account: accountStoredSchema,
  ai: aiStoredSchema,
  designs: designsStoredSchema,
  editor: editorStoredSchema,
  materials: materialsStoredSchema,
  preview: previewStoredSchema,
  batch: batchStoredSchema,
  testGrid: testGridStoredSchema,
  laserProfile: laserProfileStoredSchema,
  laser: laserStoredSchema,
  burn: burnStoredSchema,
  settings: settingsStoredSchema,
};
