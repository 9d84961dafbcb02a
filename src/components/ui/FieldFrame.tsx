import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {
  useRef,
  useState,
  type ComponentPropsWithRef,
  type ReactNode,
} from 'react';
import {
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { Colors, FontFamily, Radius, Spacing } from '../../theme';
import { AppText, MAX_FONT_SCALE } from './AppText';

export interface FieldFrameProps extends Omit<TextInputProps, 'style'> {
  label: string;
  unit?: string;
  error?: string;
  /** A control inside the field, such as a button that shows a password. */
  trailing?: ReactNode;
  /** Use on the screen's background, where the default fill would not show. */
  isOnBackground?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A bottom sheet follows the keyboard only for its own input component. */
export function SheetAwareInput(
  props: ComponentPropsWithRef<typeof TextInput>,
) {
  const Input = useBottomSheetInternal(true)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={Colors.textSecondary}
      cursorColor={Colors.primary}
      {...props}
      style={[
        fieldStyles.input,
        props.value === '' && styles.emptyInput,
        props.style,
      ]}
    />
  );
}

/** The label, input, unit and error that text and number fields share. */
export function FieldFrame({
  label,
  unit,
  error,
  trailing,
  isOnBackground,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FieldFrameProps) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          fieldStyles.box,
          styles.box,
          isOnBackground && styles.whiteBox,
          isFocused && styles.focusedBox,
          !!error && styles.invalidBox,
        ]}
      >
        <View style={styles.texts}>
          <AppText
            aria-hidden
            variant="label"
            color={Colors.textSecondary}
            numberOfLines={1}
          >
            {label}
          </AppText>
          <View style={styles.inputRow}>
            <SheetAwareInput
              ref={inputRef}
              aria-label={label}
              accessibilityHint={error ?? unit}
              onFocus={event => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={event => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              {...inputProps}
              style={
                inputProps.multiline && [
                  styles.multilineInput,
                  { minHeight: 22 * (inputProps.numberOfLines ?? 1) },
                ]
              }
            />
            {unit && (
              <AppText aria-hidden variant="label" color={Colors.textSecondary}>
                {unit}
              </AppText>
            )}
          </View>
        </View>
        {trailing}
      </Pressable>
      {!!error && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="label"
          color={Colors.danger}
          style={styles.error}
        >
          {error}
        </AppText>
      )}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 54,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: Radius.field,
    borderWidth: 1.5,
    borderColor: Colors.field,
    backgroundColor: Colors.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 22,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FontFamily.bold,
    fontSize: 16,
    color: Colors.text,
  },
});

const styles = StyleSheet.create({
  container: { gap: Spacing.xs },
  box: { flexDirection: 'row', alignItems: 'center' },
  whiteBox: { borderColor: Colors.border, backgroundColor: Colors.white },
  focusedBox: { borderColor: Colors.primary },
  invalidBox: { borderColor: Colors.danger },
  texts: { flex: 1 },
  inputRow: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  // A bold placeholder reads as text that is already entered.
  emptyInput: { fontFamily: FontFamily.regular },
  multilineInput: { maxHeight: 180, textAlignVertical: 'top' },
  error: { paddingHorizontal: Spacing.xs },
});
