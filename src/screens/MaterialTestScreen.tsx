import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaterialPreset } from '../../schemas/material';
import { GridFields } from '../components/materials/GridFields';
import { MaterialSheet } from '../components/materials/MaterialSheet';
import { PresetRow } from '../components/materials/PresetRow';
import { PieceStage } from '../components/piece/PieceStage';
import { PieceView } from '../components/piece/PieceView';
import {
  AppText,
  Button,
  Card,
  Notice,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Skeleton,
} from '../components/ui';
import { hasFireRisk } from '../engine/material/materialSettings';
import { useAppNavigation } from '../hooks/routes';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { useTestPiece } from '../hooks/useTestPiece';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { describeFailure } from '../localization/describeError';
import { describeItemSize } from '../localization/measurements';
import { selectCurrentMaterial } from '../store/slices/materialsSlice';
import { openPreview } from '../store/slices/previewSlice';
import { Colors, Radius } from '../theme';

const STAGE_TO_WINDOW_RATIO = 0.28;

function MaterialTest({ preset }: { preset: MaterialPreset }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { height } = useWindowLayout();
  const { kind, setKind, gridProps, isValid, design, failure, createSubject } =
    useTestPiece(preset);
  const [isMaterialSheetOpen, setIsMaterialSheetOpen] = useState(false);
  const closeMaterialSheet = () => setIsMaterialSheetOpen(false);

  async function showPreview() {
    dispatch(openPreview(await createSubject()));
    navigation.navigate('Preview');
  }

  return (
    <Screen
      header={<ScreenHeader title={t('materials.test.title')} />}
      footer={
        <Button
          label={t('materials.test.preview')}
          isDisabled={!isValid || !design}
          onPress={showPreview}
        />
      }
    >
      <SegmentedControl
        label={t('materials.test.kind')}
        options={(['grid', 'card'] as const).map(value => ({
          value,
          label: t(`materials.test.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <PieceStage height={height * STAGE_TO_WINDOW_RATIO}>
        {design ? (
          <PieceView design={design} />
        ) : (
          <Skeleton width="60%" height="80%" borderRadius={Radius.field} />
        )}
      </PieceStage>
      <AppText variant="caption" color={Colors.textSecondary} align="center">
        {t(`materials.test.${kind}Message`)}
        {'\n'}
        {design?.fitTarget &&
          t('materials.test.scrap', {
            size: describeItemSize(design.fitTarget),
          })}
      </AppText>
      {failure && <Notice tone="danger" message={describeFailure(failure)} />}
      <Card>
        <PresetRow
          preset={preset}
          onPress={() => setIsMaterialSheetOpen(true)}
        />
      </Card>
      {kind === 'grid' && <GridFields {...gridProps} />}
      {design && hasFireRisk(preset, design) && (
        <Notice
          tone="danger"
          icon="flame-outline"
          message={t('materials.test.fireRisk')}
        />
      )}
      <MaterialSheet
        isOpen={isMaterialSheetOpen}
        selectedId={preset.id}
        onSelect={closeMaterialSheet}
        onClose={closeMaterialSheet}
      />
    </Screen>
  );
}

export function MaterialTestScreen() {
  const preset = useAppSelector(selectCurrentMaterial);
  return preset && <MaterialTest preset={preset} />;
}
