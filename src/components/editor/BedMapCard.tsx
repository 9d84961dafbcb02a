import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Design } from '../../../schemas/design';
import { LASER_MODEL_SPECS } from '../../catalog/laserModels';
import { useAppSelector } from '../../hooks/store';
import { useArtwork } from '../../hooks/useArtwork';
import { describeSize } from '../../localization/measurements';
import { selectDraft } from '../../store/slices/editorSlice';
import { selectLaserProfile } from '../../store/slices/laserProfileSlice';
import { Colors, Spacing } from '../../theme';
import { BedMap } from '../piece/BedMap';
import { AppText, Card } from '../ui';

const MAP_SIZE = 112;

function DesignBedMap({
  design,
  ...bed
}: {
  design: Design;
  bedWidthMm: number;
  bedHeightMm: number;
}) {
  const { artwork, look } = useArtwork(design);
  return (
    <BedMap
      {...bed}
      size={MAP_SIZE}
      look={look}
      item={design.fitTarget}
      jobBounds={artwork?.bounds}
    />
  );
}

/** Where the design lands on the whole bed, which the zoomed canvas does not show. */
export function BedMapCard() {
  const { t } = useTranslation();
  const draft = useAppSelector(selectDraft);
  const profile = useAppSelector(selectLaserProfile);
  if (!draft || !profile) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <DesignBedMap
        design={draft}
        bedWidthMm={profile.bedW_mm}
        bedHeightMm={profile.bedH_mm}
      />
      <View style={styles.texts}>
        <AppText variant="label" color={Colors.textSecondary}>
          {t('editor.bedMap')}
        </AppText>
        <AppText variant="bodyStrong">
          {LASER_MODEL_SPECS[profile.model].name}
        </AppText>
        <AppText variant="caption" color={Colors.textSecondary}>
          {describeSize(profile.bedW_mm, profile.bedH_mm)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: Spacing.md },
  texts: { flex: 1 },
});
