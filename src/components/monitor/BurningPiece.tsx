import { memo, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import type { BurnJob } from '../../../schemas/burnJob';
import type { Artwork } from '../../engine/artwork/types';
import { layOutPiece, type PieceLayout } from '../../engine/design/pieceLayout';
import {
  getBoundsCenter,
  getBoundsHeight,
  getBoundsWidth,
  expandBounds,
} from '../../engine/geometry/bounds';
import { toPathData } from '../../engine/geometry/pathData';
import type { Bounds } from '../../engine/geometry/types';
import { useAppSelector } from '../../hooks/store';
import type { Piece } from '../../hooks/useArtwork';
import { keepOnlyCuts } from '../../store/laser/burnSubject';
import { selectLaser } from '../../store/slices/laserSlice';
import { BedSvg } from '../piece/BedSvg';
import { HeadMarker } from '../piece/HeadMarker';
import { MaterialSurface } from '../piece/MaterialSurface';
import { PieceLayers } from '../piece/PieceView';
import { listMarkedRings } from './markedArea';

/** Both are fractions of the piece's longer side. */
const MARK_MARGIN = 0.005;
const HEAD_RADIUS = 0.016;

/** The square round the circle that encloses the piece, so that no corner crosses the ring. */
function calculateViewBounds({ item, bounds, sizeMm }: PieceLayout): Bounds {
  const diameterMm =
    item.shape === 'circle'
      ? sizeMm
      : Math.hypot(getBoundsWidth(bounds), getBoundsHeight(bounds));
  const { x, y } = getBoundsCenter(bounds);
  return expandBounds({ minX: x, minY: y, maxX: x, maxY: y }, diameterMm / 2);
}

interface Scene {
  piece: Piece;
  layout: PieceLayout;
  viewBounds: Bounds;
  /** What this job burns, and what an earlier one left. */
  jobLayers: Artwork['layers'];
  earlierLayers: Artwork['layers'];
}

function createScene(piece: Piece, isCutsOnly?: boolean): Scene | null {
  const { artwork, shownDesign } = piece;
  if (!artwork) {
    return null;
  }
  const layout = layOutPiece(shownDesign.fitTarget, artwork.bounds);
  const jobLayers = (isCutsOnly ? keepOnlyCuts(artwork) : artwork).layers;
  return {
    piece,
    layout,
    viewBounds: calculateViewBounds(layout),
    jobLayers,
    earlierLayers: artwork.layers.filter(layer => !jobLayers.includes(layer)),
  };
}

// A phone redraws a whole SVG on any change, so each rate of change has its own.
const UnburntPiece = memo(({ scene }: { scene: Scene }) => {
  const { piece, layout, viewBounds, jobLayers, earlierLayers } = scene;
  const { item, sizeMm } = layout;
  return (
    <>
      <BedSvg viewBounds={viewBounds}>
        <MaterialSurface item={item} look={piece.look} hasShadow={false} />
        <PieceLayers piece={piece} layers={earlierLayers} sizeMm={sizeMm} />
      </BedSvg>
      <View style={[StyleSheet.absoluteFill, styles.faint]}>
        <BedSvg viewBounds={viewBounds}>
          <PieceLayers piece={piece} layers={jobLayers} sizeMm={sizeMm} />
        </BedSvg>
      </View>
    </>
  );
});

interface MarksProps {
  scene: Scene;
  /** Null shows every mark. */
  clipPathData: string | null;
}

const Marks = memo(({ scene, clipPathData }: MarksProps) => {
  const clipId = useId();
  const { piece, layout, viewBounds, jobLayers } = scene;
  return (
    <BedSvg viewBounds={viewBounds}>
      {clipPathData !== null && (
        <Defs>
          <ClipPath id={clipId}>
            <Path d={clipPathData} clipRule="nonzero" />
          </ClipPath>
        </Defs>
      )}
      <G
        key={clipPathData === null ? 'whole' : 'clipped'}
        clipPath={clipPathData === null ? undefined : `url(#${clipId})`}
        clipRule="nonzero"
      >
        <PieceLayers piece={piece} layers={jobLayers} sizeMm={layout.sizeMm} />
      </G>
    </BedSvg>
  );
});

function LiveHead({ scene }: { scene: Scene }) {
  const position = useAppSelector(state => {
    const { connection, headPosition } = selectLaser(state);
    return connection === 'connected' ? headPosition : null;
  });
  const { viewBounds, layout } = scene;
  const center = getBoundsCenter(viewBounds);
  // A job starts and ends at the origin, which can lie outside the ring.
  if (
    !position ||
    Math.hypot(position.x - center.x, position.y - center.y) >
      getBoundsWidth(viewBounds) / 2
  ) {
    return null;
  }
  return (
    <BedSvg viewBounds={viewBounds}>
      <HeadMarker position={position} radiusMm={HEAD_RADIUS * layout.sizeMm} />
    </BedSvg>
  );
}

/** The piece, faint until the head has passed over it. */
export function BurningPiece({ job, piece }: { job: BurnJob; piece: Piece }) {
  const { isCutsOnly } = job.subject;
  const scene = useMemo(
    () => createScene(piece, isCutsOnly),
    [piece, isCutsOnly],
  );
  if (!scene) {
    return null;
  }

  const markedRings = listMarkedRings(
    job.timeline,
    job.timelineSeconds,
    MARK_MARGIN * scene.layout.sizeMm,
  );
  const isWhole = job.state === 'done' || job.state === 'unconfirmed';
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <UnburntPiece scene={scene} />
      {(isWhole || markedRings.length > 0) && (
        <Marks
          scene={scene}
          clipPathData={isWhole ? null : toPathData(markedRings)}
        />
      )}
      {(job.state === 'running' || job.state === 'paused') && (
        <LiveHead scene={scene} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  faint: { opacity: 0.17 },
});
