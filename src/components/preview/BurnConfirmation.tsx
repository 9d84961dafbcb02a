import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BurnSubject } from '../../../schemas/burnJob';
import type { MaterialPreset } from '../../../schemas/material';
import { listOperations } from '../../engine/artwork/listOperations';
import {
  canCut,
  getJobSettings,
  hasFireRisk,
} from '../../engine/material/materialSettings';
import { useAppSelector } from '../../hooks/store';
import { useArtwork } from '../../hooks/useArtwork';
import { describeDuration } from '../../localization/measurements';
import { selectMustKeepAppOpen } from '../../store/slices/laserSlice';
import { selectDesignMaterial } from '../../store/slices/materialsSlice';
import { Colors, Radius, Spacing } from '../../theme';
import { Checklist } from '../laser/Checklist';
import { useArmingDelay } from '../laser/useArmingDelay';
import { HazardNotice } from '../materials/HazardNotice';
import { ResolvedPieceView } from '../piece/PieceView';
import { AppText, Checkbox, Notice, Row } from '../ui';
import { BurnActions } from './BurnActions';

interface JobSummaryProps {
  subject: BurnSubject;
  preset: MaterialPreset;
  estimatedSeconds?: number | null;
}

function JobSummary({ subject, preset, estimatedSeconds }: JobSummaryProps) {
  const { t } = useTranslation();
  const { design, source, isCutsOnly } = subject;
  const piece = useArtwork(design);
  const jobSettings = getJobSettings(preset, design.settingsOverrides);
  // A grid's settings are those of its labels, which would mislead here.
  const operations = listOperations(
    source === 'grid' ? [] : piece.artwork?.layers ?? [],
    { canCut: canCut(preset), isCutsOnly },
  );

  return (
    <Row gap={Spacing.md} style={styles.summary}>
      <View style={styles.thumbnail}>
        <ResolvedPieceView piece={piece} />
      </View>
      <View style={styles.texts}>
        <AppText variant="heading" numberOfLines={2}>
          {design.name}
        </AppText>
        <AppText variant="captionStrong" color={Colors.textSecondary}>
          {estimatedSeconds
            ? t('burn.confirm.summary', {
                material: preset.name,
                duration: describeDuration(estimatedSeconds),
              })
            : preset.name}
        </AppText>
        {operations.map(operation => {
          const settings = jobSettings[operation] ?? jobSettings.score;
          return (
            <AppText
              key={operation}
              variant="caption"
              color={Colors.textSecondary}
            >
              {t('burn.confirm.settings', {
                operation: t(`common.operations.${operation}`),
                power: settings.power_pct,
                speed: settings.speed_mmmin,
                count: settings.passes,
              })}
            </AppText>
          );
        })}
      </View>
    </Row>
  );
}

function getPlacementCheckKey({ source, isCutsOnly }: BurnSubject) {
  if (isCutsOnly) {
    return 'burn.confirm.checkUnmoved';
  }
  return source === 'batch'
    ? 'burn.confirm.checkNewPiece'
    : 'burn.confirm.checkMaterial';
}

interface BurnConfirmationProps extends Omit<JobSummaryProps, 'preset'> {
  /** Shown above the buttons. */
  status: ReactNode;
  isBusy: boolean;
  onFrame(): void;
  onConfirm(): void;
}

export function BurnConfirmation({
  subject,
  estimatedSeconds,
  status,
  isBusy,
  onFrame,
  onConfirm,
}: BurnConfirmationProps) {
  const { t } = useTranslation();
  const preset = useAppSelector(state =>
    selectDesignMaterial(state, subject.design),
  );
  const mustKeepAppOpen = useAppSelector(selectMustKeepAppOpen);
  const isArmed = useArmingDelay();
  const [hasAcceptedFireRisk, setHasAcceptedFireRisk] = useState(false);
  if (!preset) {
    return (
      <Notice tone="warning" message={t('burn.preview.materialMissing')} />
    );
  }

  const isFireRisk = !subject.isCutsOnly && hasFireRisk(preset, subject.design);

  return (
    <>
      <JobSummary
        subject={subject}
        preset={preset}
        estimatedSeconds={estimatedSeconds}
      />
      <Checklist
        items={[
          { icon: 'layers-outline', text: t(getPlacementCheckKey(subject)) },
          { icon: 'glasses-outline', text: t('burn.confirm.checkGlasses') },
          { icon: 'eye-outline', text: t('burn.confirm.checkStay') },
        ]}
      />
      <HazardNotice baseMaterialId={preset.baseMaterialId} />
      {mustKeepAppOpen && (
        <Notice
          tone="warning"
          icon="phone-portrait-outline"
          message={t('burn.confirm.keepAppOpen')}
        />
      )}
      {isFireRisk && (
        <>
          <Notice
            tone="danger"
            icon="flame-outline"
            title={t('burn.confirm.fireRiskTitle')}
            message={t('burn.confirm.fireRisk')}
          />
          <Checkbox
            label={t('burn.confirm.acceptFireRisk')}
            isChecked={hasAcceptedFireRisk}
            onChange={setHasAcceptedFireRisk}
          />
        </>
      )}
      {status}
      <BurnActions
        burnLabel={t('burn.confirm.start')}
        canFrame={isArmed && !isBusy}
        canBurn={isArmed && !isBusy && (!isFireRisk || hasAcceptedFireRisk)}
        onFrame={onFrame}
        onBurn={onConfirm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    padding: Spacing.md,
    borderRadius: Radius.card,
    backgroundColor: Colors.background,
  },
  thumbnail: { width: 88, height: 88 },
  texts: { flex: 1, gap: 2 },
});
