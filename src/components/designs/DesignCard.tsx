import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { SavedDesign } from '../../../schemas/savedDesign';
import { useAppSelector } from '../../hooks/store';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { describeDay } from '../../localization/dates';
import { getThumbnailPath } from '../../services/designFiles';
import {
  getShownCopy,
  selectSyncStatus,
} from '../../store/designs/designSelectors';
import { selectHasPro, selectUser } from '../../store/slices/accountSlice';
import { selectMaterialById } from '../../store/slices/materialsSlice';
import { Colors, Radius, Spacing } from '../../theme';
import { AppText, Card, Icon, IconButton, Row } from '../ui';
import { FileImage } from './FileImage';
import { ProBadge } from './ProBadge';
import { SYNC_ICONS } from './syncIcons';

interface DesignCardProps {
  design: SavedDesign;
  isOpening: boolean;
  onOpen(id: string): void;
  onShowOptions(id: string): void;
}

export function DesignCard({
  design,
  isOpening,
  onOpen,
  onShowOptions,
}: DesignCardProps) {
  const { t } = useTranslation();
  const { hasLargeText } = useWindowLayout();
  const { id, local, thumbnail } = design;
  const { name, updatedAt } = getShownCopy(design);
  const userId = useAppSelector(selectUser)?.id;
  const hasPro = useAppSelector(selectHasPro);
  const status = useAppSelector(state => selectSyncStatus(state, design));
  const materialName = useAppSelector(
    state => local && selectMaterialById(state, local.materialId)?.name,
  );
  const statusText = t(`designs.status.${status}`);
  const color = status === 'failed' ? Colors.danger : Colors.textSecondary;
  const caption =
    status === 'synced'
      ? [materialName, describeDay(updatedAt)].filter(Boolean).join(' · ')
      : statusText;

  return (
    <View style={styles.container}>
      <Card
        accessibilityLabel={t('designs.openDesign', {
          name,
          status: statusText,
        })}
        onPress={() => onOpen(id)}
        style={styles.card}
      >
        <View style={[styles.picture, hasLargeText && styles.widePicture]}>
          {userId && thumbnail ? (
            <FileImage path={getThumbnailPath(userId, thumbnail.fileId)} />
          ) : (
            <Icon name="image-outline" size={32} color={Colors.borderStrong} />
          )}
          {isOpening && (
            <ActivityIndicator
              color={Colors.primary}
              style={StyleSheet.absoluteFill}
            />
          )}
          {!hasPro && (
            <View style={styles.lock}>
              <ProBadge />
            </View>
          )}
        </View>
        <View style={[styles.texts, hasLargeText && styles.largeTexts]}>
          <AppText
            variant="bodyStrong"
            numberOfLines={hasLargeText ? undefined : 1}
            ellipsizeMode="middle"
            style={styles.name}
          >
            {name}
          </AppText>
          <Row gap={Spacing.xs}>
            <Icon name={SYNC_ICONS[status]} size={14} color={color} />
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              style={styles.caption}
            >
              {caption}
            </AppText>
          </Row>
        </View>
      </Card>
      <View style={styles.options}>
        <IconButton
          icon="ellipsis-vertical"
          iconSize={18}
          variant="plain"
          color={Colors.textSecondary}
          label={t('designs.options', { name })}
          onPress={() => onShowOptions(id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  card: { gap: Spacing.sm, padding: Spacing.sm },
  picture: {
    aspectRatio: 1.16,
    alignItems: 'center',
    justifyContent: 'center',
    padding: Spacing.sm,
    borderRadius: Radius.field,
    backgroundColor: Colors.canvas,
  },
  widePicture: { aspectRatio: 2 },
  lock: { position: 'absolute', top: 6, left: 6 },
  texts: { paddingHorizontal: Spacing.xs, paddingBottom: Spacing.xs },
  largeTexts: { paddingRight: Spacing.xl },
  name: { marginRight: Spacing.lg },
  caption: { flexShrink: 1 },
  options: { position: 'absolute', right: -Spacing.xs, bottom: 19 },
});
