import { useTranslation } from 'react-i18next';
import type { BatchEntry, NameBatch } from '../../../schemas/nameBatch';
import { useAppDispatch } from '../../hooks/store';
import { useBatchPreview } from '../../hooks/useBatchPreview';
import { setEntryStatus } from '../../store/slices/batchSlice';
import { PieceStage } from '../piece/PieceStage';
import { Button, Sheet } from '../ui';
import { EntryPiece } from './EntryPiece';

interface EntrySheetProps {
  isOpen: boolean;
  batch: NameBatch;
  entry: BatchEntry;
  onClose(): void;
}

/** One name up close, to burn out of turn, repeat or skip. */
export function EntrySheet({ isOpen, batch, entry, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showEntry = useBatchPreview();
  const isPending = entry.status === 'pending';

  function previewEntry() {
    onClose();
    showEntry(entry);
  }

  function toggleStatus() {
    onClose();
    dispatch(
      setEntryStatus({
        id: entry.id,
        status: isPending ? 'skipped' : 'pending',
      }),
    );
  }

  return (
    <Sheet isOpen={isOpen} title={entry.name} onClose={onClose}>
      <PieceStage height={260}>
        <EntryPiece batch={batch} entry={entry} />
      </PieceStage>
      <Button
        label={t(
          entry.status === 'done'
            ? 'materials.batch.burnAgain'
            : 'materials.batch.burnNow',
        )}
        onPress={previewEntry}
      />
      <Button
        variant="secondary"
        label={t(isPending ? 'materials.batch.skip' : 'materials.batch.unskip')}
        onPress={toggleStatus}
      />
    </Sheet>
  );
}
