import { Dialog } from './Dialog';
import { TextField } from './TextField';
import { useNameField } from './useNameField';

interface NameDialogProps {
  title: string;
  initialName: string;
  submitLabel: string;
  /** Receives a trimmed, valid name. */
  onSubmit(name: string): void;
  onClose(): void;
}

/** Asks for a name. It is open while it is mounted. */
export function NameDialog({
  title,
  initialName,
  submitLabel,
  onSubmit,
  onClose,
}: NameDialogProps) {
  const { fieldProps, submitName } = useNameField(initialName);
  const submitDialog = () => submitName(onSubmit);
  return (
    <Dialog
      isOpen
      title={title}
      actions={[{ label: submitLabel, onPress: submitDialog }]}
      onClose={onClose}
    >
      <TextField
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitDialog}
      />
    </Dialog>
  );
}
