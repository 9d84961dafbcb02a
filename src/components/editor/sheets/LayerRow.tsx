import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DesignObject } from '../../../../schemas/designObject';
import { canCut } from '../../../engine/material/materialSettings';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { describeSize } from '../../../localization/measurements';
import { selectDisplayedMaterial } from '../../../store/editor/sceneSelectors';
import {
  hasOperation,
  moveObjectLayer,
  toggleObjectLock,
} from '../../../store/editor/selectionThunks';
import {
  selectSelectedIds,
  toggleSelection,
} from '../../../store/slices/editorSlice';
import { Colors, MIN_TOUCH_SIZE, Radius, Spacing } from '../../../theme';
import { getMaterialLook } from '../../../theme/materialLooks';
import { ArtworkLayers } from '../../piece/ArtworkLayers';
import { BedSvg } from '../../piece/BedSvg';
import { AppText, Icon, IconButton, Row, Touchable } from '../../ui';
import { useObjectLayers } from '../canvas/useObjectLayers';
import { describeObject } from '../objectNames';

/** Both are fractions of the object's longer side. */
const THUMBNAIL_PADDING = 0.14;
const THUMBNAIL_LINE_WIDTH = 0.03;

function LayerThumbnail({ object }: { object: DesignObject }) {
  const preset = useAppSelector(selectDisplayedMaterial);
  const look = getMaterialLook(preset);
  const { value } = useObjectLayers(object, look.isDark);
  const sizeMm = Math.max(object.w_mm, object.h_mm, 1);
  const padding = THUMBNAIL_PADDING * sizeMm;
  return (
    <View
      style={[styles.thumbnail, { backgroundColor: look.surfaceColors[0] }]}
    >
      {value && (
        <BedSvg
          viewBounds={{
            minX: -padding,
            minY: -padding,
            maxX: object.w_mm + padding,
            maxY: object.h_mm + padding,
          }}
        >
          <ArtworkLayers
            layers={value.layers}
            look={look}
            lineWidthMm={THUMBNAIL_LINE_WIDTH * sizeMm}
            canCut={!preset || canCut(preset)}
          />
        </BedSvg>
      )}
    </View>
  );
}

interface LayerRowProps {
  object: DesignObject;
  isFront: boolean;
  isBack: boolean;
  /** Selects this object alone. */
  onSelect(objectId: string): void;
}

export function LayerRow({ object, isFront, isBack, onSelect }: LayerRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, locked } = object;
  const isSelected = useAppSelector(state =>
    selectSelectedIds(state).includes(id),
  );
  const name = describeObject(object);

  return (
    <Row gap={0} style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        role="checkbox"
        aria-label={t('editor.layers.include', { name })}
        aria-checked={isSelected}
        onPress={() => dispatch(toggleSelection(id))}
      >
        <LayerThumbnail object={object} />
        <View style={[styles.check, isSelected && styles.selectedCheck]}>
          {isSelected && (
            <Icon name="checkmark" size={14} color={Colors.white} />
          )}
        </View>
      </Touchable>
      <Touchable
        aria-label={t('editor.layers.select', { name })}
        onPress={() => onSelect(id)}
        style={styles.name}
      >
        <AppText variant="bodyStrong" numberOfLines={1}>
          {name}
        </AppText>
        <AppText
          variant="caption"
          color={Colors.textSecondary}
          numberOfLines={1}
        >
          {hasOperation(object)
            ? t(`common.operations.${object.operation}`)
            : describeSize(object.w_mm, object.h_mm)}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-up"
        iconSize={18}
        variant="plain"
        label={t('editor.layers.bringForward', { name })}
        isDisabled={isFront}
        onPress={() => dispatch(moveObjectLayer(id, 1))}
      />
      <IconButton
        icon="chevron-down"
        iconSize={18}
        variant="plain"
        label={t('editor.layers.sendBackward', { name })}
        isDisabled={isBack}
        onPress={() => dispatch(moveObjectLayer(id, -1))}
      />
      <IconButton
        icon={locked ? 'lock-closed' : 'lock-open-outline'}
        iconSize={19}
        variant={locked ? 'tinted' : 'plain'}
        label={t(locked ? 'editor.layers.unlock' : 'editor.layers.lock', {
          name,
        })}
        onPress={() => dispatch(toggleObjectLock(id))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: Spacing.sm,
    paddingRight: Spacing.xs,
    borderRadius: Radius.card,
    backgroundColor: Colors.field,
  },
  selectedRow: { backgroundColor: Colors.selectionTint },
  thumbnail: {
    width: 48,
    height: 48,
    borderRadius: Radius.field,
    overflow: 'hidden',
  },
  check: {
    position: 'absolute',
    right: -Spacing.xs,
    bottom: -Spacing.xs,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    borderWidth: 1.5,
    borderColor: Colors.textSecondary,
    backgroundColor: Colors.white,
  },
  selectedCheck: {
    borderColor: Colors.selection,
    backgroundColor: Colors.selection,
  },
  name: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: Spacing.md,
  },
});
