import type { StateFromReducersMapObject } from '@reduxjs/toolkit';
import type { z } from 'zod';
import { settingsReducer, settingsStoredSchema } from './slices/settingsSlice';

export const reducers = {
  settings: settingsReducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

/** The persisted slices. A schema's keys are the keys that are stored. */
export const storedSchemas: Partial<Record<keyof RootState, z.ZodObject>> = {
  settings: settingsStoredSchema,
};
