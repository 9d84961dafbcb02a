import { useEffect, useState } from 'react';
import { Platform, StyleSheet, type KeyboardTypeOptions } from 'react-native';
import type { NumberRange } from '../../../schemas/common';
import {
  describeRange,
  formatNumber,
  parseNumber,
} from '../../localization/numbers';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { registerPendingEdit } from './pendingEdit';

interface NumberFieldProps
  extends Pick<
    FieldFrameProps,
    | 'label'
    | 'unit'
    | 'error'
    | 'style'
    | 'editable'
    | 'isOnBackground'
    | 'aria-label'
  > {
  value: number;
  range: NumberRange;
  decimalCount?: number;
  /** Receives only values inside `range`, when the edit ends. */
  onCommit(value: number): void;
}

function getKeyboardType({ min, isInteger }: NumberRange): KeyboardTypeOptions {
  if (min < 0) {
    // The number pads of iOS have no minus sign.
    return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  }
  return isInteger ? 'number-pad' : 'decimal-pad';
}

/** Shares its row's width equally. An empty or out-of-range entry states the range and keeps the old value. */
export function NumberField({
  value,
  range,
  decimalCount = 1,
  onCommit,
  error,
  style,
  ...frameProps
}: NumberFieldProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [keptValue, setKeptValue] = useState<number | null>(null);

  function commitTypedText() {
    if (typedText === null) {
      return;
    }
    const parsedValue = parseNumber(typedText, range);
    setTypedText(null);
    setKeptValue(parsedValue === null ? value : null);
    if (parsedValue !== null && parsedValue !== value) {
      onCommit(parsedValue);
    }
  }

  useEffect(() =>
    typedText === null ? undefined : registerPendingEdit(commitTypedText),
  );

  return (
    <FieldFrame
      value={typedText ?? formatNumber(value, decimalCount)}
      error={keptValue === value ? describeRange(range) : error}
      keyboardType={getKeyboardType(range)}
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={setTypedText}
      onBlur={commitTypedText}
      style={[styles.field, style]}
      {...frameProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
