import { onSchedule } from 'firebase-functions/scheduler';
import { queryFinanceSettings } from '../../domain/queries/insights.js';
import { createChainReader } from '../core/chainDocuments.js';
import { generateFinanceInsights } from './generateInsights.js';

/** Brings a chain's split proposals and tax notes up to date, which adds those of a month that has just ended. */
export async function proposeMonthlyFinance(services, chainId) {
  const context = {
    services,
    chainId,
    now: await services.clock.getTime(chainId),
    documents: createChainReader(services.firestore, chainId),
  };
  for await (const { storeId } of context.documents.scan(queryFinanceSettings())) {
    await generateFinanceInsights(context, storeId, { keepsDismissed: true });
  }
}

export function createInsightFunctions(services) {
  return {
    proposeMonthlyFinance: onSchedule({ schedule: 'every 24 hours', timeoutSeconds: 540 }, async () => {
      for (const { id } of await services.firestore.collection('chains').listDocuments())
        await proposeMonthlyFinance(services, id);
    }),
  };
}
