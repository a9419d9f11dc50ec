import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatVoucherCode, parseVoucherCode } from '../../domain/vouchers/voucherCode.js';

const ACCEPTED_CODES = [
  ['spaces, hyphens and letter case are ignored', ' mt-12 34 ', 'MT1234'],
  ['leading zeros count', '001234567890', '001234567890'],
  ['full-width digits are read as digits', '１２３４', '1234'],
  ['a link gives the code in its parameter', 'https://shop.test/v?id=7&coupon_code=0012-34#top', '001234'],
  ['a code with an E among its digits is not taken for a rounded number', '1E17', '1E17'],
];
for (const [title, text, expectedCode] of ACCEPTED_CODES) {
  test(title, () => assert.equal(parseVoucherCode(text), expectedCode));
}

const REFUSED_CODES = [
  ['https://shop.test/deal/8841', 'VOUCHER_LINK_WITHOUT_CODE'],
  ['https://shop.test/deal?zipcode=310000', 'VOUCHER_LINK_WITHOUT_CODE'],
  ['1.23457E+17', 'CODE_ROUNDED'],
  ['1,23457e+17', 'CODE_ROUNDED'],
  ['members/1', 'INVALID_VOUCHER_CODE'],
  [' - ', 'INVALID_VOUCHER_CODE'],
  ['1'.repeat(41), 'INVALID_VOUCHER_CODE'],
];
for (const [text, reason] of REFUSED_CODES) {
  test(`"${text}" is refused with ${reason}`, () => assert.throws(() => parseVoucherCode(text), { reason }));
}

test('a long number is shown in groups of four', () => {
  assert.equal(formatVoucherCode('0012345678901'), '0012 3456 7890 1');
});
