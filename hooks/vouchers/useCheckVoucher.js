import { DomainError } from '../../domain/errors.js';
import { parseVoucherCode } from '../../domain/vouchers/voucherCode.js';
import { useRuntime } from '../../providers/AccountProvider';
import { useStaff } from '../../providers/StaffContext';

/** Returns `checkVoucher(text)`, which resolves to the usable voucher of the selected store or rejects with the cause. */
export function useCheckVoucher() {
  const { api, isOnline } = useRuntime();
  const { store } = useStaff();
  return async function checkVoucher(text) {
    const code = parseVoucherCode(text);
    if (!isOnline()) throw new DomainError('CONNECTION_NEEDED', 'checkVoucher needs a connection');
    return api.executeQuery('checkVoucher', { storeId: store.id, code });
  };
}
