import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MaterialPreset } from '../../schemas/material';
import { PresetRow } from '../components/materials/PresetRow';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  IconButton,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../components/ui';
import type { ScreenProps } from '../hooks/routes';
import { useAppSelector } from '../hooks/store';
import { selectMaterials } from '../store/slices/materialsSlice';
import { Colors } from '../theme';

export function MaterialsScreen({ navigation }: ScreenProps<'Materials'>) {
  const { t } = useTranslation();
  const presets = useAppSelector(selectMaterials);
  const customPresets = presets.filter(preset => !preset.builtIn);

  const renderPreset = (preset: MaterialPreset) => (
    <Row key={preset.id} gap={0}>
      <View style={styles.preset}>
        <PresetRow
          preset={preset}
          onPress={
            preset.builtIn
              ? undefined
              : () =>
                  navigation.navigate('MaterialForm', { presetId: preset.id })
          }
        />
      </View>
      <IconButton
        icon="copy-outline"
        variant="plain"
        label={t('materials.duplicateLabel', { name: preset.name })}
        onPress={() =>
          navigation.navigate('MaterialForm', { sourceId: preset.id })
        }
      />
    </Row>
  );

  return (
    <Screen
      // A saved preset comes first, so a new key returns the list to its top to show it.
      key={presets[0]?.id}
      header={<ScreenHeader title={t('materials.listTitle')} />}
      footer={
        <Button
          icon="add"
          label={t('materials.new')}
          onPress={() => navigation.navigate('MaterialForm')}
        />
      }
    >
      <SectionHeader title={t('materials.custom')} />
      <Card>
        {customPresets.length > 0 ? (
          customPresets.map(renderPreset)
        ) : (
          <EmptyState
            title={t('materials.emptyTitle')}
            message={t('materials.emptyMessage')}
            mascotSize={72}
            action={{
              label: t('materials.emptyAction'),
              onPress: () => navigation.navigate('MaterialTest'),
            }}
          />
        )}
      </Card>
      <SectionHeader title={t('materials.builtIn')} />
      <AppText variant="caption" color={Colors.textSecondary}>
        {t('materials.recommended', { power: presets[0]?.laserPower_w })}
      </AppText>
      <Card>{presets.filter(preset => preset.builtIn).map(renderPreset)}</Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preset: { flex: 1 },
});
