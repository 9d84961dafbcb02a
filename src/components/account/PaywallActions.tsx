import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import {
  selectEntitlement,
  selectProAccess,
  selectTrialDaysLeft,
} from '../../store/slices/accountSlice';
import { Colors } from '../../theme';
import { AppText, Button, Notice, type ButtonProps } from '../ui';
import { ErrorNotice } from './ErrorNotice';
import type { Paywall, PaywallAction } from './usePaywall';

interface PaywallActionsProps {
  paywall: Paywall;
  isCompact: boolean;
}

/** The terms or the last outcome, above the buttons that apply to this account. */
export function PaywallActions({ paywall, isCompact }: PaywallActionsProps) {
  const { t } = useTranslation();
  const { failure, result, runningAction, runAction } = paywall;
  const isUnverified = useAppSelector(selectProAccess) === 'unverified';
  const hasUsedTrial = !!useAppSelector(selectEntitlement)?.trialStartedAt;
  const daysLeft = useAppSelector(selectTrialDaysLeft);

  const getButtonProps = (action: PaywallAction): ButtonProps => ({
    label: t(`account.paywall.${action}`),
    size: isCompact ? 'small' : 'large',
    isLoading: runningAction === action,
    isDisabled: runningAction !== null && runningAction !== action,
    onPress: () => runAction(action),
  });

  function describeTerms() {
    if (daysLeft > 0) {
      return t('account.paywall.trialRunning', { count: daysLeft });
    }
    return t(`account.paywall.${hasUsedTrial ? 'trialEnded' : 'trialTerms'}`);
  }

  function renderMessage() {
    if (failure) {
      return <ErrorNotice failure={failure} />;
    }
    if (result === 'pending') {
      const label = t('account.paywall.checkAgain');
      return (
        <Notice
          tone="info"
          icon="time-outline"
          message={t('account.paywall.outcomes.pending')}
          actions={[{ ...getButtonProps('verify'), label, size: 'small' }]}
        />
      );
    }
    if (result && result !== 'unlocked') {
      return <Notice message={t(`account.paywall.outcomes.${result}`)} />;
    }
    return (
      <AppText variant="caption" color={Colors.textSecondary} align="center">
        {describeTerms()}
      </AppText>
    );
  }

  // This user has Pro already, and must not be asked to pay again.
  if (isUnverified) {
    return (
      <>
        <ErrorNotice failure={failure} />
        <Button {...getButtonProps('verify')} />
      </>
    );
  }
  return (
    <>
      {renderMessage()}
      {!hasUsedTrial && <Button {...getButtonProps('startTrial')} />}
      <Button
        {...getButtonProps('buy')}
        variant={hasUsedTrial ? 'primary' : 'secondary'}
      />
      <Button {...getButtonProps('restore')} variant="text" size="small" />
    </>
  );
}
