import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LASER_MODELS, type LaserModel } from '../../../schemas/laserProfile';
import { LASER_MODEL_SPECS } from '../../catalog/laserModels';
import { describeSize } from '../../localization/measurements';
import { Colors, Radius, Spacing } from '../../theme';
import { Icon, ListRow, Touchable } from '../ui';
import { LaserIllustration } from './LaserIllustration';

interface ModelListProps {
  selectedModel: LaserModel | null;
  /** Shown inside the selected option. */
  selectedDetails?: ReactNode;
  onSelect(model: LaserModel): void;
}

export function ModelList({
  selectedModel,
  selectedDetails,
  onSelect,
}: ModelListProps) {
  const { t } = useTranslation();

  function describeModel(model: LaserModel): string {
    const { power_w, bedW_mm, bedH_mm } = LASER_MODEL_SPECS[model];
    if (model === 'GENERIC') {
      return t('laser.setup.otherLaser');
    }
    return power_w
      ? t('laser.setup.compactLaser', { power: power_w })
      : t('laser.setup.bedSummary', { size: describeSize(bedW_mm, bedH_mm) });
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('laser.setup.model')}
      style={styles.list}
    >
      {LASER_MODELS.map(model => {
        const isSelected = model === selectedModel;
        const { name } = LASER_MODEL_SPECS[model];
        return (
          <View
            key={model}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Touchable
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onSelect(model)}
              style={styles.row}
            >
              <ListRow
                title={name}
                subtitle={describeModel(model)}
                leading={<LaserIllustration model={model} size={54} />}
                trailing={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={26}
                    color={isSelected ? Colors.primary : Colors.borderStrong}
                  />
                }
              />
            </Touchable>
            {isSelected && selectedDetails && (
              <View style={styles.details}>{selectedDetails}</View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: Spacing.sm },
  option: {
    borderRadius: Radius.card,
    borderWidth: 1.5,
    borderColor: Colors.border,
    backgroundColor: Colors.card,
  },
  selectedOption: {
    borderColor: Colors.primary,
    backgroundColor: Colors.white,
  },
  row: { paddingVertical: Spacing.sm, paddingHorizontal: Spacing.md },
  details: { gap: Spacing.md, padding: Spacing.md, paddingTop: 0 },
});
