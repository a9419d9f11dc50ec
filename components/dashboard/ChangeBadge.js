import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatChangePct } from '../../lib/reports/formatFigure';
import { Badge } from '../ui/Badge';

export function formatChange(t, changePct) {
  return t(changePct < 0 ? 'dashboard.down' : 'dashboard.up', { percent: formatChangePct(changePct) });
}

export function ChangeBadge({ changePct }) {
  const { t } = useTranslation();
  const isDecrease = changePct < 0;
  return (
    <View accessible aria-label={formatChange(t, changePct)}>
      <Badge
        label={formatChangePct(changePct)}
        tone={isDecrease ? 'danger' : 'accent'}
        icon={isDecrease ? 'arrow-down-right' : 'arrow-up-right'}
      />
    </View>
  );
}
