import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BurnSubject } from '../../../schemas/burnJob';
import { listOperations } from '../../engine/artwork/listOperations';
import { canCut } from '../../engine/material/materialSettings';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useArtwork } from '../../hooks/useArtwork';
import { setPreviewMaterial } from '../../store/preview/previewThunks';
import { selectPreviewSubject } from '../../store/slices/previewSlice';
import { BatchPieceSelector } from '../batch/BatchPieceSelector';
import { ConnectionChip } from '../laser/ConnectionChip';
import { MaxSNotice } from '../laser/MaxSNotice';
import { MaterialSheet } from '../materials/MaterialSheet';
import { selectHasRunningJob } from '../monitor/monitorStatus';
import { RunningJobBanner } from '../monitor/RunningJobBanner';
import { StageScreen } from '../piece/StageScreen';
import { Notice, ScreenHeader, Sheet } from '../ui';
import { BurnActions } from './BurnActions';
import { BurnFlowSheet, BurnFlowStatus } from './BurnFlowSheet';
import { EstimateCard } from './EstimateCard';
import { FrameOptionsCard } from './FrameOptionsCard';
import { RefusalNotice, WarningNotice } from './JobNotices';
import { PositionPanel } from './PositionPanel';
import { PreviewStage } from './PreviewStage';
import { SettingsCard } from './SettingsCard';
import { useBurnFlow } from './useBurnFlow';
import { useJobPreview } from './useJobPreview';

const RESERVED_HEIGHT = 440;

export function PreviewContent({ subject }: { subject: BurnSubject }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const piece = useArtwork(subject.design);
  const { machine, preset, refusal, warnings, ...estimate } =
    useJobPreview(subject);
  const flow = useBurnFlow();
  const hasRunningJob = useAppSelector(selectHasRunningJob);
  const [openSheet, setOpenSheet] = useState<'material' | 'position'>();
  const closeSheet = () => setOpenSheet(undefined);

  const inkBounds = piece.artwork?.bounds ?? null;
  const operations = listOperations(piece.artwork?.layers ?? [], {
    canCut: !preset || canCut(preset),
    isCutsOnly: subject.isCutsOnly,
  });
  const canStart = preset !== null && !refusal && !flow.task.isRunning;

  const footer = hasRunningJob ? (
    <RunningJobBanner />
  ) : (
    <>
      {!preset && (
        <Notice
          tone="warning"
          message={t('burn.preview.materialMissing')}
          actions={[
            {
              label: t('burn.preview.chooseMaterial'),
              onPress: () => setOpenSheet('material'),
            },
          ]}
        />
      )}
      {refusal ? (
        <RefusalNotice
          refusal={refusal}
          inkBounds={inkBounds}
          machine={machine}
        />
      ) : (
        !flow.sheet.isOpen && !openSheet && <BurnFlowStatus flow={flow} />
      )}
      <BurnActions
        burnLabel={t('burn.preview.send')}
        canFrame={canStart}
        canBurn={canStart}
        onFrame={() => flow.frameSubject(selectPreviewSubject)}
        onBurn={() => flow.requestBurn(selectPreviewSubject)}
      />
    </>
  );

  return (
    <>
      <StageScreen
        header={
          <ScreenHeader
            title={t('burn.preview.title')}
            trailing={<ConnectionChip />}
          />
        }
        reservedHeight={RESERVED_HEIGHT}
        stage={
          <PreviewStage
            piece={piece}
            hasCuts={operations.includes('cut')}
            isCutsOnly={subject.isCutsOnly}
          />
        }
        footer={footer}
      >
        {subject.source === 'batch' && <BatchPieceSelector />}
        {warnings.map(warning => (
          <WarningNotice key={warning.code} warning={warning} />
        ))}
        <EstimateCard
          piece={piece}
          machine={machine}
          {...estimate}
          isPositionDisabled={flow.task.isRunning || hasRunningJob}
          onPosition={() => setOpenSheet('position')}
        />
        {preset && (
          <SettingsCard
            subject={subject}
            preset={preset}
            operations={operations}
            onChangeMaterial={() => setOpenSheet('material')}
          />
        )}
        <FrameOptionsCard
          isItemRound={subject.design.fitTarget?.shape === 'circle'}
        />
        <MaxSNotice />
      </StageScreen>
      {/* Outside the layout, which is mounted anew when a rotation changes it. */}
      <MaterialSheet
        isOpen={openSheet === 'material'}
        selectedId={preset?.id ?? null}
        onSelect={selectedPreset => {
          closeSheet();
          if (selectedPreset.id !== preset?.id) {
            dispatch(setPreviewMaterial(selectedPreset));
          }
        }}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={openSheet === 'position'}
        title={t('burn.position.title')}
        hasGestures
        onClose={closeSheet}
      >
        {inkBounds && (
          <PositionPanel
            piece={piece}
            inkBounds={inkBounds}
            onClose={closeSheet}
          />
        )}
      </Sheet>
      <BurnFlowSheet flow={flow} estimatedSeconds={estimate.estimatedSeconds} />
    </>
  );
}
