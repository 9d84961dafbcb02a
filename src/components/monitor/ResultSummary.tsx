import { StyleSheet, View } from 'react-native';
import type { BurnJob } from '../../../schemas/burnJob';
import { useAppSelector } from '../../hooks/store';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  getBatchProgress,
  selectUnfinishedBatch,
} from '../../store/slices/batchSlice';
import { Colors, DarkColors, Radius, Spacing } from '../../theme';
import { AppText, Mascot } from '../ui';
import { describeResult } from './describeResult';

interface ResultSummaryProps {
  job: BurnJob;
  hasCuts: boolean;
}

export function ResultSummary({ job, hasCuts }: ResultSummaryProps) {
  const { isNarrow } = useWindowLayout();
  const batch = useAppSelector(selectUnfinishedBatch);
  const { title, message } = describeResult(
    job,
    hasCuts,
    batch && job.subject.source === 'batch' ? getBatchProgress(batch) : null,
  );
  return (
    <View style={styles.summary}>
      {job.state === 'done' && !isNarrow && (
        <View style={styles.mascot}>
          <Mascot size={60} />
        </View>
      )}
      <AppText
        variant={isNarrow ? 'title' : 'display'}
        role="heading"
        color={DarkColors.text}
        align="center"
      >
        {title}
      </AppText>
      <AppText color={DarkColors.textSecondary} align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mascot: {
    padding: Spacing.sm,
    borderRadius: Radius.pill,
    backgroundColor: Colors.primaryTint,
  },
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingTop: Spacing.xs,
    paddingHorizontal: Spacing.sm,
  },
});
