import type { StateFromReducersMapObject } from '@reduxjs/toolkit';
import type { z } from 'zod';
import { accountReducer, accountStoredSchema } from './slices/accountSlice';
import {
  materialsReducer,
  materialsStoredSchema,
} from './slices/materialsSlice';
import { settingsReducer, settingsStoredSchema } from './slices/settingsSlice';

export const reducers = {
  account: accountReducer,
  materials: materialsReducer,
  settings: settingsReducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

/** The persisted slices. A schema's keys are the keys that are stored. */
export const storedSchemas: Partial<Record<keyof RootState, z.ZodObject>> = {
  account: accountStoredSchema,
  materials: materialsStoredSchema,
  settings: settingsStoredSchema,
};
