import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { promptSchema } from '../../schemas/api/ai';
import { ConnectionNotice } from '../components/account/ConnectionNotice';
import { AiActions } from '../components/ai/AiActions';
import { CandidateGrid } from '../components/ai/CandidateGrid';
import { GenerationProgress } from '../components/ai/GenerationProgress';
import { PromptForm } from '../components/ai/PromptForm';
import { SourcePhotoForm } from '../components/ai/SourcePhotoForm';
import { useAiArt } from '../components/ai/useAiArt';
import { ProBadge } from '../components/designs/ProBadge';
import {
  Dialog,
  Notice,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../components/ui';
import type { ScreenProps } from '../hooks/routes';
import type { AiInput } from '../store/ai/aiThunks';

const KINDS = ['text2art', 'photo2sketch'] as const;

export function AiArtScreen({ route }: ScreenProps<'AiArt'>) {
  const { t } = useTranslation();
  const ai = useAiArt();
  const [sourceUri, setSourceUri] = useState(route.params?.sourceUri);
  const [kind, setKind] = useState<AiInput['kind']>(
    sourceUri ? 'photo2sketch' : 'text2art',
  );
  const [text, setText] = useState('');
  const [submittedKind, setSubmittedKind] = useState<AiInput['kind'] | null>(
    null,
  );
  const prompt = promptSchema.safeParse(text).data;
  const input =
    kind === 'text2art'
      ? prompt && { kind, prompt }
      : sourceUri && { kind, sourceUri };
  const formProps = {
    isInvalid: submittedKind === kind && !input,
    isDisabled: ai.isUnavailable,
  };

  function submitInput() {
    setSubmittedKind(input ? null : kind);
    if (input) {
      Keyboard.dismiss();
      ai.requestGeneration(input);
    }
  }

  const content = (
    <>
      {ai.isUnavailable ? (
        <Notice tone="warning" message={t('errors.aiUnavailable')} />
      ) : (
        <ConnectionNotice
          status={ai.backendStatus}
          offlineTitle={t('errors.aiOffline')}
        />
      )}
      {ai.candidatePaths.length > 0 && (
        <CandidateGrid
          paths={ai.candidatePaths}
          selectedIndex={ai.selectedIndex}
          onSelect={ai.setSelectedIndex}
        />
      )}
      {!ai.isUnavailable && (
        <SegmentedControl
          label={t('ai.mode')}
          options={KINDS.map(value => ({
            value,
            label: t(`ai.modes.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      )}
      {kind === 'text2art' ? (
        <PromptForm {...formProps} prompt={text} onChange={setText} />
      ) : (
        <SourcePhotoForm
          {...formProps}
          sourceUri={sourceUri}
          onChange={setSourceUri}
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('ai.title')}
          trailing={!ai.hasPro && <ProBadge />}
        />
      }
      footer={<AiActions ai={ai} onGenerate={submitInput} />}
    >
      {ai.isGenerating ? <GenerationProgress /> : content}
      <Dialog
        isOpen={ai.isAskingConsent}
        icon="cloud-upload-outline"
        title={t('ai.consent.title')}
        message={t('ai.consent.message')}
        actions={[
          {
            label: t('ai.consent.confirm'),
            onPress: () => ai.answerConsent(true),
          },
        ]}
        onClose={() => ai.answerConsent(false)}
      />
    </Screen>
  );
}
