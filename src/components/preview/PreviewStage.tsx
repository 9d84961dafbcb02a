import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Piece } from '../../hooks/useArtwork';
import { Spacing } from '../../theme';
import { PieceStage } from '../piece/PieceStage';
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
  return (
    <PieceStage>
      <ResolvedPieceView piece={piece} />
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
    </PieceStage>
  );
}

const styles = StyleSheet.create({
  legend: { position: 'absolute', left: Spacing.md, bottom: Spacing.md },
});
