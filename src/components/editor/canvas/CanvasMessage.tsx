import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { describeFailure } from '../../../localization/describeError';
import {
  selectEditFailure,
  setEditFailure,
} from '../../../store/slices/editorSlice';
import {
  Colors,
  MIN_TOUCH_SIZE,
  Radius,
  Shadow,
  Spacing,
} from '../../../theme';
import { AppText, Button, Icon, Row } from '../../ui';

interface CanvasMessageProps {
  exceedsBed: boolean;
  onFit(): void;
}

/** Says why the last edit was refused, or else that the artwork leaves the bed. */
export function CanvasMessage({ exceedsBed, onFit }: CanvasMessageProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectEditFailure);
  const message = failure
    ? describeFailure(failure)
    : exceedsBed && t('errors.designExceedsBed');
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.anchor}>
      <Row role="alert" style={styles.message}>
        <Icon name="alert-circle" size={20} color={Colors.danger} />
        <AppText
          variant="captionStrong"
          color={Colors.danger}
          style={styles.text}
        >
          {message}
        </AppText>
        <Button
          variant="text"
          size="small"
          label={t(failure ? 'common.ok' : 'editor.fit.submit')}
          onPress={failure ? () => dispatch(setEditFailure(null)) : onFit}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: Spacing.sm,
    left: Spacing.md,
    right: Spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  message: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: Spacing.md,
    paddingRight: Spacing.sm,
    borderRadius: Radius.card,
    backgroundColor: Colors.dangerTint,
    ...Shadow.raised,
  },
  text: { flexShrink: 1, paddingVertical: Spacing.xs },
});
