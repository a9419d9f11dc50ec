import { isPositiveAmount } from '../../domain/money.js';
import { DAY_MS } from '../../domain/time.js';
import { getBillTitle } from '../checkout/billLabels';
import { joinDetails } from '../i18n/joinDetails';

const LIST_ICONS = { cardChanges: 'credit-card', visits: 'map-pin', coupons: 'tag' };
const RECENT_EVENT_MS = 180 * DAY_MS;

/** The EmptyState props of the history list `listName`. */
export function getHistoryEmptyState(t, listName) {
  return {
    icon: LIST_ICONS[listName],
    title: t(`members.lists.${listName}.empty`),
    message: t(`members.lists.${listName}.emptyHint`),
  };
}

/** When and where a visit or card change happened, on that store's clock. An old one shows its year instead of its time. */
export function formatEventOrigin(format, { at, storeId }, { stores, now }) {
  // A member's cached `stores` may predate the store.
  const { name, timezone } = stores.find(({ id }) => id === storeId) ?? {};
  const isRecent = now - at < RECENT_EVENT_MS;
  const time = isRecent ? format.formatDateTime(at, timezone) : format.formatInstantDate(at, 'long', timezone);
  return joinDetails([time, name]);
}

export function formatCardChangeTitle(format, cardChange) {
  const { type, bonusAmount, sessionId } = cardChange;
  if (type === 'spend') return getBillTitle(format.t, cardChange);
  if (type === 'topup' && isPositiveAmount(bonusAmount)) {
    return format.formatMessage('members.changes.topupWithBonus', { bonusAmount });
  }
  if (type === 'refund' && sessionId) {
    return format.t('members.changes.billRefund', { bill: getBillTitle(format.t, cardChange) });
  }
  return format.t(`members.changes.${type}`);
}
