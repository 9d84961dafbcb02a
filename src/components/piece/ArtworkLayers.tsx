import { memo, useMemo } from 'react';
import { G, Path } from 'react-native-svg';
import type {
  ArtworkLayer,
  FillLayer,
  LineLayer,
} from '../../engine/artwork/types';
import { toPathData } from '../../engine/geometry/pathData';
import { Colors } from '../../theme';
import type { MaterialLook } from '../../theme/materialLooks';
import { BitmapLayerImage } from '../photo/BitmapLayerImage';
import { createFillOpacityScale } from './fillOpacity';

const DEFAULT_LINE_WIDTH_MM = 0.35;
const DEFAULT_LINE_INTERVAL_MM = 0.1;

interface FillProps {
  layer: FillLayer;
  color: string;
  opacity: number;
}

function Fill({ layer, color, opacity }: FillProps) {
  const pathData = useMemo(() => toPathData(layer.rings), [layer]);
  return (
    <Path d={pathData} fill={color} fillOpacity={opacity} fillRule="nonzero" />
  );
}

interface LineProps {
  layer: LineLayer;
  color: string;
  width: number;
  isCut: boolean;
}

/** A cut differs from an outline by its dashes as well as its color, on any surface. */
function Line({ layer, color, width, isCut }: LineProps) {
  const pathData = useMemo(() => toPathData(layer.polylines), [layer]);
  return (
    <G fill="none" strokeLinejoin="round">
      <Path
        d={pathData}
        fill="none"
        stroke={isCut ? Colors.white : color}
        strokeWidth={isCut ? 1.7 * width : width}
        strokeLinecap="round"
      />
      {isCut && (
        <Path
          d={pathData}
          fill="none"
          stroke={Colors.danger}
          strokeWidth={1.7 * width}
          strokeDasharray={[6 * width, 2.5 * width]}
        />
      )}
    </G>
  );
}

interface ArtworkLayersProps {
  layers: ArtworkLayer[];
  look: MaterialLook;
  /** Displayed width of an outline. The real kerf is too thin to see. */
  lineWidthMm?: number;
  /** The preset's line interval, which sets a photo's dot size. */
  lineIntervalMm?: number;
  /** False draws cuts as outlines, which is how such a material is burnt. */
  canCut?: boolean;
}

/** What the laser marks: an SVG group in the layers' own millimetres, Y up. */
export const ArtworkLayers = memo(
  ({
    layers,
    look,
    lineWidthMm = DEFAULT_LINE_WIDTH_MM,
    lineIntervalMm = DEFAULT_LINE_INTERVAL_MM,
    canCut = true,
  }: ArtworkLayersProps) => {
    const getFillOpacity = createFillOpacityScale(layers);
    return (
      <G>
        {layers.map((layer, index) =>
          layer.kind === 'fill' ? (
            <Fill
              key={index}
              layer={layer}
              color={look.markColor}
              opacity={getFillOpacity(layer)}
            />
          ) : layer.kind === 'bitmap' ? (
            <BitmapLayerImage
              key={index}
              layer={layer}
              markColor={look.markColor}
              lineIntervalMm={lineIntervalMm}
            />
          ) : null,
        )}
        {/* Lines burn after all engraving, so they are drawn over it. */}
        {layers.map(
          (layer, index) =>
            layer.kind === 'line' && (
              <Line
                key={index}
                layer={layer}
                color={look.markColor}
                width={lineWidthMm}
                isCut={canCut && layer.operation === 'cut'}
              />
            ),
        )}
      </G>
    );
  },
);
