import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH } from '../../../schemas/api/auth';
import { Colors, Radius, Spacing } from '../../theme';
import { AppText } from '../ui';

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** Keeps the digits. A whole code that is pasted after some typed digits replaces them. */
function toCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isPasted = digits.length - previousCode.length >= CODE_LENGTH;
  return digits.slice(isPasted ? previousCode.length : 0).slice(0, CODE_LENGTH);
}

/** One real input lies over the boxes, so that paste and the system's code suggestion work. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <View style={styles.container}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.box,
            isInvalid && styles.invalidBox,
            isFocused && index === activeIndex && styles.activeBox,
          ]}
        >
          <AppText variant="title" maxFontSizeMultiplier={1.5}>
            {value[index]}
          </AppText>
        </View>
      ))}
      <TextInput
        aria-label={t('account.signIn.code', { length: CODE_LENGTH })}
        value={value}
        onChangeText={text => onChange(toCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    gap: Spacing.sm,
  },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.field,
    borderWidth: 1.5,
    borderColor: Colors.borderStrong,
    backgroundColor: Colors.white,
  },
  activeBox: { borderWidth: 2, borderColor: Colors.primary },
  invalidBox: { borderColor: Colors.danger },
  // iOS sends no touches, and so shows no Paste menu, at an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
});
