import { DomainError } from '../errors.js';
import { normalizeVoucherCode } from '../sessions/payments.js';

const MAX_CODE_LENGTH = 40;
const LINK = /^(?:[a-z][a-z\d+.-]*:\/\/|www\.)/i;
const CODE_PARAMETER = /[?&#](?:(?:voucher|coupon|receipt|verify)[_-]?)?code=([\w-]+)(?:[&#]|$)/i;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;

function createCodeError(reason, text) {
  return new DomainError(reason, `text ${JSON.stringify(text)} is not a voucher code (${reason})`);
}

function extractLinkCode(link) {
  const code = CODE_PARAMETER.exec(link)?.[1];
  if (!code) throw createCodeError('VOUCHER_LINK_WITHOUT_CODE', link);
  return code;
}

/** A spreadsheet shows a long number in scientific notation, and saving it as CSV drops the other digits. */
export function isScientificNotation(text) {
  return SCIENTIFIC_NOTATION.test(text);
}

/** The stored form of a typed, scanned or imported code, which is also its document id. */
export function parseVoucherCode(text) {
  const trimmedText = text.trim();
  if (isScientificNotation(trimmedText)) throw createCodeError('CODE_ROUNDED', text);
  const code = normalizeVoucherCode(LINK.test(trimmedText) ? extractLinkCode(trimmedText) : trimmedText);
  if (!/^[A-Z\d]+$/.test(code) || code.length > MAX_CODE_LENGTH) throw createCodeError('INVALID_VOUCHER_CODE', text);
  return code;
}

/** Groups a long code in fours for reading. */
export function formatVoucherCode(code) {
  return /^\d{9,}$/.test(code) ? code.replace(/(\d{4})(?=\d)/g, '$1 ') : code;
}
