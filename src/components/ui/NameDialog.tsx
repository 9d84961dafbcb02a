import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH, nameSchema } from '../../../schemas/material';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface NameDialogProps {
  title: string;
  initialName: string;
  submitLabel: string;
  /** Receives a trimmed, valid name. */
  onSubmit(name: string): void;
  onClose(): void;
}

/** Asks for a design's or a material's name. It is open while it is mounted. */
export function NameDialog({
  title,
  initialName,
  submitLabel,
  onSubmit,
  onClose,
}: NameDialogProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsedName = nameSchema.safeParse(name);

  function submitName() {
    setHasSubmitted(true);
    if (parsedName.success) {
      onSubmit(parsedName.data);
    }
  }

  return (
    <Dialog
      isOpen
      title={title}
      actions={[{ label: submitLabel, onPress: submitName }]}
      onClose={onClose}
    >
      <TextField
        label={t('common.name')}
        value={name}
        error={
          hasSubmitted && !parsedName.success
            ? t('common.nameLength', { max: MAX_NAME_LENGTH })
            : undefined
        }
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
