import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useAppSelector } from '../../../hooks/store';
import { useEdit } from '../../../hooks/useEdit';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { CUT_LINE_OFFSET_RANGE_MM } from '../../../services/pathObjects';
import { selectProposedCutLineOffsetMm } from '../../../store/editor/cutLineOffset';
import { addCutLine } from '../../../store/editor/insertThunks';
import { selectItem } from '../../../store/editor/placement';
import {
  centerSelection,
  editSelectionFrame,
  flipSelection,
} from '../../../store/editor/selectionThunks';
import type { AppThunk } from '../../../store/types';
import { Colors, Radius } from '../../../theme';
import {
  AppText,
  Button,
  Icon,
  NumberField,
  Row,
  Touchable,
  type IconName,
} from '../../ui';

const ROTATION_RANGE_DEG = { min: -360, max: 360 };

function CutLineControls({ fieldStyle }: { fieldStyle: ViewStyle }) {
  const { t } = useTranslation();
  const runEdit = useEdit();
  const proposedOffsetMm = useAppSelector(selectProposedCutLineOffsetMm);
  const [typedOffsetMm, setTypedOffsetMm] = useState<number | null>(null);
  // A screen reader commits the field and presses the button with no render between the two.
  const typedOffsetRef = useRef(typedOffsetMm);
  /** Null unless a cut line is being computed. */
  const [controller, setController] = useState<AbortController | null>(null);

  async function submitCutLine() {
    const newController = new AbortController();
    setController(newController);
    const offsetMm = typedOffsetRef.current ?? proposedOffsetMm;
    await runEdit(addCutLine(offsetMm, newController.signal));
    setController(null);
  }

  return (
    <Row align="flex-start" gap={6} shouldWrap>
      {controller ? (
        <Button
          variant="secondary"
          size="small"
          label={t('common.cancel')}
          onPress={() => controller.abort()}
          style={[styles.cutButton, styles.cancelButton, fieldStyle]}
        />
      ) : (
        <NumberField
          label={t('editor.selection.cutLineOffset')}
          unit={t('common.units.mm')}
          value={typedOffsetMm ?? proposedOffsetMm}
          range={CUT_LINE_OFFSET_RANGE_MM}
          onCommit={value => {
            typedOffsetRef.current = value;
            setTypedOffsetMm(value);
          }}
          style={fieldStyle}
        />
      )}
      <Button
        variant="tinted"
        size="small"
        icon="cut-outline"
        label={t('editor.selection.addCutLine')}
        isLoading={controller !== null}
        onPress={submitCutLine}
        style={styles.cutButton}
      />
    </Row>
  );
}

export const ArrangeControls = memo(function ArrangeControlsView({
  rotationDeg,
}: {
  rotationDeg: number;
}) {
  const { t } = useTranslation();
  const runEdit = useEdit();
  const hasItem = useAppSelector(selectItem) !== undefined;
  const { hasLargeText } = useWindowLayout();
  const fieldStyle = hasLargeText ? styles.ownRowField : styles.field;

  const renderAction = (
    icon: IconName,
    caption: string,
    label: string,
    edit: AppThunk,
  ) => (
    <Touchable
      aria-label={label}
      onPress={() => runEdit(edit)}
      style={styles.action}
    >
      <Icon name={icon} size={20} />
      <AppText
        variant="label"
        color={Colors.textSecondary}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {caption}
      </AppText>
    </Touchable>
  );

  return (
    <>
      <Row align="flex-start" gap={6} shouldWrap>
        <NumberField
          label={t('editor.selection.rotation')}
          unit={t('common.units.degrees')}
          value={rotationDeg}
          range={ROTATION_RANGE_DEG}
          onCommit={value =>
            runEdit(
              editSelectionFrame(frame => ({ ...frame, rotationDeg: value })),
            )
          }
          style={fieldStyle}
        />
        {renderAction(
          'swap-horizontal',
          t('editor.selection.mirror'),
          t('editor.selection.flipX'),
          flipSelection('flipX'),
        )}
        {renderAction(
          'swap-vertical',
          t('editor.selection.flip'),
          t('editor.selection.flipY'),
          flipSelection('flipY'),
        )}
        {renderAction(
          'locate-outline',
          t('editor.selection.center'),
          t(
            hasItem
              ? 'editor.selection.centerOnItem'
              : 'editor.selection.centerOnBed',
          ),
          centerSelection(),
        )}
      </Row>
      <CutLineControls fieldStyle={fieldStyle} />
    </>
  );
});

const styles = StyleSheet.create({
  field: { flex: 1.2 },
  ownRowField: { minWidth: '100%' },
  action: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.field,
    backgroundColor: Colors.field,
  },
  cancelButton: { flex: 1, paddingHorizontal: 0 },
  cutButton: { flex: 2.4, minHeight: 54, borderRadius: Radius.field },
});
