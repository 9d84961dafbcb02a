import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/store';
import type { FileImport } from '../../hooks/useFileImport';
import { describeFailure } from '../../localization/describeError';
import { describeSvgNotices } from '../../localization/describeSvg';
import type { SvgImport } from '../../services/svgImport';
import { selectHasPro } from '../../store/slices/accountSlice';
import { selectDraft } from '../../store/slices/editorSlice';
import { Spacing } from '../../theme';
import { PieceView } from '../piece/PieceView';
import {
  Notice,
  SectionHeader,
  SheetFooter,
  useFocusedFieldScroll,
} from '../ui';
import { ImportPicture } from './ImportPicture';
import { ImportSizeFields } from './ImportSizeFields';
import { SvgColorList } from './SvgColorList';
import { useSvgReview } from './useSvgReview';

interface SvgReviewProps {
  fileName: string;
  svgImport: SvgImport;
  onConfirm: FileImport['confirmImport'];
}

export function SvgReview({ fileName, svgImport, onConfirm }: SvgReviewProps) {
  const { t } = useTranslation();
  const scrollRef = useFocusedFieldScroll();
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
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ImportPicture>{design && <PieceView design={design} />}</ImportPicture>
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
      {failure && <Notice tone="danger" message={describeFailure(failure)} />}
      <SheetFooter
        isFullHeight
        mainAction={{
          label: t('svgImport.add'),
          isDisabled: !hasInk || review.isUpdating,
          onPress: review.addToDesign,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: Spacing.md },
});
