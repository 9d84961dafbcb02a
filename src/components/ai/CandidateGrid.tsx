import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Shadow, Spacing } from '../../theme';
import { FileImage } from '../designs/FileImage';
import { Icon, SectionHeader, Touchable } from '../ui';

interface CandidateGridProps {
  paths: string[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function CandidateGrid({
  paths,
  selectedIndex,
  onSelect,
}: CandidateGridProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('ai.resultsTitle')} />
      <View
        role="radiogroup"
        aria-label={t('ai.resultsTitle')}
        style={styles.grid}
      >
        {paths.map((path, index) => (
          <Touchable
            key={path}
            role="radio"
            aria-label={t('ai.candidate', { number: index + 1 })}
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={[
              styles.tile,
              index === selectedIndex && styles.selectedTile,
            ]}
          >
            <FileImage path={path} />
            {index === selectedIndex && (
              <View style={styles.check}>
                <Icon name="checkmark" size={16} color={Colors.white} />
              </View>
            )}
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: Spacing.md,
  },
  tile: {
    width: '48.4%',
    aspectRatio: 1,
    padding: Spacing.sm,
    borderRadius: Radius.card,
    borderWidth: 3,
    borderColor: Colors.white,
    backgroundColor: Colors.white,
    ...Shadow.card,
  },
  selectedTile: { borderColor: Colors.primary },
  check: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: Spacing.xs,
    borderRadius: Radius.pill,
    backgroundColor: Colors.primary,
  },
});
