import { createFakeClock } from '../../dev/fakes/createFakeClock.js';
import { loadStaffActor } from '../../dev/server/createActor.js';
import { createSampleChain } from '../../dev/server/createSampleChain.js';
import { createFakeLogger } from '../../dev/fakes/createFakeLogger.js';
import { getIsolatedServices } from '../../dev/server/emulatorServices.js';
import { createChainReader } from '../../server/core/chainDocuments.js';

/** Friday 8 January 2027, 14:00 in Shanghai. */
export const TEST_START_TIME = Date.parse('2027-01-08T14:00:00+08:00');
export const TEST_DATE = '2027-01-08';

/**
 * The chain of `createSampleChain`, with a stopped `clock`, `documents` to read with, and the actors `owner`,
 * `manager`, `cashier`, `coach` and `otherManager`. For the app or a function to see the chain, pass
 * `getEmulatorServices()` as `baseServices`.
 */
export async function createTestChain({
  startTime = TEST_START_TIME,
  baseServices = getIsolatedServices(),
  ...options
} = {}) {
  const clock = createFakeClock(startTime);
  const services = { ...baseServices, clock, logger: createFakeLogger() };
  const { accounts, ...chain } = await createSampleChain(services, options);
  const actorEntries = await Promise.all(
    Object.entries(accounts).map(async ([key, { id }]) => [key, await loadStaffActor(services, chain.chainId, id)]),
  );
  return {
    ...chain,
    ...Object.fromEntries(actorEntries),
    services,
    clock,
    documents: createChainReader(services.firestore, chain.chainId),
  };
}
