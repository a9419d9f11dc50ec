import { DomainError } from '../../domain/errors.js';
import { applyPricesAt } from '../../domain/priceHistory.js';
import { loadUsableVoucher } from './loadUsableVoucher.js';

/** A sold voucher is honoured also after its package is withdrawn, and is billed at its face value. */
async function loadVoucherPackage(context, voucherCode) {
  const { code, packageId, faceValue } = await loadUsableVoucher(context, voucherCode);
  if (!packageId) throw new DomainError('VOUCHER_NOT_FOR_TABLE_TIME', `voucher ${code} has no packageId`, { code });
  const { id, name, minutes } = await context.documents.getRequired(`packages/${packageId}`);
  return { id, name, minutes, price: faceValue, voucherCode: code };
}

/** The `package` field of a session, or null when neither `packageId` nor `voucherCode` is given. */
export async function loadSessionPackage(context, { packageId, voucherCode, occurredAt = context.now }) {
  if (voucherCode) return loadVoucherPackage(context, voucherCode);
  if (!packageId) return null;
  const { id, name, minutes, price, active } = applyPricesAt(
    await context.documents.getRequired(`packages/${packageId}`),
    occurredAt,
  );
  if (!active) throw new DomainError('PACKAGE_WITHDRAWN', `package ${id} is not active`, { name });
  return { id, name, minutes, price, voucherCode: null };
}
