import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

export function ProBadge() {
  const { t } = useTranslation();
  return <Badge tone="primary" icon="lock-closed" label={t('common.pro')} />;
}
