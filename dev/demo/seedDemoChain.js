import { getEmulatorServices } from '../server/emulatorServices.js';
import { PROJECT_ID } from '../settings.js';
import { loadDemoChain } from './loadDemoChain.js';
import { seedHalls } from './seedHalls.js';
import { seedAttendance } from './steps/seedAttendance.js';
import { seedBills } from './steps/seedBills.js';
import { seedClosing } from './steps/seedClosing.js';
import { seedGoods } from './steps/seedGoods.js';
import { seedHistory } from './steps/seedHistory.js';
import { seedMembers } from './steps/seedMembers.js';
import { seedOpenTables } from './steps/seedOpenTables.js';
import { seedPay } from './steps/seedPay.js';
import { seedVouchers } from './steps/seedVouchers.js';
import { seedBookings } from './steps/seedBookings.js';
import { seedInsights } from './steps/seedInsights.js';

const SEED_STEPS = [
  seedGoods,
  seedMembers,
  seedPay,
  seedVouchers,
  seedHistory,
  seedBills,
  seedOpenTables,
  seedBookings,
  seedAttendance,
  seedClosing,
  seedInsights,
];

async function clearEmulators() {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  await fetch(`http://${FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`, {
    method: 'DELETE',
  });
  await fetch(`http://${FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/accounts`, {
    method: 'DELETE',
  });
}

/** Seeds the emulators unless an earlier seeding finished. An interrupted one is cleared and done again. */
export async function seedDemoChain({ shouldReplace = false } = {}) {
  const services = getEmulatorServices();
  const markerReference = services.firestore.doc('devSeeds/demo');
  if (!shouldReplace && (await markerReference.get()).exists) return;

  console.log('Seeding the demo chain...');
  const now = Date.now();
  await clearEmulators();
  await seedHalls(services, now);
  for (const runStep of SEED_STEPS) await runStep(await loadDemoChain(now));
  await markerReference.set({ seededAt: now });
}
