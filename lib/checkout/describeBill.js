// The wording of a bill, shared by the screen and the printed receipt. A row is `{ label, value, details }`, all text.
import { compareAmounts, isPositiveAmount, negateAmount, subtractAmount } from '../../domain/money.js';
import { joinDetails } from '../i18n/joinDetails.js';

function describeTableTime({ t, formatMoney, formatRate }, line, session) {
  const ratedMinutes = line.rateLines.reduce((total, rateLine) => total + rateLine.billedMinutes, 0);
  const includedMinutes = line.billedMinutes - ratedMinutes;
  const tierAmount = subtractAmount(line.amount, line.listAmount);
  return [
    includedMinutes > 0 && t('checkout.lines.includedMinutes', { minutes: includedMinutes }),
    ...line.rateLines.map(({ billedMinutes, rateCentsPerHour, amount }) =>
      t('checkout.lines.rate', {
        minutes: billedMinutes,
        rate: formatRate(rateCentsPerHour),
        amount: formatMoney(amount),
      }),
    ),
    compareAmounts(tierAmount, 0) < 0 &&
      t('checkout.lines.tier', {
        tier: session.member.tierName,
        percent: Number(session.member.discountPct),
        amount: formatMoney(tierAmount),
      }),
  ];
}

function describeGoods({ t, formatMoney }, { qty, unitPrice, chargedPrice, giftReason }) {
  if (giftReason) return t('checkout.lines.gift', { qty, price: formatMoney(unitPrice), reason: giftReason });
  const key = chargedPrice === unitPrice ? 'checkout.lines.goods' : 'checkout.lines.memberGoods';
  return t(key, { qty, price: formatMoney(chargedPrice) });
}

function describeLine(format, line, session) {
  const { t, formatRate } = format;
  if (line.id === 'table') {
    return { label: t('builtInCategories.table'), details: describeTableTime(format, line, session) };
  }
  if (line.id === 'package') {
    return { label: line.name, details: [t('checkout.lines.package', { minutes: session.package.minutes })] };
  }
  if (line.kind === 'goods') return { label: line.name, details: [describeGoods(format, line)] };
  return {
    label: t('checkout.lines.coach', { name: line.name }),
    details: [t('checkout.lines.time', { minutes: line.billedMinutes, rate: formatRate(line.rateCentsPerHour) })],
  };
}

/** `totals` is a receipt or the result of `calculateSessionTotals`. */
export function listLineRows(format, session, totals) {
  return totals.lines.map((line) => {
    const { label, details } = describeLine(format, line, session);
    return { label, details: details.filter(Boolean), value: format.formatMoney(line.amount) };
  });
}

export function listReductionRows({ t, formatMoney }, { coupon }, { couponAmount, discountAmount }) {
  return [
    coupon && { label: t('checkout.couponNamed', { name: coupon.name }), amount: couponAmount },
    isPositiveAmount(discountAmount) && { label: t('checkout.discount'), amount: discountAmount },
  ]
    .filter(Boolean)
    .map(({ label, amount }) => ({ label, value: formatMoney(negateAmount(amount)) }));
}

/** The subtotal and what is taken off it, or nothing when the subtotal is the total. */
export function listSubtotalRows(format, session, totals) {
  const reductionRows = listReductionRows(format, session, totals);
  if (reductionRows.length === 0) return [];
  return [{ label: format.t('checkout.subtotal'), value: format.formatMoney(totals.subtotal) }, ...reductionRows];
}

export function listPaymentRows({ t, formatMoney }, { payments, cashTendered, change }) {
  const paymentRows = payments.map(({ method, amount, voucherCode, reference }) => ({
    label: joinDetails([t(`paymentMethods.${method}`), voucherCode ?? reference]),
    value: formatMoney(amount),
  }));
  if (!change || !isPositiveAmount(change)) return paymentRows;
  return [
    ...paymentRows,
    { label: t('checkout.cashTendered'), value: formatMoney(cashTendered) },
    { label: t('checkout.change'), value: formatMoney(change) },
  ];
}

export function listDetailRows({ t, formatMoney, formatDateTime, formatDate }, session) {
  const { hasTableTime, startedAt, endedAt, timezone, member, receipt, businessDate } = session;
  const memberSettlement = receipt?.memberSettlement;
  return [
    ['started', hasTableTime && formatDateTime(startedAt, timezone)],
    ['ended', hasTableTime && endedAt && formatDateTime(endedAt, timezone)],
    ['member', member?.name],
    ['cardBalance', memberSettlement && formatMoney(memberSettlement.balanceAfter)],
    ['points', memberSettlement && String(memberSettlement.pointsEarned)],
    ['cashier', receipt?.cashier.name],
    ['businessDate', businessDate && formatDate(businessDate, 'long')],
  ]
    .filter(([, value]) => value)
    .map(([name, value]) => ({ label: t(`checkout.details.${name}`), value }));
}
