import { onSchedule } from 'firebase-functions/scheduler';
import { MINUTE_MS } from '../../domain/time.js';
import { archiveChain } from './archiveChain.js';

const SCHEDULE_OPTIONS = { schedule: 'every day 04:00', timeoutSeconds: 1800, memory: '512MiB', maxInstances: 1 };
const TIME_BUDGET_MS = 25 * MINUTE_MS;

async function archiveAllChains(services) {
  const deadline = performance.now() + TIME_BUDGET_MS;
  const shouldStop = () => performance.now() > deadline;
  for (const { id: chainId } of await services.firestore.collection('chains').listDocuments()) {
    if (shouldStop()) return;
    try {
      services.logger.info(`archived chain ${chainId}`, await archiveChain(services, chainId, { shouldStop }));
    } catch (error) {
      services.logger.error(`archiving chain ${chainId} failed; the next run resumes it`, error);
    }
  }
}

export function createArchiveFunctions(services) {
  return { archiveHistory: onSchedule(SCHEDULE_OPTIONS, () => archiveAllChains(services)) };
}
