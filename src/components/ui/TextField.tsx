import { useState } from 'react';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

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
