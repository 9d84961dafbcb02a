import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/routes';
import { useAppSelector } from '../../hooks/store';
import {
  getBatchProgress,
  selectUnfinishedBatch,
} from '../../store/slices/batchSlice';
import { selectDraft } from '../../store/slices/editorSlice';
import { selectBurntGrid } from '../../store/slices/testGridSlice';
import { ResumeCard } from './ResumeCard';

/** The draft, the name batch and the burnt test grid, each while it is waiting for the user. */
export function UnfinishedWork() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Home stays mounted under the editor, where each edit would otherwise redraw its thumbnail.
  const isFocused = useIsFocused();
  const draft = useAppSelector(
    selectDraft,
    (previous, next) => !isFocused || previous === next,
  );
  const batch = useAppSelector(selectUnfinishedBatch);
  const grid = useAppSelector(selectBurntGrid);

  return (
    <>
      {draft && draft.objects.length > 0 && (
        <ResumeCard
          title={t('home.continueEditing')}
          subtitle={draft.name}
          design={draft}
          onPress={() => navigation.navigate('Editor')}
        />
      )}
      {batch && (
        <ResumeCard
          title={t('materials.batch.resume')}
          subtitle={t('materials.batch.progress', getBatchProgress(batch))}
          design={batch.template}
          onPress={() => navigation.navigate('BatchOverview')}
        />
      )}
      {grid && (
        <ResumeCard
          title={t('materials.result.title')}
          subtitle={t('materials.result.resume')}
          design={grid.design}
          onPress={() => navigation.navigate('GridResult')}
        />
      )}
    </>
  );
}
