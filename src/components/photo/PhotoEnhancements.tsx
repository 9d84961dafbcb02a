import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImageObject } from '../../../schemas/designObject';
import { useAppDispatch } from '../../hooks/store';
import { useProGate } from '../../hooks/useProGate';
import { describeFailure } from '../../localization/describeError';
import {
  editImage,
  removeBackground,
  updateImagePayload,
} from '../../store/photo/editImage';
import { MIN_TOUCH_SIZE, Spacing } from '../../theme';
import { AppText, Button, Notice, ProgressBar, Row } from '../ui';
import { FeatureToggle } from './FeatureToggle';
import { MaskSheet } from './MaskSheet';
import { useAbortableTask } from './useAbortableTask';

interface PhotoEnhancementsProps {
  object: ImageObject;
  /** True from turning Laser-ready on until its result is computed. */
  isPreparing: boolean;
}

/** Laser-ready and background removal. Turning either off needs no Pro. */
export function PhotoEnhancements({
  object,
  isPreparing,
}: PhotoEnhancementsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { hasPro, runWithPro } = useProGate();
  const { progress, failure, runTask, cancelTask } = useAbortableTask();
  const [isMaskOpen, setIsMaskOpen] = useState(false);
  const { id, bgRemoved, payload } = object;
  const hasNoSubject = failure?.code === 'subjectNotFound';

  function toggleLaserReady() {
    if (payload.laserReady) {
      dispatch(updateImagePayload(id, { laserReady: false }));
    } else {
      runWithPro(() => dispatch(updateImagePayload(id, { laserReady: true })));
    }
  }

  function toggleBackground() {
    if (bgRemoved) {
      dispatch(editImage(id, image => ({ ...image, bgRemoved: false })));
    } else {
      runWithPro(() =>
        runTask(options => dispatch(removeBackground(object, options))),
      );
    }
  }

  const openMaskSheet = () => runWithPro(() => setIsMaskOpen(true));

  if (progress !== null) {
    return (
      <Row gap={Spacing.md} style={styles.progressRow}>
        <View style={styles.progress}>
          <AppText variant="captionStrong">{t('photo.findingSubject')}</AppText>
          <ProgressBar label={t('photo.findingSubject')} fraction={progress} />
        </View>
        <Button
          variant="secondary"
          size="small"
          label={t('common.cancel')}
          onPress={cancelTask}
        />
      </Row>
    );
  }
  return (
    <>
      <Row align="stretch" gap={6} shouldWrap>
        <FeatureToggle
          label={t('photo.laserReady')}
          icon="sparkles"
          isOn={payload.laserReady}
          isBusy={isPreparing}
          isLocked={!hasPro}
          onPress={toggleLaserReady}
        />
        <FeatureToggle
          label={t('photo.removeBackground')}
          icon="cut-outline"
          isOn={bgRemoved}
          isLocked={!hasPro}
          onPress={toggleBackground}
        />
      </Row>
      {bgRemoved && (
        <Button
          variant="secondary"
          size="small"
          icon="brush-outline"
          label={t('photo.mask.open')}
          onPress={openMaskSheet}
        />
      )}
      {failure && !payload.maskUri && (
        <Notice
          tone={hasNoSubject ? 'neutral' : 'danger'}
          message={describeFailure(failure)}
          actions={[
            hasNoSubject
              ? { label: t('photo.mask.eraseByHand'), onPress: openMaskSheet }
              : { label: t('common.retry'), onPress: toggleBackground },
          ]}
        />
      )}
      <MaskSheet
        isOpen={isMaskOpen}
        object={object}
        onClose={() => setIsMaskOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: { minHeight: MIN_TOUCH_SIZE },
  progress: { flex: 1, gap: Spacing.xs },
});
