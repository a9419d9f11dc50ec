import { sumShiftMinutes } from '../../domain/attendance/shifts.js';
import { sumAmounts } from '../../domain/money.js';
import { getPayrollLinePath, getPayrollPeriodPath } from '../../domain/payroll/paths.js';
import { sumPayrollLines } from '../../domain/payroll/payrollLine.js';
import { coachServicesSchema, payrollSchema, payslipSchema } from '../../domain/payroll/schemas.js';
import { ACCESS } from '../../domain/permissions.js';
import { queryCoachEntries, queryPayrollLines } from '../../domain/queries/payroll.js';
import { getMonthRange } from '../../domain/time.js';
import { computePayroll } from './computePayroll.js';
import { assertCanReadPay } from './payAccess.js';

function summariseLines(lines) {
  const summaries = lines.map(({ userId, userName, base, commission, deductions, total, baseItems, shifts }) => ({
    id: userId,
    userName,
    base,
    commission,
    deductions,
    total,
    hasBasePay: baseItems.length > 0,
    workedMinutes: sumShiftMinutes(shifts),
  }));
  summaries.sort((left, right) => left.userName.localeCompare(right.userName));
  return { lines: summaries, totals: sumPayrollLines(lines) };
}

async function handleGetPayroll(context, { month }) {
  const { documents } = context;
  const period = await documents.get(getPayrollPeriodPath(month));
  if (period) {
    const lines = await documents.list(queryPayrollLines({ period: month }));
    return { ...summariseLines(lines), period, unpairedShifts: [], refusal: null, dueMonth: null };
  }
  const { lines, unpairedShifts, dueMonth, finalisingError: error } = await computePayroll(context, { month });
  const refusal = error && { reason: error.reason, values: { count: error.values.count ?? null } };
  return { ...summariseLines(lines), period: null, unpairedShifts, refusal, dueMonth };
}

/** `line` is null for a month in which the user was not on the payroll. */
async function handleGetPayslip(context, { month, userId }) {
  assertCanReadPay(context.user, userId);
  const [period, line] = await context.documents.getAll([
    getPayrollPeriodPath(month),
    getPayrollLinePath(month, userId),
  ]);
  if (period) return { line, finalisedAt: period.finalisedAt, isLocked: true };
  const { lines, isLocked } = await computePayroll(context, { month, userId });
  return { line: lines[0] ?? null, finalisedAt: null, isLocked };
}

function toCoachService(entry, coachId) {
  const lines = entry.lines.filter((line) => line.kind === 'coach' && line.refId === coachId);
  return {
    id: entry.id,
    storeId: entry.storeId,
    date: entry.businessDate,
    at: entry.at,
    tableLabel: entry.tableLabel,
    isReversal: entry.kind === 'reversal',
    billedMinutes: lines.reduce((total, line) => total + line.billedMinutes, 0),
    amount: sumAmounts(lines.map((line) => line.amount)),
  };
}

async function handleListCoachServices({ documents, user }, { month, userId, cursor }) {
  assertCanReadPay(user, userId);
  const [period, { items, nextCursor }] = await Promise.all([
    documents.get(getPayrollPeriodPath(month)),
    documents.listPage(queryCoachEntries({ coachId: userId, ...getMonthRange(month) }), { cursor }),
  ]);
  const services = items.map((entry) => ({
    ...toCoachService(entry, userId),
    isAfterFinalising: period !== null && entry.at > period.finalisedAt,
  }));
  return { items: services, nextCursor };
}

export const getPayroll = { access: 'payroll.manage', schema: payrollSchema, handler: handleGetPayroll };
export const getPayslip = { access: ACCESS.staff, schema: payslipSchema, handler: handleGetPayslip };
export const listCoachServices = {
  access: ACCESS.staff,
  schema: coachServicesSchema,
  handler: handleListCoachServices,
};
