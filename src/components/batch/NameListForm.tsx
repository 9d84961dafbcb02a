import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BATCH_SIZE, type NameBatch } from '../../../schemas/nameBatch';
import { splitNameList } from '../../engine/batch/nameList';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { describeError } from '../../localization/describeError';
import { isBatchOf, saveBatch } from '../../store/batch/batchThunks';
import { selectUnfinishedBatch } from '../../store/slices/batchSlice';
import { Colors } from '../../theme';
import { useDiscardGuard } from '../app/useDiscardGuard';
import { PieceStage } from '../piece/PieceStage';
import { PieceView } from '../piece/PieceView';
import {
  AppText,
  Button,
  Notice,
  Screen,
  ScreenHeader,
  TextField,
} from '../ui';

interface NameListFormProps {
  source: Pick<NameBatch, 'template' | 'objectId'>;
  initialText: string;
}

export function NameListForm({ source, initialText }: NameListFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const replacedBatch = useAppSelector(state => {
    const batch = selectUnfinishedBatch(state);
    return isBatchOf(batch, source) ? null : batch;
  });
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const { leaveScreen, discardDialog } = useDiscardGuard(text !== initialText);
  const names = splitNameList(text);

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  function submitList() {
    dispatch(saveBatch(source, names)).then(
      () => leaveScreen(() => navigation.popTo('BatchOverview')),
      cause => setError(describeError(cause)),
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('materials.batch.title')} />}
      footer={<Button label={t('materials.batch.show')} onPress={submitList} />}
    >
      <TextField
        label={t('materials.batch.listLabel')}
        placeholder={t('materials.batch.placeholder')}
        value={text}
        error={error}
        multiline
        numberOfLines={7}
        autoCorrect={false}
        autoCapitalize="words"
        isOnBackground
        onChangeText={changeText}
      />
      <AppText variant="caption" color={Colors.textSecondary} align="right">
        {t('materials.batch.limit', {
          names: t('materials.batch.nameCount', { count: names.length }),
          max: MAX_BATCH_SIZE,
        })}
      </AppText>
      {replacedBatch && (
        <Notice
          tone="warning"
          message={t('materials.batch.replaces', {
            name: replacedBatch.template.name,
          })}
        />
      )}
      <PieceStage height={240}>
        <PieceView design={source.template} />
      </PieceStage>
      <AppText variant="caption" color={Colors.textSecondary} align="center">
        {t('materials.batch.message')}
      </AppText>
      {discardDialog}
    </Screen>
  );
}
