import { saveDealSchema, savePackageSchema } from '../../domain/vouchers/schemas.js';

async function handleSavePackage({ documents, services }, { packageId, ...fields }) {
  const id = packageId ? (await documents.getRequired(`packages/${packageId}`)).id : services.generateId();
  documents.set(`packages/${id}`, fields);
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
