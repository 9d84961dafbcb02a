import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Path, Rect, Text } from 'react-native-svg';
import { ART_VIEW_SIZE, getArtPathData } from '../../catalog/art';
import { FontFamily } from '../../theme';
import { MATERIAL_LOOKS } from '../../theme/materialLooks';
import { ShowcaseCoaster } from '../home/ShowcaseCoaster';
import { BedSvg } from '../piece/BedSvg';
import { MaterialSurface } from '../piece/MaterialSurface';
import { createLandscapePathData } from './halftoneLandscape';

const ORIGIN = { shape: 'rectangle', x_mm: 0, y_mm: 0 } as const;
const SLATE = { ...ORIGIN, w_mm: 100, h_mm: 100 };
const PATCH = { ...ORIGIN, w_mm: 92, h_mm: 62 };
const PATCH_ART_SCALE = 28 / ART_VIEW_SIZE;
const VIEW_BOUNDS = { minX: -138, minY: -58, maxX: 138, maxY: 54 };

function LeatherPatch() {
  const { t } = useTranslation();
  const look = MATERIAL_LOOKS.leather;
  return (
    <G transform="translate(36 -30) rotate(-9)">
      <MaterialSurface item={PATCH} look={look} />
      <Rect
        x={4}
        y={4}
        width={PATCH.w_mm - 8}
        height={PATCH.h_mm - 8}
        rx={3}
        fill="none"
        stroke={look.markColor}
        strokeWidth={0.9}
        strokeDasharray="2.6 1.8"
      />
      <Path
        d={getArtPathData('mountains')}
        fill={look.markColor}
        transform={`translate(36 55) scale(${PATCH_ART_SCALE} ${-PATCH_ART_SCALE})`}
      />
      <Text
        transform="translate(50 14) scale(1 -1)"
        textAnchor="middle"
        fontFamily={FontFamily.bold}
        fontSize={11}
        fill={look.markColor}
      >
        {t('account.paywall.patchText')}
      </Text>
    </G>
  );
}

function SlatePicture() {
  const look = MATERIAL_LOOKS.slate;
  return (
    <G transform="translate(-50 -50)">
      <MaterialSurface item={SLATE} look={look} />
      <Path
        d={createLandscapePathData(SLATE.w_mm - 10)}
        fill={look.markColor}
        transform="translate(5 5)"
      />
    </G>
  );
}

/** Three finished pieces: a wooden coaster, a picture on slate and a leather patch. */
export const ProShowcase = memo(function Showcase({
  width,
}: {
  width: number;
}) {
  const scale = width / (VIEW_BOUNDS.maxX - VIEW_BOUNDS.minX);
  const height = scale * (VIEW_BOUNDS.maxY - VIEW_BOUNDS.minY);
  return (
    <View aria-hidden style={[styles.showcase, { width, height }]}>
      <View style={[styles.coaster, { left: 6 * scale, top: 16 * scale }]}>
        <ShowcaseCoaster size={92 * scale} />
      </View>
      <BedSvg viewBounds={VIEW_BOUNDS}>
        <LeatherPatch />
        <SlatePicture />
      </BedSvg>
    </View>
  );
});

const styles = StyleSheet.create({
  showcase: { alignSelf: 'center' },
  coaster: { position: 'absolute', transform: [{ rotate: '-10deg' }] },
});
