import Big from 'big.js';
import { DomainError } from './errors.js';

export const ZERO_AMOUNT = '0.00';
export const MAX_AMOUNT = '9999999.99';

const MAX_INPUT_LENGTH = 40;
const CURRENCY_MARK =
  /^(?:[a-z]{0,2}\p{Sc}|rmb|cny|usd|eur|gbp|rm|rp)|(?:\p{Sc}|元|块|圆|円|rmb|cny|usd|eur|gbp|yuan)$/giu;
const AMOUNT_FORMATS = [
  /^(?<whole>\d*)(?:[.,](?<fraction>\d{0,2}))?$/,
  /^(?<whole>[1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](?<fraction>\d{1,2}))?$/,
  /^(?<whole>[1-9]\d{0,2}(?:,\d{3})+)\.(?<fraction>\d{1,2})$/,
  /^(?<whole>[1-9]\d{0,2}(?:\.\d{3})+),(?<fraction>\d{1,2})$/,
  /^(?<whole>[1-9]\d{0,2}(?:(?:,\d{3}){2,}|(?:\.\d{3}){2,}))$/,
];

/** Rounds a decimal string, number or Big half up to a two-place amount. */
export function roundAmount(value) {
  return new Big(value).round(2, Big.roundHalfUp).plus(0).toFixed(2);
}

export function sumAmounts(amounts) {
  return roundAmount(amounts.reduce((total, amount) => total.plus(amount), new Big(0)));
}

export function subtractAmount(amount, deduction) {
  return roundAmount(new Big(amount).minus(deduction));
}

export function negateAmount(amount) {
  return subtractAmount(0, amount);
}

/** Returns `amount × numerator ÷ denominator`, rounded once. */
export function scaleAmount(amount, numerator, denominator = 1) {
  return roundAmount(new Big(amount).times(numerator).div(denominator));
}

/** Returns -1, 0 or 1. */
export function compareAmounts(left, right) {
  return new Big(left).cmp(right);
}

export function isPositiveAmount(amount) {
  return compareAmounts(amount, 0) > 0;
}

export function getMinAmount(left, right) {
  return compareAmounts(left, right) <= 0 ? left : right;
}

export function toCents(amount) {
  return new Big(amount).times(100).plus(0).toNumber();
}

export function fromCents(cents) {
  return roundAmount(new Big(cents).div(100));
}

function createAmountError(reason, text) {
  return new DomainError(reason, `text ${JSON.stringify(text)} is not a valid amount (${reason})`);
}

function getFormatFailureReason(numberText) {
  if (/^[-−(]|-$/.test(numberText)) return 'AMOUNT_NEGATIVE';
  if (/^[1-9]\d{0,2},\d{3}$/.test(numberText)) return 'AMOUNT_AMBIGUOUS';
  if (/^[\d, ]*[.,]\d{3,}$/.test(numberText)) return 'AMOUNT_TOO_PRECISE';
  return 'INVALID_AMOUNT';
}

/** Converts typed text to a two-place amount, or throws a DomainError whose reason names the cause. */
export function parseAmountInput(text) {
  if (typeof text !== 'string' || text.length > MAX_INPUT_LENGTH) throw createAmountError('INVALID_AMOUNT', text);
  const numberText = text.normalize('NFKC').replace('。', '.').trim().replace(CURRENCY_MARK, '').trim();
  const match = AMOUNT_FORMATS.map((format) => format.exec(numberText)).find(Boolean);
  if (!match || !/\d/.test(numberText)) throw createAmountError(getFormatFailureReason(numberText), text);

  const { whole, fraction } = match.groups;
  const amount = roundAmount(`0${whole.replace(/\D/g, '')}.${fraction || '0'}`);
  if (compareAmounts(amount, MAX_AMOUNT) > 0) throw createAmountError('AMOUNT_TOO_LARGE', text);
  return amount;
}

/** Splits `amount` by largest remainder, ties to the lower index. The parts always sum to `amount`. */
export function allocateAmount({ amount, weights }) {
  const totalCents = toCents(amount);
  if (totalCents === 0) return weights.map(() => ZERO_AMOUNT);
  if (totalCents < 0) return allocateAmount({ amount: negateAmount(amount), weights }).map(negateAmount);

  const totalWeight = weights.reduce((total, weight) => total.plus(weight), new Big(0));
  if (totalWeight.eq(0) || weights.some((weight) => new Big(weight).lt(0))) {
    throw new RangeError(`weights [${weights}] must be non-negative with a positive sum (amount=${amount})`);
  }
  const parts = weights.map((weight) => {
    const product = new Big(totalCents).times(weight);
    const remainder = product.mod(totalWeight);
    return { cents: product.minus(remainder).div(totalWeight).toNumber(), remainder };
  });
  const unallocatedCents = parts.reduce((rest, part) => rest - part.cents, totalCents);
  const partsByRemainder = parts
    .map((part, index) => ({ part, index }))
    .sort((left, right) => right.part.remainder.cmp(left.part.remainder) || left.index - right.index);
  for (const { part } of partsByRemainder.slice(0, unallocatedCents)) part.cents += 1;
  return parts.map((part) => fromCents(part.cents));
}
