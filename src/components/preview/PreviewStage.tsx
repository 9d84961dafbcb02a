import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { Piece } from '../../hooks/useArtwork';
import { Colors, Radius, Spacing } from '../../theme';
import { ResolvedPieceView } from '../piece/PieceView';
import { Badge } from '../ui';

interface PreviewStageProps {
  piece: Piece;
  hasCuts: boolean;
  isCutsOnly?: boolean;
}

export function PreviewStage({
  piece,
  hasCuts,
  isCutsOnly,
}: PreviewStageProps) {
  const { t } = useTranslation();
  const gradientId = useId();
  return (
    <View style={styles.stage}>
      <Svg
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
        aria-hidden
      >
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="40%" r="75%">
            <Stop offset={0} stopColor={Colors.background} />
            <Stop offset={1} stopColor={Colors.border} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.piece}>
        <ResolvedPieceView piece={piece} />
      </View>
      {hasCuts && (
        <View style={styles.legend}>
          <Badge
            tone="danger"
            icon="cut-outline"
            label={t(
              isCutsOnly ? 'burn.preview.cutsOnly' : 'burn.preview.cutLegend',
            )}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', borderRadius: Radius.sheet },
  piece: { flex: 1, padding: Spacing.md },
  legend: { position: 'absolute', left: Spacing.md, bottom: Spacing.md },
});
