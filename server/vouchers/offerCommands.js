import { buildPriceHistory } from '../../domain/priceHistory.js';
import { saveDealSchema, savePackageSchema } from '../../domain/vouchers/schemas.js';

async function handleSavePackage({ documents, services, now }, { packageId, ...fields }) {
  const previous = packageId ? await documents.getRequired(`packages/${packageId}`) : null;
  const id = packageId ?? services.generateId();
  const priceHistory = buildPriceHistory(previous, { price: fields.price, minutes: fields.minutes }, now);
  documents.set(`packages/${id}`, { ...fields, priceHistory });
  return { packageId: id };
}

/** Vouchers copy a deal's values when they are added, so an edit changes none of them. */
async function handleSaveDeal({ documents, services }, { dealId, ...fields }) {
  if (fields.packageId) await documents.getRequired(`packages/${fields.packageId}`);
  const id = dealId ? (await documents.getRequired(`deals/${dealId}`)).id : services.generateId();
  documents.set(`deals/${id}`, fields);
  return { dealId: id };
}

export const savePackage = { access: 'promotion.manage', schema: savePackageSchema, handler: handleSavePackage };
export const saveDeal = { access: 'voucher.manage', schema: saveDealSchema, handler: handleSaveDeal };
