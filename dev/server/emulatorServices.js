import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { PROJECT_ID } from '../settings.js';
import { createDevServices } from './createDevServices.js';

let emulatorServices;
let isolatedServices;

function createProjectServices(projectId) {
  if (!process.env.FIRESTORE_EMULATOR_HOST)
    throw new Error('FIRESTORE_EMULATOR_HOST is not set; run this through an npm script');
  return createDevServices(initializeApp({ projectId }, projectId), () => {});
}

/** Server services for a script or test that runs handlers in its own process, on the data that the app sees. */
export function getEmulatorServices() {
  emulatorServices ??= createProjectServices(PROJECT_ID);
  return emulatorServices;
}

/**
 * The same with a Firestore project of this process's own. In the emulator a query scans, and inside a transaction
 * locks, every collection with its id, so test files that share a project slow down and abort each other.
 */
export function getIsolatedServices() {
  isolatedServices ??= { ...createProjectServices(`demo-${randomUUID()}`), auth: getEmulatorServices().auth };
  return isolatedServices;
}
