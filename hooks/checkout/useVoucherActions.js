import { DomainError } from '../../domain/errors.js';
import { isPositiveAmount, subtractAmount } from '../../domain/money.js';
import { sumPayments } from '../../domain/sessions/payments.js';
import { useSessionCommands } from '../sessions/useSessionCommands';
import { useVoucherPackage } from './useVoucherPackage';

/** Adds and removes vouchers on the Settle screen. One for table time becomes the session's package. */
export function useVoucherActions({ session, amountDue, plan, paymentDraft }) {
  const { setSessionPackage } = useSessionCommands();
  const buildVoucherPackage = useVoucherPackage();
  const packageCode = session.package?.voucherCode;

  function attachPackage(voucher) {
    if (packageCode) throw new DomainError('PACKAGE_VOUCHER_TAKEN', `session ${session.id} has voucher ${packageCode}`);
    if (!session.hasTableTime) {
      throw new DomainError(
        'PACKAGE_NEEDS_TABLE',
        `voucher ${voucher.code} is for table time, which ${session.id} lacks`,
      );
    }
    return setSessionPackage(session, buildVoucherPackage(voucher));
  }

  function addVoucher(voucher) {
    const { code } = voucher;
    if (code === packageCode || paymentDraft.draft.vouchers.some((other) => other.code === code)) {
      throw new DomainError('DUPLICATE_VOUCHER', `voucher ${code} is already on session ${session.id}`);
    }
    if (voucher.packageId) return attachPackage(voucher);
    if (!isPositiveAmount(subtractAmount(amountDue, sumPayments(plan.payments, 'voucher')))) {
      throw new DomainError('NOTHING_LEFT_TO_PAY', `other vouchers already cover amountDue ${amountDue}`);
    }
    return paymentDraft.addVoucher(voucher);
  }

  return {
    addVoucher,
    removeVoucher: (code) =>
      code === packageCode ? setSessionPackage(session, null) : paymentDraft.removeVoucher(code),
  };
}
