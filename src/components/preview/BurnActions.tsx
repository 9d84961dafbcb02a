import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Button, Row } from '../ui';

interface BurnActionsProps {
  burnLabel: string;
  canFrame: boolean;
  canBurn: boolean;
  onFrame(): void;
  onBurn(): void;
}

export function BurnActions({
  burnLabel,
  canFrame,
  canBurn,
  onFrame,
  onBurn,
}: BurnActionsProps) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  return (
    <Row gap={10} align="stretch" shouldWrap>
      <Button
        variant="secondary"
        icon={isNarrow ? undefined : 'scan-outline'}
        label={t('burn.frame.action')}
        isDisabled={!canFrame}
        onPress={onFrame}
        style={styles.frame}
      />
      <Button
        icon="flame"
        label={burnLabel}
        isDisabled={!canBurn}
        onPress={onBurn}
        style={styles.burn}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  burn: { flexGrow: 3 },
});
