import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Design } from '../../../schemas/design';
import type { ArtworkLayer } from '../../engine/artwork/types';
import { layOutPiece } from '../../engine/design/pieceLayout';
import { expandBounds } from '../../engine/geometry/bounds';
import { canCut } from '../../engine/material/materialSettings';
import { useArtwork, type Piece } from '../../hooks/useArtwork';
import { Colors, Radius } from '../../theme';
import { Icon, Skeleton } from '../ui';
import { ArtworkLayers } from './ArtworkLayers';
import { BedSvg } from './BedSvg';
import { MaterialSurface } from './MaterialSurface';

/** Both are fractions of the piece's longer side. */
const SHADOW_MARGIN = 0.045;
const LINE_WIDTH = 0.004;

interface PieceLayersProps {
  piece: Piece;
  layers: ArtworkLayer[];
  sizeMm: number;
}

/** `layers` as they look on the piece's material, with lines that stay visible at any size. */
export function PieceLayers({
  piece: { look, preset },
  layers,
  sizeMm,
}: PieceLayersProps) {
  return (
    <ArtworkLayers
      layers={layers}
      look={look}
      lineWidthMm={LINE_WIDTH * sizeMm}
      lineIntervalMm={preset?.lineInterval_mm}
      canCut={!preset || canCut(preset)}
    />
  );
}

interface ResolvedPieceViewProps {
  piece: Piece;
  /** SVG elements in bed millimetres, drawn over the piece. */
  children?: ReactNode;
}

/** `PieceView` for a caller that already uses `useArtwork`. */
export function ResolvedPieceView({ piece, children }: ResolvedPieceViewProps) {
  const { t } = useTranslation();
  const { artwork, shownDesign, look, preset, failure } = piece;
  if (!artwork) {
    return (
      <View style={styles.container}>
        {failure ? (
          <Icon name="image-outline" size={32} color={Colors.borderStrong} />
        ) : (
          <Skeleton width="70%" height="70%" borderRadius={Radius.card} />
        )}
      </View>
    );
  }

  const { item, bounds, sizeMm } = layOutPiece(
    shownDesign.fitTarget,
    artwork.bounds,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t(
        look.isDark ? 'burn.piece.lightMarks' : 'burn.piece.darkMarks',
        {
          name: shownDesign.name,
          material: preset?.name ?? t('burn.piece.anyMaterial'),
        },
      )}
      style={styles.container}
    >
      <BedSvg viewBounds={expandBounds(bounds, SHADOW_MARGIN * sizeMm)}>
        <MaterialSurface item={item} look={look} />
        <PieceLayers piece={piece} layers={artwork.layers} sizeMm={sizeMm} />
        {children}
      </BedSvg>
    </View>
  );
}

interface PieceViewProps extends Pick<ResolvedPieceViewProps, 'children'> {
  design: Design;
}

/** The finished piece on its material, fitted to the parent view, which must have a size. */
export function PieceView({ design, children }: PieceViewProps) {
  const piece = useArtwork(design);
  return <ResolvedPieceView piece={piece}>{children}</ResolvedPieceView>;
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
