import { sumAmounts, ZERO_AMOUNT } from '../money.js';
import { getWallClock } from '../time.js';
import { REPORTS } from './reportTypes.js';

function joinNames(lines) {
  return [...new Set(lines.map((line) => line.name))].join(', ');
}

function getGiftFields({ lines, bonusAmount }) {
  const giftLines = lines.filter((line) => line.giftAmount !== ZERO_AMOUNT);
  const amount = sumAmounts([bonusAmount, ...giftLines.map((line) => line.giftAmount)]);
  return { amount, bonusAmount, giftNames: joinNames(giftLines) };
}

function getCoachFields({ lines }) {
  const coachLines = lines.filter((line) => line.kind === 'coach');
  return {
    amount: sumAmounts(coachLines.map((line) => line.amount)),
    billedMinutes: coachLines.reduce((total, line) => total + line.billedMinutes, 0),
    coachNames: joinNames(coachLines),
  };
}

const FIELDS_BY_TYPE = {
  gifts: getGiftFields,
  coaches: getCoachFields,
  exchange: (entry) => ({ forfeitedAmount: entry.bonusAmount }),
};

function getLedgerFields(entry, type) {
  const { kind, receiptNumber, tableLabel, staffName, payments } = entry;
  const methods = [...new Set(payments.map((payment) => payment.method))];
  return { kind, receiptNumber, tableLabel, staffName, methods, ...FIELDS_BY_TYPE[type]?.(entry) };
}

function getCardChangeFields({ type, byUserName, balanceAfter }) {
  return { kind: type, staffName: byUserName, balanceAfter };
}

/** One row of a report's list, from a ledger entry or card change. `amount` is its part of the report's metric. */
export function toReportRow(record, { type, store }) {
  const { id, businessDate, at, sessionId, memberId, memberName, amount } = record;
  const { date, time } = getWallClock({ timestampMs: at, timezone: store.timezone });
  return {
    id,
    businessDate,
    at,
    date,
    time,
    storeId: store.id,
    storeName: store.name,
    sessionId,
    memberId,
    memberName,
    amount,
    ...(REPORTS[type].ledgerFlag ? getLedgerFields(record, type) : getCardChangeFields(record)),
  };
}
