import { useState } from 'react';
import { BatchOverview } from '../components/batch/BatchOverview';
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
  // From the editor, the list comes first: saving it checks every name against the current font.
  const [listSource, setListSource] = useState(() =>
    draft && objectId ? { template: draft, objectId } : null,
  );

  if (listSource) {
    const names =
      batch && isBatchOf(batch, listSource)
        ? batch.entries.map(({ name }) => name)
        : [];
    return (
      <NameListForm
        source={listSource}
        initialText={names.join('\n')}
        onSaved={() => setListSource(null)}
      />
    );
  }
  return (
    batch && (
      <BatchOverview batch={batch} onEditList={() => setListSource(batch)} />
    )
  );
}
