import { createChainReader } from '../../server/core/chainDocuments.js';
import { createCallable } from '../../server/core/createCallable.js';
import { loadStaffActor } from '../server/createActor.js';
import { createSampleChain } from '../server/createSampleChain.js';

/** Lets screen tests, which cannot load the Admin SDK, arrange and inspect data. It exists in the emulator only. */
export function createHarnessFunction(services) {
  const actions = {
    ping: () => ({}),
    createChain: (options) => createSampleChain(services, options),
    setClock: ({ chainId, ...setting }) => services.clock.saveSetting(chainId, setting),
    execute: async ({ chainId, userId, name, input }) =>
      (await loadStaffActor(services, chainId, userId)).execute(name, input),
    query: async ({ chainId, userId, name, input }) =>
      (await loadStaffActor(services, chainId, userId)).query(name, input),
    getDocument: ({ chainId, path }) => createChainReader(services.firestore, chainId).get(path),
    listDocuments: ({ chainId, spec }) => createChainReader(services.firestore, chainId).list(spec),
    // The baseline of the settleLatencyRatio benchmark.
    readAndWrite: ({ path }) =>
      services.firestore.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(services.firestore.doc(path));
        transaction.set(snapshot.ref, { writeCount: (snapshot.get('writeCount') ?? 0) + 1 });
        return {};
      }),
  };
  return createCallable(({ data: { action, ...options } }) => actions[action](options));
}
