import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ConnectionNotice } from '../components/account/ConnectionNotice';
import { Introduction } from '../components/account/Introduction';
import { PaywallActions } from '../components/account/PaywallActions';
import { ProFeatureList } from '../components/account/ProFeatureList';
import { ProShowcase } from '../components/account/ProShowcase';
import { useIsShortWindow } from '../components/account/useIsShortWindow';
import { usePaywall } from '../components/account/usePaywall';
import { Screen, ScreenHeader } from '../components/ui';
import { useWindowLayout } from '../hooks/useWindowLayout';

/** With larger text, fixed terms and buttons would leave the features no room. */
const MAX_FIXED_ACTIONS_FONT_SCALE = 1.3;

export function PaywallScreen() {
  const { t } = useTranslation();
  const { isTablet, isNarrow } = useWindowLayout();
  const isShort = useIsShortWindow();
  const paywall = usePaywall();
  const { price } = paywall;
  const hasFixedActions =
    useWindowDimensions().fontScale <= MAX_FIXED_ACTIONS_FONT_SCALE;
  const actions = <PaywallActions paywall={paywall} isCompact={isShort} />;
  return (
    <Screen
      isCentered={isTablet}
      header={<ScreenHeader backIcon="close" />}
      footer={hasFixedActions && actions}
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
      <ProFeatureList isCompact={isShort && isNarrow} />
      {!hasFixedActions && actions}
    </Screen>
  );
}
