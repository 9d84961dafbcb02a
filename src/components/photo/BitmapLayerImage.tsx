import { useState } from 'react';
import { G, Image } from 'react-native-svg';
import type { BitmapLayer } from '../../engine/artwork/types';
import { useMarkImages } from './useMarkImages';

const DEFAULT_MAX_SIDE_PX = 640;

interface BitmapLayerImageProps {
  layer: BitmapLayer;
  /** As `#RRGGBB`. */
  markColor: string;
  lineIntervalMm: number;
  maxSidePx?: number;
}

/** The marks of `layer` on transparent: an SVG group in the layer's millimetres, Y up. */
export function BitmapLayerImage({
  layer,
  markColor,
  lineIntervalMm,
  maxSidePx = DEFAULT_MAX_SIDE_PX,
}: BitmapLayerImageProps) {
  const images = useMarkImages(layer, markColor, lineIntervalMm, maxSidePx);
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  // Android draws nothing while an image loads, which would flicker during a slider drag.
  const visibleImage = images.find(({ uri }) => uri === loadedUri) ?? images[0];
  return (
    <G>
      {images.map(image => (
        <G key={image.uri} transform={`matrix(${image.transform.join(' ')})`}>
          <Image
            href={{ uri: image.uri }}
            width={image.width}
            height={image.height}
            preserveAspectRatio="none"
            opacity={image === visibleImage ? 1 : 0}
            onLoad={
              image === images.at(-1)
                ? () => setLoadedUri(image.uri)
                : undefined
            }
          />
        </G>
      ))}
    </G>
  );
}
