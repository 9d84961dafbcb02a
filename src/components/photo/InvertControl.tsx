import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImageObject } from '../../../schemas/designObject';
import { Colors, MIN_TOUCH_SIZE, Spacing } from '../../theme';
import { AppText, Icon, SegmentedControl, Touchable } from '../ui';

type Invert = ImageObject['invert'];

const INVERT_VALUES: Invert[] = ['auto', 'on', 'off'];

interface InvertControlProps {
  value: Invert;
  isDarkMaterial: boolean;
  onChange(value: Invert): void;
}

export function InvertControl({
  value,
  isDarkMaterial,
  onChange,
}: InvertControlProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const autoKey = isDarkMaterial ? 'autoOn' : 'autoOff';
  const valueText = t(`photo.invert.${value === 'auto' ? autoKey : value}`);
  return (
    <View>
      <Touchable
        aria-label={t('photo.invert.summary', { value: valueText })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <AppText style={styles.label}>{t('photo.invert.label')}</AppText>
        <AppText variant="bodyStrong">{valueText}</AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      {isExpanded && (
        <View style={styles.options}>
          <SegmentedControl
            label={t('photo.invert.label')}
            options={INVERT_VALUES.map(option => ({
              value: option,
              label: t(`photo.invert.options.${option}`),
            }))}
            value={value}
            onChange={onChange}
          />
          <AppText variant="caption" color={Colors.textSecondary}>
            {t('photo.invert.hint')}
          </AppText>
        </View>
      )}
    </View>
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
  options: { gap: Spacing.sm, paddingBottom: Spacing.xs },
});
