import { nanoid } from '@reduxjs/toolkit';
import type { BurnSubject } from '../../../schemas/burnJob';
import type { Design } from '../../../schemas/design';
import type { BatchEntry, NameBatch } from '../../../schemas/nameBatch';
import { assertValidNames } from '../../engine/batch/nameList';
import {
  createNamePiece,
  findTemplateText,
} from '../../engine/batch/namePiece';
import { AppError } from '../../errors/AppError';
import { getArtworkResolver } from '../../services/artworkResolver';
import { updateDraft } from '../editor/draftThunks';
import { selectBatch, setBatch, setBatchTemplate } from '../slices/batchSlice';
import { selectDraft } from '../slices/editorSlice';
import { selectMachine } from '../slices/laserSlice';
import type { AppThunk } from '../types';

type BatchSource = Pick<NameBatch, 'template' | 'objectId'>;

/** True when `batch` was made from this text object, perhaps before later edits of the design. */
export function isBatchOf(
  batch: NameBatch | null,
  { template, objectId }: BatchSource,
): boolean {
  return batch?.template.id === template.id && batch.objectId === objectId;
}

/** A name that was already in the list keeps its progress. */
function mergeEntries(
  names: string[],
  previousEntries: BatchEntry[],
): BatchEntry[] {
  const unusedEntries = [...previousEntries];
  return names.map(name => {
    const index = unusedEntries.findIndex(entry => entry.name === name);
    return index >= 0
      ? unusedEntries.splice(index, 1)[0]
      : { id: nanoid(), name, status: 'pending' };
  });
}

/** Throws, and keeps the previous batch, when a name cannot be burnt in full. */
export function saveBatch(
  source: BatchSource,
  names: string[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    assertValidNames(names);
    const { fontId } = findTemplateText(source).payload;
    const resolver = getArtworkResolver(services);
    const faults: string[] = [];
    for (const name of new Set(names)) {
      const characters = await resolver.findMissingCharacters({
        fontId,
        text: name,
      });
      if (characters.length > 0) {
        faults.push(`${name} (${characters.join(' ')})`);
      }
    }
    if (faults.length > 0) {
      throw new AppError('namesLackCharacters', { names: faults.join(', ') });
    }
    const previousBatch = selectBatch(getState());
    const entries = mergeEntries(
      names,
      previousBatch && isBatchOf(previousBatch, source)
        ? previousBatch.entries
        : [],
    );
    dispatch(
      setBatch({
        template: source.template,
        objectId: source.objectId,
        entries,
      }),
    );
  };
}

/**
 * Applies an edit made in Preview, such as the position or the power, to every name. The draft that
 * the batch came from gets it too, since saving the list again from the editor replaces the template.
 */
export function updateBatchTemplate(
  edit: (template: Design) => Design,
): AppThunk {
  return (dispatch, getState) => {
    const batch = selectBatch(getState());
    if (!batch) {
      return;
    }
    dispatch(setBatchTemplate(edit(batch.template)));
    if (selectDraft(getState())?.id === batch.template.id) {
      dispatch(updateDraft(edit));
    }
  };
}

export function createBatchPiece(
  source: BatchSource,
  name: string,
): AppThunk<Promise<Design>> {
  return (_dispatch, getState, services) => {
    const { bedWidthMm, bedHeightMm } = selectMachine(getState());
    const bed = { minX: 0, minY: 0, maxX: bedWidthMm, maxY: bedHeightMm };
    return createNamePiece(getArtworkResolver(services), source, name, bed);
  };
}

export function createBatchSubject(
  entry: BatchEntry,
): AppThunk<Promise<BurnSubject>> {
  return async (dispatch, getState) => {
    const batch = selectBatch(getState());
    if (!batch) {
      throw new Error(
        `createBatchSubject requires a batch: entryId=${entry.id}`,
      );
    }
    const design = await dispatch(createBatchPiece(batch, entry.name));
    return { design, source: 'batch', sourceKey: entry.id };
  };
}
