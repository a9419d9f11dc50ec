import { compareAmounts, negateAmount } from '../../domain/money.js';

/** `{ label, tone }` for a difference between what was counted and what was recorded. */
export function describeVariance({ t, formatMoney }, variance) {
  const sign = compareAmounts(variance, 0);
  if (sign === 0) return { label: t('closing.balanced'), tone: 'accent' };
  return sign > 0
    ? { label: t('closing.over', { amount: formatMoney(variance) }), tone: 'warning' }
    : { label: t('closing.short', { amount: formatMoney(negateAmount(variance)) }), tone: 'danger' };
}

export function formatShiftHours({ formatTime }, { openedAt, closedAt }) {
  return `${formatTime(openedAt)} – ${formatTime(closedAt)}`;
}

/** One staff member's exceptions of one kind, as in "Discount × 2". */
export function formatExceptionKind({ t }, { kind, count }) {
  const name = t(`closing.exceptionKinds.${kind}`);
  return count > 1 ? `${name} × ${count}` : name;
}
