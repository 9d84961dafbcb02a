import { useTranslation } from 'react-i18next';
import type { BurnJob, BurnSubject } from '../../../schemas/burnJob';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { dismissBurn } from '../../store/laser/burnThunks';
import { advanceBatchPreview } from '../../store/preview/previewThunks';
import { selectBatch, selectNextEntry } from '../../store/slices/batchSlice';
import { selectBurntGrid } from '../../store/slices/testGridSlice';
import { Button } from '../ui';

interface BurnFollowUpProps {
  job: BurnJob;
  isDisabled: boolean;
  /** Leads to the confirmation; it never starts a burn by itself. */
  onBurn(subject: BurnSubject): void;
}

/** The next step after a test grid or one name of a batch has ended. */
export function BurnFollowUp({ job, isDisabled, onBurn }: BurnFollowUpProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const burntGrid = useAppSelector(selectBurntGrid);
  const batch = useAppSelector(selectBatch);
  const nextEntry = useAppSelector(selectNextEntry);

  function openFollowUp(routeName: 'GridResult' | 'BatchOverview') {
    navigation.popTo(routeName);
    dispatch(dismissBurn());
  }

  if (burntGrid?.design.id === job.subject.design.id) {
    return (
      <Button
        icon="grid-outline"
        label={t('materials.result.title')}
        isDisabled={isDisabled}
        onPress={() => openFollowUp('GridResult')}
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
        isDisabled={isDisabled}
        onPress={async () =>
          onBurn(await dispatch(advanceBatchPreview(nextEntry)))
        }
      />
    );
  }
  return (
    <Button
      variant={job.state === 'done' ? 'primary' : 'dark'}
      icon="list"
      label={t('materials.batch.seeList')}
      isDisabled={isDisabled}
      onPress={() => openFollowUp('BatchOverview')}
    />
  );
}
