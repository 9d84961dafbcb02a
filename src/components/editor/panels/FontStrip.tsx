import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { FONTS } from '../../../catalog/fonts';
import { DEFAULT_TEXT_PAYLOAD } from '../../../engine/design/textObject';
import {
  calculateBounds,
  getBoundsCenter,
  getBoundsHeight,
  getBoundsWidth,
} from '../../../engine/geometry/bounds';
import { toPathData } from '../../../engine/geometry/pathData';
import { layOutText } from '../../../engine/text/layOutText';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useServices } from '../../../hooks/useServices';
import { getArtworkResolver } from '../../../services/artworkResolver';
import { Colors, Spacing } from '../../../theme';
import { BedSvg } from '../../piece/BedSvg';
import { Skeleton } from '../../ui';
import { OptionTile } from '../OptionTile';
import { PANEL_PADDING } from './PanelHeader';

const TILE_WIDTH = 72;
const TILE_PITCH = TILE_WIDTH + Spacing.sm;
const SAMPLE_WIDTH = 56;
const SAMPLE_HEIGHT = 36;
const SAMPLE_SIZE = 21;
const MAX_SAMPLE_LENGTH = 4;

/** Drawn from the outlines that are burnt. A font that lacks the sample's characters shows the default sample, dimmed. */
const FontSample = memo(function FontSampleView({
  fontId,
  sample,
}: {
  fontId: string;
  sample: string;
}) {
  const { t } = useTranslation();
  const services = useServices();
  const { value } = useAsyncResult(
    useCallback(async () => {
      const resolver = getArtworkResolver(services);
      const missingCharacters = await resolver.findMissingCharacters({
        text: sample,
        fontId,
      });
      const isSupported = missingCharacters.length === 0;
      const text = isSupported ? sample : t('editor.text.fontSample');
      const rings = await layOutText(await resolver.loadFont(fontId), {
        ...DEFAULT_TEXT_PAYLOAD,
        text,
        fontId,
        size_mm: SAMPLE_SIZE,
      });
      return {
        isSupported,
        pathData: toPathData(rings),
        bounds: calculateBounds(rings),
      };
    }, [services, fontId, sample, t]),
  );
  if (!value?.bounds) {
    return <Skeleton width={40} height={14} />;
  }
  // Only a sample that is too large is scaled, so the fonts keep their relative sizes.
  const { x, y } = getBoundsCenter(value.bounds);
  const halfWidth = Math.max(SAMPLE_WIDTH, getBoundsWidth(value.bounds)) / 2;
  const halfHeight = Math.max(SAMPLE_HEIGHT, getBoundsHeight(value.bounds)) / 2;
  return (
    <View style={styles.sample}>
      <BedSvg
        viewBounds={{
          minX: x - halfWidth,
          minY: y - halfHeight,
          maxX: x + halfWidth,
          maxY: y + halfHeight,
        }}
      >
        <Path
          d={value.pathData}
          fill={value.isSupported ? Colors.text : Colors.borderStrong}
        />
      </BedSvg>
    </View>
  );
});

interface FontStripProps {
  /** From `getFontSample`, so that most keys leave the strip as it is. */
  sample: string;
  fontId: string;
  onSelect(fontId: string): void;
}

export function getFontSample(text: string): string {
  const [firstWord] = text.trim().split(/\s/);
  return [...firstWord].slice(0, MAX_SAMPLE_LENGTH).join('');
}

/** The list renders only the tiles near the screen, and a font is loaded by its tile. */
export const FontStrip = memo(function FontStripView({
  sample,
  fontId,
  onSelect,
}: FontStripProps) {
  const { t } = useTranslation();
  const [initialIndex] = useState(() =>
    Math.max(0, FONTS.findIndex(({ id }) => id === fontId) - 2),
  );
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('editor.text.font')}
      data={FONTS}
      initialScrollIndex={initialIndex}
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      windowSize={3}
      getItemLayout={(_fonts, index) => ({
        index,
        length: TILE_PITCH,
        offset: index * TILE_PITCH,
      })}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: font }) => (
        <OptionTile
          label={font.family}
          isSelected={font.id === fontId}
          onPress={() => onSelect(font.id)}
          style={styles.tile}
        >
          <FontSample
            fontId={font.id}
            sample={sample || t('editor.text.fontSample')}
          />
        </OptionTile>
      )}
    />
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -PANEL_PADDING },
  content: {
    paddingLeft: PANEL_PADDING,
    paddingRight: PANEL_PADDING - Spacing.sm,
  },
  tile: { width: TILE_WIDTH, height: 52, marginRight: Spacing.sm },
  sample: { width: SAMPLE_WIDTH, height: SAMPLE_HEIGHT },
});
