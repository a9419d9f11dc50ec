/** What a coupon or a point reward takes off a bill, such as "15% off". */
export function formatCouponValue({ t, formatMoney, formatPercent }, { type, value }) {
  return type === 'percent'
    ? t('members.percentOff', { percentage: formatPercent(value) })
    : t('promotions.amountOff', { amount: formatMoney(value) });
}
