import { FINANCE_KINDS } from '../../domain/insights/finance.js';
import { queryInsights } from '../../domain/queries/insights.js';
import { getStoreDate } from '../../domain/time.js';
import { runChainTransaction } from '../core/chainDocuments.js';
import { findFinanceInsights } from './findFinanceInsights.js';
import { findSuggestions } from './findSuggestions.js';
import { loadStaffActivity } from './loadStaffActivity.js';

async function loadStoreContext(context, storeId) {
  const store = await context.documents.getRequired(`stores/${storeId}`);
  return { ...context, store, today: getStoreDate(store, context.now) };
}

/** Replaces the store's unapplied insights of `kinds`. An applied one is never changed. */
function replaceInsights({ services, chainId, store, now }, { kinds, insights, keepsDismissed = false }) {
  const identifiedInsights = insights.map((insight) => ({ id: services.generateId(), ...insight }));
  return runChainTransaction(services.firestore, chainId, async (documents) => {
    const [unappliedInsights, existingInsights] = await Promise.all([
      documents.list(queryInsights({ storeId: store.id, applied: false })),
      documents.getAll(identifiedInsights.map(({ id }) => `insights/${id}`)),
    ]);
    for (const { id, kind } of unappliedInsights) {
      if (kinds.includes(kind) && !identifiedInsights.some((insight) => insight.id === id))
        documents.delete(`insights/${id}`);
    }
    identifiedInsights.forEach(({ id, ...insight }, index) => {
      const existing = existingInsights[index];
      if (existing?.applied || (keepsDismissed && existing?.dismissed)) return;
      // Lists sort by createdAt, latest first, so the index keeps the order of one generation.
      documents.set(`insights/${id}`, {
        ...insight,
        storeId: store.id,
        createdAt: now - index,
        applied: false,
        dismissed: false,
        appliedAt: null,
        appliedByName: null,
      });
    });
  });
}

export async function generateAllInsights(baseContext, storeId) {
  const context = await loadStoreContext(baseContext, storeId);
  const activity = await loadStaffActivity(context);
  const [suggestions, financeInsights] = await Promise.all([
    findSuggestions(context, activity),
    findFinanceInsights(context),
  ]);
  const staff = activity.staff.map(({ canReverse, ...person }) => person);
  const performanceInsights =
    staff.length > 0 ? [{ kind: 'performance', topic: 'performance', evidence: { ...activity.range, staff } }] : [];
  await replaceInsights(context, {
    kinds: ['suggestion', 'performance', ...FINANCE_KINDS],
    insights: [
      ...suggestions.map((suggestion) => ({ kind: 'suggestion', ...suggestion })),
      ...financeInsights,
      ...performanceInsights,
    ],
  });
}

export async function generateFinanceInsights(baseContext, storeId, { keepsDismissed } = {}) {
  const context = await loadStoreContext(baseContext, storeId);
  await replaceInsights(context, {
    kinds: FINANCE_KINDS,
    insights: await findFinanceInsights(context),
    keepsDismissed,
  });
}
