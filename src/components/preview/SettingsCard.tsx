import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BurnSubject } from '../../../schemas/burnJob';
import type { MaterialPreset, Operation } from '../../../schemas/material';
import { getJobSettings } from '../../engine/material/materialSettings';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch } from '../../hooks/store';
import { formatNumber } from '../../localization/numbers';
import {
  resetPreviewSettings,
  setPreviewSettings,
} from '../../store/preview/previewThunks';
import { setCurrentMaterial } from '../../store/slices/materialsSlice';
import { Colors, Spacing } from '../../theme';
import { OperationFields } from '../materials/OperationFields';
import { MaterialSwatch } from '../piece/MaterialSwatch';
import { AppText, Button, Card, Row } from '../ui';

interface SettingsCardProps {
  subject: BurnSubject;
  preset: MaterialPreset;
  operations: Operation[];
  onChangeMaterial(): void;
}

export function SettingsCard({
  subject: { design, source },
  preset,
  operations,
  onChangeMaterial,
}: SettingsCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const jobSettings = getJobSettings(preset, design.settingsOverrides);
  // A test is generated for its material, so it has no other.
  const isTest = source === 'grid' || source === 'testCard';
  const isEdited = operations.some(
    operation => design.settingsOverrides[operation],
  );
  const hasOneOperation = operations.length === 1;

  function describeOperation(operation: Operation): string {
    if (source === 'grid') {
      return t('burn.settings.gridLabels');
    }
    return operation === 'cut' && preset.cutThickness_mm
      ? t('burn.settings.cutThickness', {
          thickness: formatNumber(preset.cutThickness_mm),
        })
      : t(`common.operations.${operation}`);
  }

  function openTestGrid() {
    dispatch(setCurrentMaterial(preset.id));
    // The grid takes over the preview subject, so this screen must not be there to go back to.
    navigation.replace('MaterialTest');
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <MaterialSwatch
          baseMaterialId={preset.baseMaterialId}
          dark={preset.dark}
          size={22}
          shape="circle"
        />
        <AppText variant="bodyStrong" role="heading" style={styles.fill}>
          {hasOneOperation
            ? t('burn.settings.heading', {
                material: preset.name,
                operation: describeOperation(operations[0]),
              })
            : preset.name}
        </AppText>
        {!isTest && (
          <Button
            variant="text"
            size="small"
            label={t('common.change')}
            accessibilityLabel={t('burn.settings.changeMaterial')}
            onPress={onChangeMaterial}
          />
        )}
      </Row>
      {operations.map(operation => (
        <Fragment key={operation}>
          {!hasOneOperation && (
            <AppText variant="captionStrong" style={styles.operation}>
              {describeOperation(operation)}
            </AppText>
          )}
          <OperationFields
            operation={operation}
            settings={jobSettings[operation] ?? jobSettings.score}
            onChange={settings =>
              dispatch(setPreviewSettings(operation, settings))
            }
          />
        </Fragment>
      ))}
      <Row style={styles.header}>
        <AppText
          variant="caption"
          color={Colors.textSecondary}
          style={styles.fill}
        >
          {isEdited
            ? t('burn.settings.edited')
            : t(
                preset.builtIn
                  ? 'burn.settings.recommended'
                  : 'burn.settings.custom',
              )}
        </AppText>
        {isEdited ? (
          <Button
            variant="text"
            size="small"
            label={t('burn.settings.reset')}
            accessibilityLabel={t('burn.settings.resetLabel')}
            onPress={() => dispatch(resetPreviewSettings())}
          />
        ) : (
          !isTest && (
            <Button
              variant="text"
              size="small"
              label={t('burn.settings.testGrid')}
              onPress={openTestGrid}
            />
          )
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: Spacing.xs, paddingHorizontal: Spacing.md },
  header: { minHeight: 46, paddingLeft: Spacing.xs },
  fill: { flex: 1 },
  operation: { padding: Spacing.xs, paddingTop: Spacing.sm },
});
