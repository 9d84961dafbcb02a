import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImageObject } from '../../../schemas/designObject';
import { MIN_TOUCH_SIZE, Spacing } from '../../theme';
import { AppText, Icon, SegmentedControl, Touchable } from '../ui';

type Invert = ImageObject['invert'];

const INVERT_VALUES: Invert[] = ['auto', 'on', 'off'];

interface InvertControlProps {
  value: Invert;
  isDarkMaterial: boolean;
  onChange(value: Invert): void;
}

/** The options open in the row itself, so that the photo stays in view. */
export function InvertControl({
  value,
  isDarkMaterial,
  onChange,
}: InvertControlProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const autoKey = isDarkMaterial ? 'autoOn' : 'autoOff';
  const valueText = t(`photo.invert.${value === 'auto' ? autoKey : value}`);
  const label = (
    <AppText style={styles.label}>{t('photo.invert.label')}</AppText>
  );

  if (isChoosing) {
    return (
      <View style={styles.row}>
        {label}
        <SegmentedControl
          label={t('photo.invert.label')}
          options={INVERT_VALUES.map(option => ({
            value: option,
            label: t(`photo.invert.options.${option}`),
          }))}
          value={value}
          style={styles.options}
          onChange={option => {
            setIsChoosing(false);
            onChange(option);
          }}
        />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('photo.invert.summary', { value: valueText })}
      accessibilityHint={t('photo.invert.hint')}
      onPress={() => setIsChoosing(true)}
      style={styles.row}
    >
      {label}
      <AppText variant="bodyStrong">{valueText}</AppText>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { flex: 1 },
  options: { flex: 3 },
});
