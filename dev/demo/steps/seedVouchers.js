import { buildVoucher } from '../../../domain/vouchers/voucher.js';
import { HOUR_MS } from '../../../domain/time.js';
import { runChainTransaction } from '../../../server/core/chainDocuments.js';

const PACKAGES = {
  oneHour: { name: '1 hour', minutes: 60, price: '50' },
  twoHours: { name: '2 hours', minutes: 120, price: '98' },
  afternoon: { name: 'Afternoon, 4 hours', minutes: 240, price: '168' },
};
const DEALS = [
  { codePrefix: 'MT', name: '¥50 voucher', platform: 'meituan', faceValue: '50.00', settleValue: '41.85' },
  { codePrefix: 'DY', name: '¥100 voucher', platform: 'douyin', faceValue: '100.00', settleValue: '83.60' },
  {
    codePrefix: 'POOL',
    name: 'Pool, 2 hours',
    platform: 'meituan',
    faceValue: '59.90',
    settleValue: '55.71',
    packageKey: 'twoHours',
  },
  {
    codePrefix: 'HOUR',
    name: 'Snooker, 1 hour',
    platform: 'douyin',
    faceValue: '49.90',
    settleValue: '47.40',
    packageKey: 'oneHour',
  },
];
const VOUCHERS_PER_DEAL = 9;

/** Codes are a deal's prefix, the store's number and a serial: MT101 to MT109 at Riverside, MT201 at Old Town. */
function listDealVouchers({ stores, now }, { codePrefix, ...deal }) {
  return Object.values(stores).flatMap((store, storeIndex) =>
    Array.from({ length: VOUCHERS_PER_DEAL }, (_, index) => {
      const code = `${codePrefix}${storeIndex + 1}0${index + 1}`;
      return buildVoucher({ ...deal, deal, code, store, at: now - (index + 1) * 7 * HOUR_MS });
    }),
  );
}

export async function seedVouchers(demo) {
  const { owner } = demo.staff;
  const packageIds = {};
  for (const [key, fields] of Object.entries(PACKAGES)) {
    packageIds[key] = (await owner.execute('savePackage', fields)).packageId;
  }
  for (const { packageKey, ...terms } of DEALS) {
    const deal = { ...terms, packageId: packageIds[packageKey] ?? null };
    const { dealId } = await owner.execute('saveDeal', deal);
    await runChainTransaction(demo.services.firestore, demo.chainId, async (documents) => {
      for (const voucher of listDealVouchers(demo, { ...deal, id: dealId })) {
        documents.create(`vouchers/${voucher.code}`, voucher);
      }
    });
  }
  await owner.execute('refundVoucher', {
    storeId: demo.stores.riverside.id,
    code: 'MT109',
    reason: 'The guest cancelled on Meituan',
  });
}
