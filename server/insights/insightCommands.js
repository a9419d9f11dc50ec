import { DomainError } from '../../domain/errors.js';
import { FINANCE_KINDS } from '../../domain/insights/finance.js';
import { insightSchema } from '../../domain/insights/schemas.js';
import { toCents } from '../../domain/money.js';
import { amountSchema, storeIdSchema } from '../../domain/schemas.js';
import { assertAccess } from '../core/authorize.js';
import { loadMonthTotals } from './findFinanceInsights.js';
import { generateAllInsights } from './generateInsights.js';

async function loadUnappliedInsight({ documents, user }, { storeId, insightId }) {
  const insight = await documents.getRequired(`insights/${insightId}`, { storeId });
  if (FINANCE_KINDS.includes(insight.kind)) assertAccess(user, 'payroll.manage');
  if (insight.applied)
    throw new DomainError('INSIGHT_APPLIED', `insight ${insightId} is already applied`, {
      name: insight.appliedByName,
    });
  return insight;
}

/** A distribution is a record beside the sales figures; it changes none of them. */
async function recordDistribution(context, { id, kind, storeId, evidence }, expectedAmount) {
  const { documents, user, now } = context;
  const { month, netRevenue, estimate, parts = [], isFinished = true } = evidence;
  if (!isFinished) throw new DomainError('MONTH_NOT_FINISHED', `month ${month} has not ended`);
  const amount = kind === 'tax_note' ? estimate : netRevenue;
  const { netRevenueCents } = await loadMonthTotals(context, month);
  if (netRevenueCents !== toCents(netRevenue) || amount !== expectedAmount) {
    throw new DomainError(
      'INSIGHT_OUTDATED',
      `insight ${id} has netRevenue ${netRevenue}; the summary has ${netRevenueCents} cents`,
    );
  }
  documents.create(`distributions/${id}`, {
    kind,
    storeId,
    month,
    amount,
    parts,
    appliedAt: now,
    appliedByName: user.name,
  });
}

async function handleApplyInsight(context, input) {
  const insight = await loadUnappliedInsight(context, input);
  if (FINANCE_KINDS.includes(insight.kind)) await recordDistribution(context, insight, input.expectedAmount);
  context.documents.update(`insights/${insight.id}`, {
    applied: true,
    dismissed: false,
    appliedAt: context.now,
    appliedByName: context.user.name,
  });
}

async function handleDismissInsight(context, input) {
  const insight = await loadUnappliedInsight(context, input);
  context.documents.update(`insights/${insight.id}`, { dismissed: true });
}

// The analysis reads weeks of bills, so it runs after the command's transaction and holds no locks.
export const generateInsights = {
  access: 'insight.view',
  schema: storeIdSchema,
  handler: () => ({}),
  complete: (context, { storeId }) => generateAllInsights(context, storeId),
};
export const applyInsight = {
  access: 'insight.view',
  schema: insightSchema.extend({ expectedAmount: amountSchema.optional() }),
  handler: handleApplyInsight,
};
export const dismissInsight = { access: 'insight.view', schema: insightSchema, handler: handleDismissInsight };
