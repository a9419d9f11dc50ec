import { z } from 'zod';
import { compareAmounts } from '../money.js';
import {
  amountSchema,
  cursorSchema,
  dateSchema,
  idSchema,
  monthSchema,
  positiveAmountSchema,
  reasonSchema,
} from '../schemas.js';

export const PAY_BASES = ['monthly', 'hourly'];
export const COMMISSION_BASES = ['service_hours', 'service_revenue'];

const periodSchema = monthSchema.refine((month) => month >= '2000-01' && month < '2200-01', 'INVALID_VALUE');

export const saveCoachSchema = z.object({ userId: idSchema, rate: amountSchema, active: z.boolean().default(true) });

export const saveBasePaySchema = z.object({
  userId: idSchema,
  basis: z.enum(PAY_BASES),
  amount: amountSchema,
  effectiveDate: dateSchema,
});

export const removeBasePaySchema = z.object({ userId: idSchema, effectiveDate: dateSchema });

/** A null `coachId` names the chain's default rule. */
export const saveCommissionRuleSchema = z
  .object({ coachId: idSchema.nullable().default(null), basis: z.enum(COMMISSION_BASES), rate: amountSchema })
  .refine(({ basis, rate }) => basis !== 'service_revenue' || compareAmounts(rate, 100) <= 0, {
    path: ['rate'],
    message: 'COMMISSION_OVER_100',
    when: ({ issues }) => issues.length === 0,
  });

export const removeCommissionRuleSchema = z.object({ coachId: idSchema.nullable().default(null) });

export const addDeductionSchema = z.object({
  userId: idSchema,
  month: periodSchema,
  amount: positiveAmountSchema,
  reason: reasonSchema,
});

export const removeDeductionSchema = z.object({ deductionId: idSchema });
export const payrollSchema = z.object({ month: periodSchema });
export const finalisePayrollSchema = payrollSchema.extend({ expectedTotal: z.string().regex(/^-?\d{1,12}\.\d{2}$/) });
export const payslipSchema = payrollSchema.extend({ userId: idSchema });
export const coachServicesSchema = payslipSchema.extend({ cursor: cursorSchema });
export const paySettingsSchema = z.object({ userId: idSchema });
