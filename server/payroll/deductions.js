import { addDeductionSchema, removeDeductionSchema } from '../../domain/payroll/schemas.js';
import { assertCanEditPay, assertMonthUnlocked } from './payAccess.js';

async function handleAddDeduction({ documents, services, user, now }, deduction) {
  assertCanEditPay(user, deduction.userId);
  await documents.getRequired(`users/${deduction.userId}`);
  await assertMonthUnlocked(documents, deduction.month);
  const deductionId = services.generateId();
  documents.create(`payDeductions/${deductionId}`, { ...deduction, byUserId: user.id, byUserName: user.name, at: now });
  return { deductionId };
}

async function handleRemoveDeduction({ documents, user, auditDetails }, { deductionId }) {
  const { userId, month } = await documents.getRequired(`payDeductions/${deductionId}`);
  assertCanEditPay(user, userId);
  await assertMonthUnlocked(documents, month);
  Object.assign(auditDetails, { userId, month });
  documents.delete(`payDeductions/${deductionId}`);
}

export const addDeduction = {
  access: 'payroll.manage',
  schema: addDeductionSchema,
  handler: handleAddDeduction,
  getAuditInput: ({ userId, month }) => ({ userId, month }),
};
export const removeDeduction = {
  access: 'payroll.manage',
  schema: removeDeductionSchema,
  handler: handleRemoveDeduction,
};
