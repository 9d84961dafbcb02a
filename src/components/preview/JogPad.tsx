import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../../engine/geometry/types';
import { MIN_TOUCH_SIZE, Spacing } from '../../theme';
import { IconButton, Row } from '../ui';

const PAD_GAP = 2;
export const JOG_PAD_SIZE = 3 * MIN_TOUCH_SIZE + 2 * PAD_GAP;

const DIRECTIONS = {
  rear: { icon: 'arrow-up', x: 0, y: 1 },
  left: { icon: 'arrow-back', x: -1, y: 0 },
  right: { icon: 'arrow-forward', x: 1, y: 0 },
  front: { icon: 'arrow-down', x: 0, y: -1 },
} as const;

interface JogPadProps {
  stepMm: number;
  isDisabled: boolean;
  onJog(offset: Point): void;
  /** Omitted where the laser cannot home. */
  onHome?: () => void;
}

export function JogPad({ stepMm, isDisabled, onJog, onHome }: JogPadProps) {
  const { t } = useTranslation();

  function renderArrow(direction: keyof typeof DIRECTIONS) {
    const { icon, x, y } = DIRECTIONS[direction];
    return (
      <IconButton
        variant="tinted"
        icon={icon}
        label={t(`burn.position.jog.${direction}`)}
        isDisabled={isDisabled}
        onPress={() => onJog({ x: x * stepMm, y: y * stepMm })}
      />
    );
  }

  return (
    <View style={styles.pad}>
      {renderArrow('rear')}
      <Row gap={PAD_GAP}>
        {renderArrow('left')}
        <View style={styles.center}>
          {onHome && (
            <IconButton
              variant="plain"
              icon="home-outline"
              label={t('laser.actions.home')}
              isDisabled={isDisabled}
              onPress={onHome}
            />
          )}
        </View>
        {renderArrow('right')}
      </Row>
      {renderArrow('front')}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', gap: PAD_GAP, paddingVertical: Spacing.xs },
  center: { width: MIN_TOUCH_SIZE },
});
