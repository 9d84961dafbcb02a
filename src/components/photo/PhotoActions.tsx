import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImageObject } from '../../../schemas/designObject';
import { fillItem } from '../../engine/image/imageObject';
import type { PixelSize } from '../../engine/image/types';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectItem } from '../../store/editor/placement';
import { editImage } from '../../store/photo/editImage';
import { Button, Row } from '../ui';

interface PhotoActionsProps {
  object: ImageObject;
  /** Null while the image loads. */
  sourceSize: PixelSize | null;
}

export function PhotoActions({ object, sourceSize }: PhotoActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const item = useAppSelector(selectItem);
  return (
    <Row shouldWrap>
      {item && sourceSize && (
        <Button
          variant="secondary"
          size="small"
          icon="scan-outline"
          label={t('photo.fillItem')}
          style={styles.action}
          onPress={() =>
            dispatch(
              editImage(object.id, image => fillItem(image, sourceSize, item)),
            )
          }
        />
      )}
      <Button
        variant="secondary"
        size="small"
        icon="color-wand-outline"
        label={t('photo.sketchWithAi')}
        style={styles.action}
        onPress={() =>
          navigation.navigate('AiArt', { sourceUri: object.payload.imageUri })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
