import { createChainReader } from '../../server/core/chainDocuments.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { loadStaffActor } from '../server/createActor.js';
import { getEmulatorServices } from '../server/emulatorServices.js';
import { DEMO_CHAIN_ID } from '../settings.js';
import { DEMO_STAFF, DEMO_STORE_NAMES } from './demoStaff.js';

/**
 * The demo chain as seed steps and scenes use it: `staff` and `stores` by the keys in demoStaff.js, `documents` to read
 * with, and `clock`, which starts at `now` and can be set to run commands in the past.
 */
export async function loadDemoChain(now = Date.now()) {
  const clock = createFakeClock(now);
  const services = { ...getEmulatorServices(), clock };
  const documents = createChainReader(services.firestore, DEMO_CHAIN_ID);
  const [users, storeDocuments] = await Promise.all([
    documents.list({ path: 'users' }),
    documents.list({ path: 'stores' }),
  ]);
  const staff = {};
  for (const [key, { email }] of Object.entries(DEMO_STAFF)) {
    staff[key] = await loadStaffActor(services, DEMO_CHAIN_ID, users.find((user) => user.email === email).id);
  }
  const stores = Object.fromEntries(
    Object.entries(DEMO_STORE_NAMES).map(([key, name]) => [key, storeDocuments.find((store) => store.name === name)]),
  );
  return { chainId: DEMO_CHAIN_ID, now, clock, services, documents, staff, stores };
}
