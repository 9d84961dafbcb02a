import { useTranslation } from 'react-i18next';
import type { ImageReport } from '../../engine/image/imageReport';
import { useAppSelector } from '../../hooks/store';
import { selectHasPro } from '../../store/slices/accountSlice';
import { Colors } from '../../theme';
import { AppText, Notice } from '../ui';

export function PhotoNotices({ report }: { report: ImageReport | null }) {
  const { t } = useTranslation();
  const hasPro = useAppSelector(selectHasPro);
  return (
    <>
      {report && !report.hasMarks && (
        <Notice
          tone="warning"
          message={t(
            report.hasVisiblePixels
              ? 'photo.nothingToBurn'
              : 'photo.nothingVisible',
          )}
        />
      )}
      {report?.hasMarks && report.maxSharpWidthMm !== null && (
        <Notice
          tone="warning"
          message={t('photo.lowResolution', {
            widthMm: Math.max(1, Math.floor(report.maxSharpWidthMm)),
          })}
        />
      )}
      {!hasPro && (
        <AppText variant="caption" color={Colors.onPrimaryTint}>
          {t('photo.proCaption')}
        </AppText>
      )}
    </>
  );
}
