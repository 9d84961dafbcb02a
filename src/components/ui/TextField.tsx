import { useEffect, useState } from 'react';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { registerPendingEdit } from './pendingEdit';

interface TextFieldProps extends FieldFrameProps {
  value: string;
  onChangeText(text: string): void;
}

/**
 * While the user types, the field shows its own copy of the text: a `value` that returns through a
 * sheet's portal or an asynchronous update arrives late and would drop characters.
 */
export function TextField({
  value,
  onChangeText,
  onBlur,
  ...frameProps
}: TextFieldProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  // A press, such as on Undo, can change `value` while a phone keeps the field focused.
  useEffect(() =>
    typedText === null
      ? undefined
      : registerPendingEdit(() => setTypedText(null)),
  );
  return (
    <FieldFrame
      value={typedText ?? value}
      onChangeText={text => {
        setTypedText(text);
        onChangeText(text);
      }}
      onBlur={event => {
        setTypedText(null);
        onBlur?.(event);
      }}
      {...frameProps}
    />
  );
}
