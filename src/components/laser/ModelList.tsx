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
  onSelect(model: LaserModel): void;
}

export function ModelList({ selectedModel, onSelect }: ModelListProps) {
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
          <Touchable
            key={model}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onSelect(model)}
            style={[styles.option, isSelected && styles.selectedOption]}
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
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: Spacing.sm },
  option: {
    paddingVertical: Spacing.sm,
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.card,
    borderWidth: 1.5,
    borderColor: Colors.border,
    backgroundColor: Colors.card,
  },
  selectedOption: {
    borderColor: Colors.primary,
    backgroundColor: Colors.white,
  },
});
