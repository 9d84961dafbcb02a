import { useCallback, useMemo, useState } from 'react';
import type { MaterialPreset } from '../../schemas/material';
import {
  createDefaultGridSpec,
  findGridFaults,
  type GridSpec,
} from '../engine/calibration/testGrid';
import { getFeedLimit } from '../engine/toolpath/burnSettings';
import {
  createGridSubject,
  createTestCardSubject,
} from '../store/materials/testPieceThunks';
import { selectMachine } from '../store/slices/laserSlice';
import { useAppDispatch, useAppSelector } from './store';
import { useAsyncResult } from './useAsyncResult';

/** The test grid or test card that the user is setting up for `preset`. */
export function useTestPiece(preset: MaterialPreset) {
  const dispatch = useAppDispatch();
  const machine = useAppSelector(selectMachine);
  const speedLimitMmPerMin = getFeedLimit(machine);
  const [kind, setKind] = useState<'grid' | 'card'>('grid');
  // Ranges typed for one material could be too hot for the next, so they do not carry over.
  const [edit, setEdit] = useState<{ presetId: string; spec: GridSpec } | null>(
    null,
  );
  const spec = useMemo(
    () =>
      edit?.presetId === preset.id
        ? edit.spec
        : createDefaultGridSpec(preset, speedLimitMmPerMin),
    [edit, preset, speedLimitMmPerMin],
  );
  const faults = findGridFaults(spec, machine);

  const createSubject = useCallback(
    () =>
      dispatch(
        kind === 'grid'
          ? createGridSubject(preset, spec)
          : createTestCardSubject(preset),
      ),
    [dispatch, kind, preset, spec],
  );
  const { value: subject, failure } = useAsyncResult(createSubject);

  return {
    kind,
    setKind,
    gridProps: {
      spec,
      faults,
      speedLimitMmPerMin,
      onChange: (nextSpec: GridSpec) =>
        setEdit({ presetId: preset.id, spec: nextSpec }),
    },
    isValid:
      kind === 'card' || Object.values(faults).every(fault => fault === null),
    design: subject?.design,
    failure,
    createSubject,
  };
}
