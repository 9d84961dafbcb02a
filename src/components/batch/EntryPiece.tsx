import { useCallback } from 'react';
import type { BatchEntry, NameBatch } from '../../../schemas/nameBatch';
import { useAppDispatch } from '../../hooks/store';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { createBatchPiece } from '../../store/batch/batchThunks';
import { Radius } from '../../theme';
import { PieceView } from '../piece/PieceView';
import { Skeleton } from '../ui';

export function EntryPiece({
  batch: { template, objectId },
  entry: { name },
}: {
  batch: NameBatch;
  entry: BatchEntry;
}) {
  const dispatch = useAppDispatch();
  const { value: design } = useAsyncResult(
    useCallback(
      () => dispatch(createBatchPiece({ template, objectId }, name)),
      [dispatch, template, objectId, name],
    ),
  );
  return design ? (
    <PieceView design={design} />
  ) : (
    <Skeleton width="80%" height="80%" borderRadius={Radius.card} />
  );
}
