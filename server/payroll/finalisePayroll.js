import { DomainError } from '../../domain/errors.js';
import { getPayrollBalancePath, getPayrollLinePath, getPayrollPeriodPath } from '../../domain/payroll/paths.js';
import { hasPayActivity, sumPayrollLines } from '../../domain/payroll/payrollLine.js';
import { finalisePayrollSchema } from '../../domain/payroll/schemas.js';
import { createChainReader } from '../core/chainDocuments.js';
import { notifyUsers } from '../notifications/notify.js';
import { computePayroll } from './computePayroll.js';
import { assertMonthUnlocked } from './payAccess.js';

async function handleFinalisePayroll(context, { month, expectedTotal }) {
  const { documents, services, chainId, user, now } = context;
  await assertMonthUnlocked(documents, month);
  // Read outside the transaction, so that no sale waits for payroll. The next period picks up what this one misses.
  const reader = createChainReader(services.firestore, chainId);
  const payroll = await computePayroll({ documents: reader, now }, { month });
  if (payroll.finalisingError) throw payroll.finalisingError;
  const totals = sumPayrollLines(payroll.lines);
  if (totals.total !== expectedTotal) {
    throw new DomainError('PAYROLL_CHANGED', `total ${totals.total} does not equal expectedTotal ${expectedTotal}`, {
      amount: totals.total,
    });
  }

  documents.create(getPayrollPeriodPath(month), {
    month,
    totals,
    finalisedAt: now,
    finalisedBy: user.id,
    finalisedByName: user.name,
  });
  for (const line of payroll.lines) documents.create(getPayrollLinePath(month, line.userId), line);
  documents.create(getPayrollBalancePath(month), { byUser: payroll.balancesByUser });
  for (const revision of payroll.revisions) {
    documents.update(getPayrollBalancePath(revision.month), { [`byUser.${revision.userId}.paid`]: revision.earned });
  }

  const paidUserIds = payroll.lines.filter(hasPayActivity).map((line) => line.userId);
  context.afterCommit((committedContext) =>
    notifyUsers(committedContext, paidUserIds, { messageKey: 'payslipReady', route: `/my-pay?month=${month}` }),
  );
}

export const finalisePayroll = {
  access: 'payroll.manage',
  schema: finalisePayrollSchema,
  handler: handleFinalisePayroll,
  getAuditInput: ({ month }) => ({ month }),
};
