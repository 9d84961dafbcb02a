import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { ItemShape } from '../../engine/design/pieceLayout';
import { getBoundsRing } from '../../engine/geometry/bounds';
import { toPathData } from '../../engine/geometry/pathData';
import type { Bounds, Point } from '../../engine/geometry/types';
import { formatNumber } from '../../localization/numbers';
import { Colors } from '../../theme';
import type { MaterialLook } from '../../theme/materialLooks';
import { BedSvg } from './BedSvg';
import { HeadMarker } from './HeadMarker';
import { createItemPathData } from './MaterialSurface';

/** Room around the bed for the markers on its edge, in points. */
const BED_MAP_PADDING = 5;
const GRID_FRACTIONS = [0.25, 0.5, 0.75];

export interface BedSize {
  bedWidthMm: number;
  bedHeightMm: number;
}

interface BedMapProps extends BedSize {
  /** Length of the map's longer side, in points. */
  size: number;
  look: MaterialLook;
  item?: ItemShape | null;
  /** Bounds of the ink, drawn as a dashed box. */
  jobBounds?: Bounds | null;
  /** Without it, a dot marks the origin. */
  headPosition?: Point | null;
}

export function calculateMmPerPoint(bed: BedSize, mapSize: number): number {
  return (
    Math.max(bed.bedWidthMm, bed.bedHeightMm) / (mapSize - 2 * BED_MAP_PADDING)
  );
}

/** Dashes over a white line, so that the box shows on an item of any color. */
function JobBox({
  bounds,
  mmPerPoint,
}: {
  bounds: Bounds;
  mmPerPoint: number;
}) {
  const pathProps = {
    d: toPathData([getBoundsRing(bounds)]),
    fill: 'none',
    strokeWidth: 1.3 * mmPerPoint,
  };
  return (
    <>
      <Path {...pathProps} stroke={Colors.white} />
      <Path
        {...pathProps}
        stroke={Colors.primary}
        strokeDasharray={[3 * mmPerPoint, 2 * mmPerPoint]}
      />
    </>
  );
}

/** The bed from above, with its front edge at the bottom. */
export function BedMap({
  bedWidthMm,
  bedHeightMm,
  size,
  look,
  item,
  jobBounds,
  headPosition,
}: BedMapProps) {
  const { t } = useTranslation();
  const mmPerPoint = calculateMmPerPoint({ bedWidthMm, bedHeightMm }, size);
  const padding = BED_MAP_PADDING * mmPerPoint;
  const gridPathData = GRID_FRACTIONS.map(
    fraction =>
      `M${fraction * bedWidthMm} 0V${bedHeightMm}M0 ${
        fraction * bedHeightMm
      }H${bedWidthMm}`,
  ).join('');
  const label = jobBounds
    ? t('burn.bedMap.withDesign', {
        left: formatNumber(jobBounds.minX),
        front: formatNumber(jobBounds.minY),
      })
    : t('burn.bedMap.empty');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        width: (bedWidthMm + 2 * padding) / mmPerPoint,
        height: (bedHeightMm + 2 * padding) / mmPerPoint,
      }}
    >
      <BedSvg
        viewBounds={{
          minX: -padding,
          minY: -padding,
          maxX: bedWidthMm + padding,
          maxY: bedHeightMm + padding,
        }}
      >
        <Rect
          width={bedWidthMm}
          height={bedHeightMm}
          rx={4 * mmPerPoint}
          fill={Colors.background}
          stroke={Colors.borderStrong}
          strokeWidth={mmPerPoint}
        />
        <Path
          d={gridPathData}
          stroke={Colors.border}
          strokeWidth={mmPerPoint}
        />
        {item && (
          <G transform={`translate(${item.x_mm} ${item.y_mm})`}>
            <Path
              d={createItemPathData(item.shape, item.w_mm, item.h_mm)}
              fill={look.surfaceColors[1]}
            />
          </G>
        )}
        {jobBounds && <JobBox bounds={jobBounds} mmPerPoint={mmPerPoint} />}
        {headPosition ? (
          <HeadMarker
            position={headPosition}
            radiusMm={Math.min(4.5, size / 32) * mmPerPoint}
          />
        ) : (
          <Circle r={3 * mmPerPoint} fill={Colors.selection} />
        )}
      </BedSvg>
    </View>
  );
}
