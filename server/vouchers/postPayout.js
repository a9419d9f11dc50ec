import { sumAmounts } from '../../domain/money.js';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';

const MAX_VOUCHERS_PER_ENTRY = 200;

/**
 * Marks receivable vouchers of `context.store` as paid out and posts `payout` entries of bounded size.
 * Each of `payouts` is `{ voucher, amount }`, with the voucher read in this transaction and the amount received for it.
 */
export function postPayout(context, { payouts, businessDate }) {
  for (const { voucher, amount } of payouts) {
    context.documents.update(`vouchers/${voucher.id}`, { settledAt: context.now, paidAmount: amount });
  }
  for (let startIndex = 0; startIndex < payouts.length; startIndex += MAX_VOUCHERS_PER_ENTRY) {
    const payments = payouts.slice(startIndex, startIndex + MAX_VOUCHERS_PER_ENTRY).map(({ voucher, amount }) => ({
      method: 'voucher',
      amount,
      voucherCode: voucher.id,
      platform: voucher.platform,
      settleValue: voucher.settleValue,
    }));
    postLedgerEntry(context, {
      kind: 'payout',
      businessDate,
      amount: sumAmounts(payments.map((payment) => payment.amount)),
      payments,
    });
  }
}
