import { DomainError } from '../../domain/errors.js';
import { queryPackages } from '../../domain/queries/vouchers.js';
import { useCollection } from '../../hooks/useSubscription';
import { VoucherSheet } from '../vouchers/VoucherSheet';

/** Takes a voucher for table time and calls `onSelect` with the `package` field of a session. */
export function PackageVoucherSheet({ onSelect, onClose }) {
  // Withdrawn packages are included, because a sold voucher is still honoured.
  const packages = useCollection(queryPackages(), { isCached: true }).data ?? [];

  function handleVoucher({ code, faceValue, packageId }) {
    const timedPackage = packages.find(({ id }) => id === packageId);
    if (!timedPackage) throw new DomainError('VOUCHER_NOT_FOR_TABLE_TIME', `voucher ${code} has no package`, { code });
    const { id, name, minutes } = timedPackage;
    return onSelect({ id, name, minutes, price: faceValue, voucherCode: code });
  }

  return <VoucherSheet onVoucher={handleVoucher} onClose={onClose} />;
}
