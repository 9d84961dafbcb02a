import { useTranslation } from 'react-i18next';
import { TRIAL_DAY_COUNT } from '../../../schemas/entitlement';
import { useAppNavigation } from '../../hooks/routes';
import { useAppSelector } from '../../hooks/store';
import { formatLongDate } from '../../localization/dates';
import {
  selectEntitlement,
  selectProAccess,
  selectTrialDaysLeft,
} from '../../store/slices/accountSlice';
import { Badge, Button, Card, ListRow, ProgressBar } from '../ui';

/** Free, trial or Pro, with the next step. */
export function PlanCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const access = useAppSelector(selectProAccess);
  const entitlement = useAppSelector(selectEntitlement);
  const daysLeft = useAppSelector(selectTrialDaysLeft);
  const date =
    entitlement?.trialEndsAt && formatLongDate(entitlement.trialEndsAt);

  const renderPaywallButton = (label: string) => (
    <Button
      variant="tinted"
      size="small"
      label={label}
      onPress={() => navigation.navigate('Paywall')}
    />
  );

  if (access === 'unverified') {
    return (
      <Card>
        <ListRow
          icon="cloud-offline-outline"
          title={t('account.plan.unverified')}
          subtitle={t('errors.proUnverified')}
        />
        {renderPaywallButton(t('account.paywall.verify'))}
      </Card>
    );
  }
  if (entitlement?.status === 'pro') {
    return (
      <Card>
        <ListRow
          icon="flame"
          title={t('account.plan.pro')}
          subtitle={t('account.plan.proDetail')}
          trailing={
            <Badge tone="success" icon="checkmark" label={t('common.pro')} />
          }
        />
      </Card>
    );
  }
  if (daysLeft > 0) {
    const daysLeftText = t('account.plan.daysLeft', { count: daysLeft });
    return (
      <Card>
        <ListRow
          icon="flame"
          title={t('account.plan.trial')}
          subtitle={t('account.plan.trialEnds', { date })}
          trailing={<Badge tone="primary" label={daysLeftText} />}
        />
        <ProgressBar
          label={daysLeftText}
          fraction={daysLeft / TRIAL_DAY_COUNT}
        />
        {renderPaywallButton(t('account.plan.buyPro'))}
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        icon="flame-outline"
        title={t('account.plan.free')}
        subtitle={
          date
            ? t('account.plan.trialEnded', { date })
            : t('account.plan.freeDetail')
        }
      />
      {renderPaywallButton(t('account.plan.seePro'))}
    </Card>
  );
}
