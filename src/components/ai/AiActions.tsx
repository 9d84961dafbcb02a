import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../account/ErrorNotice';
import { Button } from '../ui';
import type { AiArt } from './useAiArt';

/** The screen's main action: create, cancel, retry or insert. */
export function AiActions({
  ai,
  onGenerate,
}: {
  ai: AiArt;
  onGenerate(): void;
}) {
  const { t } = useTranslation();
  if (ai.isGenerating) {
    return (
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={ai.cancelGeneration}
      />
    );
  }

  const hasCandidates = ai.candidatePaths.length > 0;
  const label = t(hasCandidates ? 'ai.generateAgain' : 'ai.generate');
  return (
    <>
      <ErrorNotice failure={ai.insertionFailure ?? ai.generationFailure} />
      {hasCandidates && (
        <Button
          icon="add"
          label={t('ai.insert')}
          isLoading={ai.isInserting}
          onPress={ai.insertSelection}
        />
      )}
      <Button
        variant={hasCandidates ? 'text' : 'primary'}
        size={hasCandidates ? 'small' : 'large'}
        icon={ai.hasPro ? 'sparkles' : 'lock-closed'}
        label={ai.generationFailure ? t('common.retry') : label}
        isDisabled={
          ai.isUnavailable || ai.backendStatus === 'offline' || ai.isInserting
        }
        onPress={onGenerate}
      />
    </>
  );
}
