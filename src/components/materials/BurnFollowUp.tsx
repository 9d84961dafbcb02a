import { useTranslation } from 'react-i18next';
import type { BurnJob, BurnSubject } from '../../../schemas/burnJob';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { createBatchSubject } from '../../store/batch/batchThunks';
import { selectBatch, selectNextEntry } from '../../store/slices/batchSlice';
import { selectBurntGrid } from '../../store/slices/testGridSlice';
import { Button } from '../ui';

interface BurnFollowUpProps {
  job: BurnJob;
  /** Leads to the confirmation; it never starts a burn by itself. */
  onBurn(subject: BurnSubject): void;
}

/** The next step after a test grid or one name of a batch has ended. */
export function BurnFollowUp({ job, onBurn }: BurnFollowUpProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const burntGrid = useAppSelector(selectBurntGrid);
  const batch = useAppSelector(selectBatch);
  const nextEntry = useAppSelector(selectNextEntry);

  if (burntGrid?.design.id === job.subject.design.id) {
    return (
      <Button
        icon="grid-outline"
        label={t('materials.result.title')}
        onPress={() => navigation.navigate('GridResult')}
      />
    );
  }
  if (!batch?.entries.some(({ id }) => id === job.subject.sourceKey)) {
    return null;
  }
  if (job.state === 'done' && nextEntry) {
    return (
      <Button
        icon="arrow-forward"
        label={t('materials.batch.nextLabel', { name: nextEntry.name })}
        onPress={async () =>
          onBurn(await dispatch(createBatchSubject(nextEntry)))
        }
      />
    );
  }
  return (
    <Button
      variant={job.state === 'done' ? 'primary' : 'dark'}
      icon="list"
      label={t('materials.batch.seeList')}
      onPress={() => navigation.popTo('NameBatch')}
    />
  );
}
