import { useEffect, useState } from 'react';
import { FieldFrame, type FieldFrameProps } from '../ui/FieldFrame';
import { registerPendingEdit } from '../ui/pendingEdit';

interface ValidatedTextFieldProps extends FieldFrameProps {
  value: string;
  /** Shown when `parseText` refuses the entry, which keeps the old value. */
  rule: string;
  /** Returns null for an invalid entry. */
  parseText(text: string): string | null;
  onCommit(value: string): void;
}

/** A field for a network setting. It commits when the edit ends, since each commit resets the link. */
export function ValidatedTextField({
  value,
  rule,
  parseText,
  onCommit,
  ...frameProps
}: ValidatedTextFieldProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isRefused, setIsRefused] = useState(false);

  function commitTypedText() {
    if (typedText === null) {
      return;
    }
    const parsedValue = parseText(typedText);
    setTypedText(null);
    setIsRefused(parsedValue === null);
    if (parsedValue !== null && parsedValue !== value) {
      onCommit(parsedValue);
    }
  }

  useEffect(() =>
    typedText === null ? undefined : registerPendingEdit(commitTypedText),
  );

  return (
    <FieldFrame
      value={typedText ?? value}
      error={isRefused ? rule : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={setTypedText}
      onBlur={commitTypedText}
      {...frameProps}
    />
  );
}
