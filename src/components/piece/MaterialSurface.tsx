import { memo, useId } from 'react';
import {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import type { ItemShape } from '../../engine/design/pieceLayout';
import { Colors } from '../../theme';
import type { MaterialLook } from '../../theme/materialLooks';
import { createTextureLayers } from './textures';

interface SurfaceProps {
  shape: ItemShape['shape'];
  width: number;
  height: number;
  look: MaterialLook;
  hasShadow: boolean;
}

/** A larger item gets a magnified texture, which bounds the size of the paths. */
const MAX_TEXTURE_SIZE_MM = 110;

/** SVG filters are slow on a phone, so the blur is a stack of faint outlines of growing width. */
const SHADOW_STEPS = [1, 2, 3, 4, 5, 6, 7, 8];
const SHADOW_COLOR = '#3A2010';

/** Returns the item's outline with its front-left corner at the origin. */
export function createItemPathData(
  shape: ItemShape['shape'],
  width: number,
  height: number,
): string {
  const radius = Math.min(width, height) * (shape === 'circle' ? 0.5 : 0.02);
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${radius} 0H${width - radius}${arc} ${width} ${radius}`,
    `V${height - radius}${arc} ${width - radius} ${height}`,
    `H${radius}${arc} 0 ${height - radius}`,
    `V${radius}${arc} ${radius} 0Z`,
  ].join('');
}

const Surface = memo(
  ({ shape, width, height, look, hasShadow }: SurfaceProps) => {
    const id = useId();
    const outline = createItemPathData(shape, width, height);
    const size = Math.max(width, height);
    const textureScale = Math.max(1, size / MAX_TEXTURE_SIZE_MM);
    const textureLayers = createTextureLayers(
      look.texture,
      width / textureScale,
      height / textureScale,
    );

    return (
      <G>
        <Defs>
          <LinearGradient id={`${id}surface`} x1={0} y1={1} x2={1} y2={0}>
            <Stop offset={0} stopColor={look.surfaceColors[0]} />
            <Stop offset={1} stopColor={look.surfaceColors[1]} />
          </LinearGradient>
          <ClipPath id={`${id}outline`}>
            <Path d={outline} />
          </ClipPath>
        </Defs>
        {hasShadow && (
          <G transform={`translate(0 ${-0.014 * size})`}>
            <Path d={outline} fill={SHADOW_COLOR} fillOpacity={0.06} />
            {SHADOW_STEPS.map(step => (
              <Path
                key={step}
                d={outline}
                fill="none"
                stroke={SHADOW_COLOR}
                strokeOpacity={0.024 - 0.0021 * step}
                strokeWidth={0.007 * size * step}
              />
            ))}
          </G>
        )}
        <Path d={outline} fill={`url(#${id}surface)`} />
        <G clipPath={`url(#${id}outline)`}>
          <G transform={`scale(${textureScale})`}>
            {textureLayers.map(
              ({ pathData, tone, opacity, strokeWidth }, index) => {
                const color = tone === 'shade' ? look.shadeColor : Colors.white;
                return (
                  <Path
                    key={index}
                    d={pathData}
                    fill={strokeWidth ? 'none' : color}
                    fillOpacity={opacity * look.textureStrength}
                    stroke={strokeWidth ? color : 'none'}
                    strokeOpacity={opacity * look.textureStrength}
                    strokeWidth={strokeWidth}
                    strokeLinecap="round"
                  />
                );
              },
            )}
          </G>
          <Path
            d={outline}
            fill="none"
            stroke={look.isDark ? Colors.white : look.shadeColor}
            strokeOpacity={look.isDark ? 0.12 : 0.22}
            strokeWidth={0.007 * size}
          />
        </G>
      </G>
    );
  },
);

interface MaterialSurfaceProps {
  item: ItemShape;
  look: MaterialLook;
  hasShadow?: boolean;
}

/** The item drawn as its material: an SVG group in bed millimetres, Y up. */
export function MaterialSurface({
  item,
  look,
  hasShadow = true,
}: MaterialSurfaceProps) {
  return (
    <G transform={`translate(${item.x_mm} ${item.y_mm})`}>
      <Surface
        shape={item.shape}
        width={item.w_mm}
        height={item.h_mm}
        look={look}
        hasShadow={hasShadow}
      />
    </G>
  );
}
