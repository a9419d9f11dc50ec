import { isPositiveAmount } from '../../domain/money.js';

export const HISTORY_LIST_ICONS = { cardChanges: 'credit-card', visits: 'map-pin', coupons: 'tag' };

export function formatBillName({ t }, { tableLabel }) {
  return tableLabel ? t('members.tableBill', { label: tableLabel }) : t('members.counterSale');
}

/** When and where a visit or card change happened, on that store's clock. A date before this year shows its year. */
export function formatEventOrigin(format, { at, storeId }, { stores, now }) {
  const { name, timezone } = stores.find(({ id }) => id === storeId);
  const isThisYear = new Date(at).getUTCFullYear() === new Date(now).getUTCFullYear();
  const time = isThisYear ? format.formatDateTime(at, timezone) : format.formatInstantDate(at, 'long', timezone);
  return `${time} · ${name}`;
}

export function formatCardChangeTitle(format, cardChange) {
  const { type, bonusAmount, sessionId } = cardChange;
  if (type === 'spend') return formatBillName(format, cardChange);
  if (type === 'topup' && isPositiveAmount(bonusAmount)) {
    return format.formatMessage('members.changes.topupWithBonus', { bonusAmount });
  }
  if (type === 'refund' && sessionId) {
    return format.t('members.changes.billRefund', { bill: formatBillName(format, cardChange) });
  }
  return format.t(`members.changes.${type}`);
}
