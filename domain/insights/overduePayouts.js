import { sumAmounts } from '../money.js';
import { DAY_MS } from '../time.js';

export const PAYOUT_DUE_DAYS = 14;

/** `vouchers` are redeemed and not yet paid out. */
export function suggestPayoutFollowUps(vouchers, now) {
  const overdueVouchers = vouchers.filter(({ redeemedAt }) => now - redeemedAt > PAYOUT_DUE_DAYS * DAY_MS);
  return [...new Set(overdueVouchers.map(({ platform }) => platform))].map((platform) => {
    const platformVouchers = overdueVouchers.filter((voucher) => voucher.platform === platform);
    const oldestAt = platformVouchers.reduce((earliest, { redeemedAt }) => Math.min(earliest, redeemedAt), now);
    const evidence = {
      platform,
      voucherCount: platformVouchers.length,
      amount: sumAmounts(platformVouchers.map(({ settleValue }) => settleValue)),
      oldestDays: Math.floor((now - oldestAt) / DAY_MS),
    };
    return { topic: 'overduePayouts', evidence };
  });
}
