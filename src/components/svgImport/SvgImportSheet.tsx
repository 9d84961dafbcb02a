import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Failure } from '../../errors/AppError';
import type { FileImport } from '../../hooks/useFileImport';
import { describeFailure } from '../../localization/describeError';
import { Radius, Spacing } from '../../theme';
import {
  AppText,
  EmptyState,
  ProgressBar,
  Sheet,
  SheetFooter,
  Skeleton,
} from '../ui';
import { ImportPicture } from './ImportPicture';
import { SvgReview } from './SvgReview';

const SKELETON_ROW_HEIGHTS = [54, 72, 72];

interface ImportProgressProps {
  fileName: string;
  fraction: number;
  onCancel(): void;
}

function ImportProgress({ fileName, fraction, onCancel }: ImportProgressProps) {
  const { t } = useTranslation();
  const label = t('svgImport.reading', { name: fileName });
  return (
    <>
      <View style={styles.skeleton}>
        <ImportPicture>
          <View style={styles.progress}>
            <AppText variant="bodyStrong" align="center" numberOfLines={2}>
              {label}
            </AppText>
            <ProgressBar label={label} fraction={fraction} />
          </View>
        </ImportPicture>
        {SKELETON_ROW_HEIGHTS.map((height, index) => (
          <Skeleton
            key={index}
            width="100%"
            height={height}
            borderRadius={Radius.field}
          />
        ))}
      </View>
      <SheetFooter
        isFullHeight
        mainAction={{
          variant: 'secondary',
          label: t('common.cancel'),
          onPress: onCancel,
        }}
      />
    </>
  );
}

interface ImportFailureProps {
  failure: Failure;
  onChooseAnother(): void;
}

function ImportFailure({ failure, onChooseAnother }: ImportFailureProps) {
  const { t } = useTranslation();
  const isUnreadable = failure.code === 'svgUnreadable';
  const reason = describeFailure(failure);
  return (
    <>
      <View role="alert" style={styles.failure}>
        <EmptyState
          errorIcon="document-outline"
          title={isUnreadable ? reason : t('svgImport.failedTitle')}
          message={isUnreadable ? t('svgImport.unreadableHint') : reason}
        />
      </View>
      <SheetFooter
        isFullHeight
        mainAction={{
          label: t('svgImport.chooseAnother'),
          onPress: onChooseAnother,
        }}
      />
    </>
  );
}

/** Shows the progress, the refusal or the review of the file that `fileImport` picked. */
export function SvgImportSheet({ fileImport }: { fileImport: FileImport }) {
  const { t } = useTranslation();
  const { isOpen, step, pickFile, confirmImport, cancelImport } = fileImport;
  return (
    <Sheet
      isOpen={isOpen}
      title={t(
        step?.name === 'review' ? 'svgImport.reviewTitle' : 'svgImport.title',
      )}
      isFullHeight
      onClose={cancelImport}
    >
      {step?.name === 'reading' && (
        <ImportProgress
          fileName={step.fileName}
          fraction={step.fraction}
          onCancel={cancelImport}
        />
      )}
      {step?.name === 'failed' && (
        <ImportFailure failure={step.failure} onChooseAnother={pickFile} />
      )}
      {step?.name === 'review' && (
        <SvgReview
          fileName={step.fileName}
          svgImport={step.svgImport}
          onConfirm={confirmImport}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: Spacing.md, overflow: 'hidden' },
  progress: { gap: Spacing.md, paddingHorizontal: Spacing.xl },
  failure: { flex: 1, justifyContent: 'center' },
});
