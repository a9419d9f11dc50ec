import { saveDeal, savePackage } from './offerCommands.js';
import { previewPayout, recordPayout, recordVoucherPayout } from './payoutCommands.js';
import { getReceivables, listVouchers } from './platformOrderQueries.js';
import { addVoucher, checkVoucher, correctVoucher, recordCounterVoucher, refundVoucher } from './voucherCommands.js';

export const commands = {
  addVoucher,
  correctVoucher,
  recordCounterVoucher,
  refundVoucher,
  recordPayout,
  recordVoucherPayout,
  saveDeal,
  savePackage,
};
export const queries = { checkVoucher, getReceivables, listVouchers, previewPayout };
