import { StyleSheet, View } from 'react-native';
import type { BurnJob } from '../../../schemas/burnJob';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { DarkColors, Spacing } from '../../theme';
import { AppText, Mascot } from '../ui';
import { describeResult } from './describeResult';

interface ResultSummaryProps {
  job: BurnJob;
  hasCuts: boolean;
}

export function ResultSummary({ job, hasCuts }: ResultSummaryProps) {
  const { isNarrow } = useWindowLayout();
  const { title, message } = describeResult(job, hasCuts);
  return (
    <View style={styles.summary}>
      {job.state === 'done' && !isNarrow && <Mascot size={84} />}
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
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingTop: Spacing.xs,
    paddingHorizontal: Spacing.sm,
  },
});
