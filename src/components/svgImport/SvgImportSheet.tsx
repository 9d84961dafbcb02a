import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FileImport, ImportStep } from '../../hooks/useFileImport';
import { describeFailure } from '../../localization/describeError';
import { Spacing } from '../../theme';
import { AppText, Button, EmptyState, ProgressBar, Sheet } from '../ui';
import { SvgReview } from './SvgReview';

interface StepProps<Name extends ImportStep['name']> {
  step: Extract<ImportStep, { name: Name }>;
  fileImport: FileImport;
}

function ImportProgress({ step, fileImport }: StepProps<'reading'>) {
  const { t } = useTranslation();
  const label = t('svgImport.reading', { name: step.fileName });
  return (
    <View style={styles.progress}>
      <AppText variant="bodyStrong" align="center" numberOfLines={2}>
        {label}
      </AppText>
      <ProgressBar label={label} fraction={step.fraction} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={fileImport.cancelImport}
      />
    </View>
  );
}

function ImportFailure({ step: { failure }, fileImport }: StepProps<'failed'>) {
  const { t } = useTranslation();
  const isUnreadable = failure.code === 'svgUnreadable';
  const reason = describeFailure(failure);
  return (
    <>
      <View role="alert">
        <EmptyState
          errorIcon="document-outline"
          title={isUnreadable ? reason : t('svgImport.failedTitle')}
          message={isUnreadable ? t('svgImport.unreadableHint') : reason}
        />
      </View>
      <Button
        label={t('svgImport.chooseAnother')}
        onPress={fileImport.pickFile}
      />
    </>
  );
}

/** Shows the progress, the refusal or the review of the file that `fileImport` picked. */
export function SvgImportSheet({ fileImport }: { fileImport: FileImport }) {
  const { t } = useTranslation();
  const { isOpen, step, confirmImport, cancelImport } = fileImport;
  const isReview = step?.name === 'review';
  return (
    <Sheet
      isOpen={isOpen}
      title={t(isReview ? 'svgImport.reviewTitle' : 'svgImport.title')}
      isFullHeight
      onClose={cancelImport}
    >
      {isReview ? (
        <SvgReview
          fileName={step.fileName}
          svgImport={step.svgImport}
          onConfirm={confirmImport}
        />
      ) : (
        <View style={styles.status}>
          {step?.name === 'reading' && (
            <ImportProgress step={step} fileImport={fileImport} />
          )}
          {step?.name === 'failed' && (
            <ImportFailure step={step} fileImport={fileImport} />
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, justifyContent: 'center', paddingBottom: 2 * Spacing.xxl },
  progress: { gap: Spacing.lg },
});
