import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBoundsHeight, getBoundsWidth } from '../../engine/geometry/bounds';
import type { Machine } from '../../engine/toolpath/jobTypes';
import type { Piece } from '../../hooks/useArtwork';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  describeDuration,
  describeSize,
} from '../../localization/measurements';
import { Colors, Spacing } from '../../theme';
import { BedMap } from '../piece/BedMap';
import { AppText, Button, Card, IconButton, Row, Skeleton } from '../ui';

interface EstimateCardProps {
  piece: Piece;
  machine: Machine;
  isEstimating: boolean;
  estimatedSeconds: number | null;
  isPositionDisabled: boolean;
  onPosition(): void;
}

export function EstimateCard({
  piece: { artwork, shownDesign, look },
  machine,
  isEstimating,
  estimatedSeconds,
  isPositionDisabled,
  onPosition,
}: EstimateCardProps) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const bounds = artwork?.bounds;
  return (
    <Card style={styles.card}>
      <Row gap={Spacing.md}>
        <BedMap
          bedWidthMm={machine.bedWidthMm}
          bedHeightMm={machine.bedHeightMm}
          size={82}
          look={look}
          item={shownDesign.fitTarget}
          jobBounds={bounds}
        />
        <View style={styles.texts}>
          <AppText variant="label" color={Colors.textSecondary}>
            {t('burn.preview.estimate')}
          </AppText>
          {isEstimating ? (
            <View style={styles.skeleton}>
              <Skeleton width={76} height={22} />
            </View>
          ) : (
            <AppText variant="title">
              {estimatedSeconds === null
                ? t('burn.preview.noValue')
                : describeDuration(estimatedSeconds)}
            </AppText>
          )}
          {bounds && (
            <AppText variant="caption" color={Colors.textSecondary}>
              {describeSize(getBoundsWidth(bounds), getBoundsHeight(bounds))}
            </AppText>
          )}
        </View>
        {isNarrow ? (
          <IconButton
            icon="move-outline"
            variant="tinted"
            label={t('burn.preview.position')}
            isDisabled={!bounds || isPositionDisabled}
            onPress={onPosition}
          />
        ) : (
          <Button
            variant="secondary"
            size="small"
            icon="move-outline"
            label={t('burn.preview.position')}
            isDisabled={!bounds || isPositionDisabled}
            onPress={onPosition}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: Spacing.md },
  texts: { flex: 1 },
  skeleton: { paddingVertical: 3 },
  button: { gap: 6, paddingHorizontal: Spacing.md },
});
