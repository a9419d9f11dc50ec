import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { formatPoints } from '../../lib/members/formatPoints';
import { formatCouponValue } from '../../lib/promotions/formatCouponValue';
import { ListRow } from '../ui/ListRow';

export function PointRewardRow({ reward, missingPoints = 0, onPress }) {
  const format = useFormat();
  const { t, formatCount } = format;
  const missingText = missingPoints > 0 && t('promotions.rewards.missing', { points: formatCount(missingPoints) });
  return (
    <ListRow
      icon="star"
      tone={reward.active && !missingText ? 'accent' : 'neutral'}
      title={reward.name}
      subtitle={joinDetails([
        formatCouponValue(format, reward),
        t('promotions.rewards.dayCount', { count: reward.validDayCount }),
      ])}
      value={formatPoints(format, reward.points)}
      valueDetail={reward.active ? missingText : t('common.inactive')}

      onPress={onPress}
    />
  );
}
