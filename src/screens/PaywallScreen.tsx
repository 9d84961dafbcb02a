import { useTranslation } from 'react-i18next';
import { ConnectionNotice } from '../components/account/ConnectionNotice';
import { Introduction } from '../components/account/Introduction';
import { PaywallActions } from '../components/account/PaywallActions';
import { ProFeatureList } from '../components/account/ProFeatureList';
import { ProShowcase } from '../components/account/ProShowcase';
import { useIsShortWindow } from '../components/account/useIsShortWindow';
import { usePaywall } from '../components/account/usePaywall';
import { Screen, ScreenHeader } from '../components/ui';
import { useWindowLayout } from '../hooks/useWindowLayout';

export function PaywallScreen() {
  const { t } = useTranslation();
  const { isTablet, isNarrow, hasLargeText } = useWindowLayout();
  const isShort = useIsShortWindow();
  const paywall = usePaywall();
  const { price } = paywall;
  // With large text, fixed terms and buttons would leave the features no room.
  const actions = <PaywallActions paywall={paywall} isCompact={isShort} />;
  return (
    <Screen
      isCentered={isTablet}
      header={<ScreenHeader backIcon="close" />}
      footer={!hasLargeText && actions}
    >
      <Introduction
        picture={!isShort && <ProShowcase width={isTablet ? 380 : 320} />}
        title={t('account.paywall.title')}
        message={
          price
            ? t('account.paywall.subtitleWithPrice', { price })
            : t('account.paywall.subtitle')
        }
      />
      <ConnectionNotice status={paywall.backendStatus} />
      {hasLargeText && actions}
      <ProFeatureList isCompact={isShort && isNarrow} />
    </Screen>
  );
}
