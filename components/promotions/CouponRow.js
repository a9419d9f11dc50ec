import { getCouponStatus } from '../../domain/promotions/coupon.js';
import { useFormat } from '../../hooks/useFormat';
import { formatCouponValue } from '../../lib/promotions/formatCouponValue';
import { ListRow } from '../ui/ListRow';

const TONE_BY_STATUS = { usable: 'accent', scheduled: 'info' };

/** The coupon with its status on business date `date`. `showsHolder` adds who may use it. */
export function CouponRow({ coupon, date, showsHolder = false, onPress }) {
  const format = useFormat();
  const { t, formatMessage } = format;
  const status = getCouponStatus(coupon, date);
  const statusText = formatMessage(`promotions.couponStatus.${status}`, {
    startDate: coupon.validFrom,
    endDate: coupon.validTo,
  });
  const holderName = showsHolder && (coupon.memberName ?? t('promotions.anyone'));
  const valueText = formatCouponValue(format, coupon);
  return (
    <ListRow
      icon="tag"
      tone={TONE_BY_STATUS[status] ?? 'neutral'}
      title={coupon.name}
      subtitle={holderName || statusText}
      value={valueText}
      valueDetail={holderName && statusText}
      label={[coupon.name, holderName, statusText, valueText].filter(Boolean).join(', ')}
      valueColor={status === 'usable' ? 'accent' : 'muted'}
      onPress={onPress}
    />
  );
}
