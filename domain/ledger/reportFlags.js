import { ZERO_AMOUNT } from '../money.js';

export const REPORT_FLAGS = ['isSale', 'hasGift', 'hasCoach', 'hasMember', 'isExchange'];

/** Boolean fields stored with a ledger entry, so that each report lists its entries with one equality filter. */
export function getReportFlags({ kind, lines, bonusAmount, memberId }) {
  const isBill = kind === 'settle' || kind === 'reversal';
  return {
    isSale: isBill || kind === 'correction',
    hasGift: isBill && (bonusAmount !== ZERO_AMOUNT || lines.some((line) => line.giftAmount !== ZERO_AMOUNT)),
    hasCoach: isBill && lines.some((line) => line.kind === 'coach'),
    hasMember: isBill && Boolean(memberId),
    isExchange: kind === 'exchange',
  };
}
