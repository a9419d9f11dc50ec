import { DomainError } from '../../domain/errors.js';
import { parseVoucherCode } from '../../domain/vouchers/voucherCode.js';

async function getStoreName({ documents, store }, storeId) {
  return storeId === store.id ? store.name : (await documents.getRequired(`stores/${storeId}`)).name;
}

/** The unused voucher `codeText` of `context.store`. Each cause for which it cannot pay has its own reason. */
export async function loadUsableVoucher(context, codeText) {
  const code = parseVoucherCode(codeText ?? '');
  const voucher = await context.documents.get(`vouchers/${code}`);
  if (!voucher) throw new DomainError('VOUCHER_UNKNOWN', `voucher ${code} does not exist`, { code });

  const storeName = await getStoreName(context, voucher.storeId);
  if (voucher.status === 'redeemed') {
    throw new DomainError('ALREADY_REDEEMED', `voucher ${code} was redeemed by session ${voucher.sessionId}`, {
      code,
      storeName,
      redeemedAt: voucher.redeemedAt,
    });
  }
  if (voucher.status === 'refunded') throw new DomainError('VOUCHER_REFUNDED', `voucher ${code} is refunded`, { code });
  if (voucher.storeId !== context.store.id) {
    throw new DomainError('VOUCHER_OTHER_STORE', `voucher ${code} belongs to store ${voucher.storeId}`, {
      code,
      storeName,
    });
  }
  return { ...voucher, code };
}
