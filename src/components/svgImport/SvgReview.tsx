import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../hooks/store';
import type { FileImport } from '../../hooks/useFileImport';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { describeFailure } from '../../localization/describeError';
import { describeSvgNotices } from '../../localization/describeSvg';
import type { SvgImport } from '../../services/svgImport';
import { selectHasPro } from '../../store/slices/accountSlice';
import { selectDraft } from '../../store/slices/editorSlice';
import { Colors, Radius, Spacing } from '../../theme';
import { PieceView } from '../piece/PieceView';
import { Button, Notice, SectionHeader } from '../ui';
import { ImportSizeFields } from './ImportSizeFields';
import { SvgColorList } from './SvgColorList';
import { useSvgReview } from './useSvgReview';

/** Leaves the size fields above the keyboard on a small phone. */
const PICTURE_HEIGHT_RATIO = 0.27;

interface SvgReviewProps {
  fileName: string;
  svgImport: SvgImport;
  onConfirm: FileImport['confirmImport'];
}

export function SvgReview({ fileName, svgImport, onConfirm }: SvgReviewProps) {
  const { t } = useTranslation();
  const { height } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const draft = useAppSelector(selectDraft);
  const hasPro = useAppSelector(selectHasPro);
  const review = useSvgReview(svgImport, onConfirm);
  const { placedObjects, svgObject, failure } = review;
  const design = useMemo(
    () =>
      draft && {
        ...draft,
        name: fileName,
        objects: placedObjects,
        fitTarget: undefined,
      },
    [draft, fileName, placedObjects],
  );
  const notices = describeSvgNotices(svgImport.notices);
  const hasBitmap = placedObjects.some(({ kind }) => kind === 'image');
  const hasInk =
    hasBitmap ||
    Object.values(svgObject?.payload.operationsByColor ?? {}).some(
      operation => operation !== 'ignore',
    );

  return (
    <>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View
          style={[styles.picture, { height: height * PICTURE_HEIGHT_RATIO }]}
        >
          {design && <PieceView design={design} />}
        </View>
        <ImportSizeFields
          ownBounds={review.ownBounds}
          hasPhysicalSize={svgImport.hasPhysicalSize}
          scale={review.scale}
          maxScale={review.maxScale}
          onChange={review.setScale}
        />
        {notices.length > 0 && (
          <Notice
            title={t('svgImport.noticesTitle')}
            message={notices.join('\n')}
          />
        )}
        {hasBitmap && !hasPro && (
          <Notice tone="primary" message={t('photo.proNotice')} />
        )}
        {svgObject && (
          <>
            <SectionHeader title={t('svgImport.colors.heading')} />
            <SvgColorList
              object={svgObject}
              onChange={review.changeOperations}
            />
          </>
        )}
      </BottomSheetScrollView>
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + Spacing.lg }]}
      >
        {failure && <Notice tone="danger" message={describeFailure(failure)} />}
        <Button
          label={t('svgImport.add')}
          isDisabled={!hasInk || review.isUpdating}
          onPress={review.addToDesign}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: Spacing.md },
  picture: {
    padding: Spacing.sm,
    borderRadius: Radius.card,
    backgroundColor: Colors.canvas,
  },
  footer: { gap: Spacing.sm },
});
