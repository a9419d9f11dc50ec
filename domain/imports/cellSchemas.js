// Schemas for the text of one cell. What could be read in two ways is refused, never guessed.
import { DomainError } from '../errors.js';
import { negateAmount, parseAmountInput } from '../money.js';
import { normalizePhone } from '../phone.js';
import { createParsedSchema } from '../schemas.js';
import { PLATFORMS } from '../vouchers/platforms.js';
import { isScientificNotation } from '../vouchers/voucherCode.js';

const NEGATIVE_AMOUNT = /^\p{Sc}?\s*[-−–](?<digits>.+)$|^\((?<inBrackets>.+)\)$|^(?<beforeSign>.+)-$/u;
const AMBIGUOUS_GROUPING = /^[1-9]\d{0,2}[.,]\d{3}$/;
const FLAG_WORDS = new Map([
  ...['y', 'yes', 'true', '1', '是'].map((word) => [word, true]),
  ...['n', 'no', 'false', '0', '否'].map((word) => [word, false]),
]);
const PLATFORM_WORDS = new Map([
  ...PLATFORMS.map((platform) => [platform, platform]),
  ...Object.entries({
    美团: 'meituan',
    抖音: 'douyin',
    大众点评: 'dianping',
    快手: 'kuaishou',
    高德: 'amap',
    其他: 'other',
  }),
]);

function createCellError(reason, text) {
  return new DomainError(reason, `cell ${JSON.stringify(text)} is refused (${reason})`);
}

function parseSignedAmount(text) {
  const signedText = text.normalize('NFKC');
  const groups = NEGATIVE_AMOUNT.exec(signedText)?.groups;
  if (!groups) return parseAmountInput(signedText.replace(/^\+/, ''));
  return negateAmount(parseAmountInput(groups.digits ?? groups.inBrackets ?? groups.beforeSign));
}

function parseCount(text) {
  if (AMBIGUOUS_GROUPING.test(text)) throw createCellError('COUNT_AMBIGUOUS', text);
  if (/\p{L}/u.test(text)) throw createCellError('NOT_INTEGER', text);
  const count = Number(parseAmountInput(text));
  if (!Number.isInteger(count)) throw createCellError('NOT_INTEGER', text);
  return count;
}

function parseUnroundedText(text) {
  if (isScientificNotation(text)) throw createCellError('CODE_ROUNDED', text);
  // An export that took the digits for a number appends .0, which would otherwise count as one more digit.
  return text.replace(/^(\d+)\.0+$/, '$1');
}

function createWordSchema(valuesByWord, reason) {
  return createParsedSchema((text) => {
    const value = valuesByWord.get(text.normalize('NFKC').toLowerCase());
    if (value === undefined) throw createCellError(reason, text);
    return value;
  });
}

export const signedAmountCellSchema = createParsedSchema(parseSignedAmount);
export const countCellSchema = createParsedSchema(parseCount);
export const digitsCellSchema = createParsedSchema(parseUnroundedText);
export const flagCellSchema = createWordSchema(FLAG_WORDS, 'NOT_YES_OR_NO');
export const platformCellSchema = createWordSchema(PLATFORM_WORDS, 'PLATFORM_UNKNOWN');

export function createPhoneCellSchema(country) {
  return createParsedSchema((text) => normalizePhone(parseUnroundedText(text), country));
}
