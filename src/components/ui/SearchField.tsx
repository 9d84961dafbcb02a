import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Colors, FontFamily, Radius, Spacing } from '../../theme';
import { SheetAwareInput } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface SearchFieldProps {
  placeholder: string;
  onChangeQuery(query: string): void;
}

/** Holds its own text; change its `key` to clear it from outside. */
export function SearchField({ placeholder, onChangeQuery }: SearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function changeText(nextText: string) {
    setText(nextText);
    onChangeQuery(nextText.trim());
  }

  return (
    <Row style={styles.field}>
      <Icon name="search" size={18} color={Colors.textSecondary} />
      <SheetAwareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={changeText}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color={Colors.textSecondary}
          label={t('common.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: Spacing.lg,
    paddingRight: Spacing.xs,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: Colors.border,
    backgroundColor: Colors.white,
  },
  input: { minHeight: 46, fontFamily: FontFamily.regular },
});
