import { DomainError } from '../../domain/errors.js';
import { queryPackages } from '../../domain/queries/vouchers.js';
import { useCollection } from '../useSubscription';

/** Returns `buildVoucherPackage(voucher)`: the `package` field that a checked voucher for table time gives a session. */
export function useVoucherPackage() {
  // Withdrawn packages are included, because their vouchers are still honoured.
  const packages = useCollection(queryPackages(), { isCached: true }).data ?? [];

  return function buildVoucherPackage({ code, faceValue, packageId, dealName }) {
    if (!packageId) throw new DomainError('VOUCHER_NOT_FOR_TABLE_TIME', `voucher ${code} has no package`, { code });
    // Until `packages` has loaded these are provisional; the server reads its own record.
    const { name = dealName, minutes = 0 } = packages.find(({ id }) => id === packageId) ?? {};
    return { id: packageId, name, minutes, price: faceValue, voucherCode: code };
  };
}
