import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  calculateOffsetLimits,
  translateBounds,
} from '../../engine/design/bedPlacement';
import { getItemBounds } from '../../engine/design/itemBounds';
import { getBoundsCenter, mergeBounds } from '../../engine/geometry/bounds';
import type { Bounds, Point } from '../../engine/geometry/types';
import { isInsideBed } from '../../engine/toolpath/checkJob';
import { hasErrorCode } from '../../errors/AppError';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import type { Piece } from '../../hooks/useArtwork';
import { useTask } from '../../hooks/useTask';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatNumber } from '../../localization/numbers';
import {
  homeLaser,
  jogHead,
  prepareLaser,
} from '../../store/laser/motionThunks';
import { movePreviewDesign } from '../../store/preview/previewThunks';
import { selectLaser, selectMachine } from '../../store/slices/laserSlice';
import { Colors, MaxWidth, Spacing } from '../../theme';
import { ActivityBar } from '../laser/ActivityBar';
import { TaskFailureNotice } from '../laser/FailureNotice';
import { OriginStep } from '../laser/OriginStep';
import { AppText, Button, Notice, Row, SegmentedControl } from '../ui';
import { DraggableBedMap } from './DraggableBedMap';
import { JOG_PAD_SIZE, JogPad } from './JogPad';
import { PositionFields } from './PositionFields';

const JOG_STEPS_MM = [1, 10, 50];
const MAX_MAP_SIZE = 300;

interface PositionPanelProps {
  piece: Piece;
  inkBounds: Bounds;
  onClose(): void;
}

export function PositionPanel({
  piece,
  inkBounds,
  onClose,
}: PositionPanelProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { width } = useWindowLayout();
  const machine = useAppSelector(selectMachine);
  const laser = useAppSelector(selectLaser);
  const task = useTask();
  const [stepMm, setStepMm] = useState(10);
  const [isOriginStepOpen, setIsOriginStepOpen] = useState(false);
  const [isPlacementRefused, setIsPlacementRefused] = useState(false);

  const item = piece.shownDesign.fitTarget;
  const itemBounds = item ? getItemBounds(item) : inkBounds;
  const pieceBounds = mergeBounds([itemBounds, inkBounds]) ?? inkBounds;
  const corner = { x: itemBounds.minX, y: itemBounds.minY };
  const head = laser.connection === 'connected' ? laser.headPosition : null;
  const isJogging = laser.activity === 'jogging';
  const freeWidth = Math.min(width, MaxWidth.form) - 2 * Spacing.lg;

  /** An offset from outdated bounds would land in the wrong position. */
  function moveItem(offset: Point) {
    setIsPlacementRefused(false);
    if (!piece.isPending) {
      dispatch(movePreviewDesign(offset));
    }
  }

  /** Refuses rather than clamps: a shifted design would miss the real item. */
  function moveItemToHead(anchor: Point, { x, y }: Point) {
    const offset = { x: x - anchor.x, y: y - anchor.y };
    if (isInsideBed(translateBounds(inkBounds, offset), machine)) {
      moveItem(offset);
    } else {
      setIsPlacementRefused(true);
    }
  }

  async function findHead() {
    try {
      await dispatch(prepareLaser());
    } catch (error) {
      if (!hasErrorCode(error, 'originRequired')) {
        throw error;
      }
      setIsOriginStepOpen(true);
    }
  }

  function openOriginStep() {
    task.clearFailure();
    setIsOriginStepOpen(true);
  }

  if (isOriginStepOpen) {
    return (
      <>
        <TaskFailureNotice task={task} onNavigate={onClose} />
        <OriginStep
          task={task}
          onOriginSet={() => setIsOriginStepOpen(false)}
        />
      </>
    );
  }

  const canPlace = head !== null && !task.isRunning;
  return (
    <>
      <Row style={styles.spread}>
        <DraggableBedMap
          machine={machine}
          size={Math.min(MAX_MAP_SIZE, freeWidth - JOG_PAD_SIZE - Spacing.sm)}
          look={piece.look}
          item={item}
          inkBounds={inkBounds}
          pieceBounds={pieceBounds}
          headPosition={head}
          onMove={moveItem}
        />
        <View style={styles.padColumn}>
          <JogPad
            stepMm={stepMm}
            isDisabled={!head || (laser.activity !== null && !isJogging)}
            onJog={offset => {
              setIsPlacementRefused(false);
              task.runTask(() => dispatch(jogHead(offset)));
            }}
            onHome={
              laser.firmware?.canHome
                ? () => task.runTask(() => dispatch(homeLaser()))
                : undefined
            }
          />
          <AppText
            variant="label"
            color={head ? Colors.selection : Colors.textSecondary}
            align="center"
          >
            {head
              ? t('burn.position.headAt', {
                  x: formatNumber(head.x),
                  y: formatNumber(head.y),
                })
              : t('burn.position.headUnknown')}
          </AppText>
        </View>
      </Row>
      {head && (
        <SegmentedControl
          label={t('burn.position.step')}
          options={JOG_STEPS_MM.map(size => ({
            value: size,
            label: t('burn.position.stepSize', { size }),
          }))}
          value={stepMm}
          onChange={setStepMm}
        />
      )}
      <PositionFields
        corner={corner}
        offsetLimits={calculateOffsetLimits(pieceBounds, machine)}
        onMove={moveItem}
      />
      {head ? (
        <>
          <AppText variant="bodyStrong">
            {t('burn.position.putUnderLaser')}
          </AppText>
          <Row align="stretch">
            <Button
              variant="tinted"
              size="small"
              label={t('burn.position.byCenter')}
              accessibilityLabel={t('burn.position.byCenterLabel')}
              isDisabled={!canPlace}
              onPress={() => moveItemToHead(getBoundsCenter(itemBounds), head)}
              style={styles.fill}
            />
            <Button
              variant="tinted"
              size="small"
              label={t('burn.position.byCorner')}
              accessibilityLabel={t('burn.position.byCornerLabel')}
              isDisabled={!canPlace}
              onPress={() => moveItemToHead(corner, head)}
              style={styles.fill}
            />
          </Row>
        </>
      ) : (
        <>
          <AppText color={Colors.textSecondary}>
            {t('burn.position.dragHint')}
          </AppText>
          <Button
            variant="tinted"
            size="small"
            icon="locate-outline"
            label={t('burn.position.findHead')}
            isDisabled={task.isRunning}
            onPress={() => task.runTask(findHead)}
          />
        </>
      )}
      {isPlacementRefused && (
        <Notice tone="danger" message={t('burn.position.doesNotFit')} />
      )}
      <TaskFailureNotice
        task={task}
        onNavigate={onClose}
        onSetOriginByHand={openOriginStep}
      />
      {/* The bar takes the place of the last row, so that the jog pad stays under the finger. */}
      {task.isRunning ? (
        <ActivityBar task={task} />
      ) : (
        <Row align="stretch" shouldWrap>
          {head && !laser.firmware?.canHome && (
            <Button
              variant="secondary"
              label={t('burn.position.resetOrigin')}
              onPress={openOriginStep}
              style={styles.grow}
            />
          )}
          <Button
            label={t('common.done')}
            onPress={onClose}
            style={styles.grow}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  padColumn: { flexGrow: 1, width: JOG_PAD_SIZE },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
});
