import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../ui';

const RULES = [
  { id: 'stay', icon: 'eye-outline' },
  { id: 'glasses', icon: 'glasses-outline' },
  { id: 'smoke', icon: 'leaf-outline' },
  { id: 'pvc', icon: 'ban-outline' },
] as const;

export function SafetyRules() {
  const { t } = useTranslation();
  return (
    <Card>
      {RULES.map(({ id, icon }) => (
        <ListRow
          key={id}
          icon={icon}
          title={t(`home.safety.rules.${id}.title`)}
          subtitle={t(`home.safety.rules.${id}.message`)}
        />
      ))}
    </Card>
  );
}
