import { useVoucherPackage } from '../../hooks/checkout/useVoucherPackage';
import { VoucherSheet } from '../vouchers/VoucherSheet';

/** Takes a voucher for table time and calls `onSelect` with the `package` field of a session. */
export function PackageVoucherSheet({ onSelect, onClose }) {
  const buildVoucherPackage = useVoucherPackage();
  return <VoucherSheet onVoucher={(voucher) => onSelect(buildVoucherPackage(voucher))} onClose={onClose} />;
}
