import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROMPT_LENGTH_RANGE } from '../../../schemas/api/ai';
import { Colors } from '../../theme';
import { AppText, Card, Chip, Row, TextField } from '../ui';

const IDEA_KEYS = ['bouquet', 'cabin', 'owl', 'mandala'] as const;

interface PromptFormProps {
  prompt: string;
  isInvalid: boolean;
  isDisabled: boolean;
  onChange(prompt: string): void;
}

export function PromptForm({
  prompt,
  isInvalid,
  isDisabled,
  onChange,
}: PromptFormProps) {
  const { t } = useTranslation();
  // A focused field shows what was typed, so a chosen idea needs a new one.
  const [fieldKey, setFieldKey] = useState(0);
  const { length } = prompt.trim();
  const { max } = PROMPT_LENGTH_RANGE;

  function chooseIdea(idea: string) {
    onChange(idea);
    setFieldKey(fieldKey + 1);
  }

  return (
    <>
      <Card>
        <TextField
          key={fieldKey}
          multiline
          numberOfLines={3}
          label={t('ai.prompt')}
          placeholder={t('ai.promptPlaceholder')}
          error={
            isInvalid || length > max
              ? t('ai.promptLength', PROMPT_LENGTH_RANGE)
              : undefined
          }
          readOnly={isDisabled}
          value={prompt}
          onChangeText={onChange}
        />
        <AppText variant="label" align="right" color={Colors.textSecondary}>
          {t('ai.characterCount', { length, max })}
        </AppText>
      </Card>
      {prompt === '' && !isDisabled && (
        <>
          <AppText variant="captionStrong" color={Colors.textSecondary}>
            {t('ai.ideasTitle')}
          </AppText>
          <Row shouldWrap>
            {IDEA_KEYS.map(key => (
              <Chip
                key={key}
                icon="sparkles-outline"
                label={t(`ai.ideas.${key}`)}
                onPress={() => chooseIdea(t(`ai.ideas.${key}`))}
              />
            ))}
          </Row>
        </>
      )}
    </>
  );
}
