import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH, nameSchema } from '../../../schemas/material';

/** The state of a design's or a material's name field. Spread `fieldProps` on a `TextField`. */
export function useNameField(initialName: string) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsedName = nameSchema.safeParse(text);

  /** Passes a valid name to `onValid`, trimmed; otherwise shows the error at the field. */
  function submitName(onValid: (name: string) => void) {
    setHasSubmitted(true);
    if (parsedName.success) {
      onValid(parsedName.data);
    }
  }

  const fieldProps = {
    label: t('common.name'),
    value: text,
    error:
      hasSubmitted && !parsedName.success
        ? t('common.nameLength', { max: MAX_NAME_LENGTH })
        : undefined,
    returnKeyType: 'done',
    onChangeText: setText,
  } as const;
  return { fieldProps, submitName };
}
