import { NameListForm } from '../components/batch/NameListForm';
import type { ScreenProps } from '../hooks/routes';
import { useAppSelector } from '../hooks/store';
import { isBatchOf } from '../store/batch/batchThunks';
import { selectBatch } from '../store/slices/batchSlice';
import { selectDraft } from '../store/slices/editorSlice';

export function NameBatchScreen({ route }: ScreenProps<'NameBatch'>) {
  const draft = useAppSelector(selectDraft);
  const batch = useAppSelector(selectBatch);
  const objectId = route.params?.objectId;
  const source = draft && objectId ? { template: draft, objectId } : batch;
  if (!source) {
    return null;
  }
  const entries = batch && isBatchOf(batch, source) ? batch.entries : [];
  return (
    <NameListForm
      source={source}
      initialText={entries.map(({ name }) => name).join('\n')}
    />
  );
}
