import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LASER_MODEL_SPECS } from '../catalog/laserModels';
import { SavedDesignsSection } from '../components/designs/SavedDesignsSection';
import { HeroBanner } from '../components/home/HeroBanner';
import { HomeHeader } from '../components/home/HomeHeader';
import { SettingTile } from '../components/home/SettingTile';
import { UnfinishedWork } from '../components/home/UnfinishedWork';
import { useDraftReplacement } from '../components/home/useDraftReplacement';
import { MaterialSheet } from '../components/materials/MaterialSheet';
import { RunningJobBanner } from '../components/monitor/RunningJobBanner';
import { MaterialSwatch } from '../components/piece/MaterialSwatch';
import { Card, IconTile, ListRow, Row, Screen } from '../components/ui';
import type { ScreenProps } from '../hooks/routes';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { startNewDesign } from '../store/editor/draftThunks';
import { selectLaserProfile } from '../store/slices/laserProfileSlice';
import { selectCurrentMaterial } from '../store/slices/materialsSlice';
import { MaxWidth, Spacing } from '../theme';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectLaserProfile);
  const material = useAppSelector(selectCurrentMaterial);
  const { requestReplacement, replacementDialog } = useDraftReplacement();
  const [isMaterialSheetOpen, setIsMaterialSheetOpen] = useState(false);

  function openNewDesign() {
    dispatch(startNewDesign());
    navigation.navigate('Editor');
  }

  return (
    <Screen header={<HomeHeader />} maxWidth={MaxWidth.readable}>
      <RunningJobBanner />
      <HeroBanner onNewDesign={() => requestReplacement(openNewDesign)} />
      <UnfinishedWork />
      {profile && material && (
        <Row gap={Spacing.md} align="stretch" shouldWrap>
          <SettingTile
            label={t('home.laser')}
            value={LASER_MODEL_SPECS[profile.model].name}
            picture={<IconTile name="flash-outline" />}
            onPress={() => navigation.navigate('LaserSetup')}
          />
          <SettingTile
            label={t('home.material')}
            value={material.name}
            picture={
              <MaterialSwatch
                baseMaterialId={material.baseMaterialId}
                dark={material.dark}
                size={42}
                shape="rounded"
              />
            }
            onPress={() => setIsMaterialSheetOpen(true)}
          />
        </Row>
      )}
      <Card style={styles.compactCard}>
        <ListRow
          icon="grid-outline"
          title={t('home.testTitle')}
          subtitle={t('home.testMessage')}
          onPress={() => navigation.navigate('MaterialTest')}
        />
      </Card>
      <SavedDesignsSection />
      <MaterialSheet
        isOpen={isMaterialSheetOpen}
        selectedId={material?.id ?? null}
        onSelect={() => setIsMaterialSheetOpen(false)}
        onClose={() => setIsMaterialSheetOpen(false)}
      />
      {replacementDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactCard: { padding: Spacing.md },
});
