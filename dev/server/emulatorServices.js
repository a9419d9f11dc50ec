import { initializeApp } from 'firebase-admin/app';
import { PROJECT_ID } from '../settings.js';
import { createDevServices } from './createDevServices.js';

let services;

/** Server services for a script or test that runs handlers in its own process, on the emulators in its environment. */
export function getEmulatorServices() {
  if (!process.env.FIRESTORE_EMULATOR_HOST)
    throw new Error('FIRESTORE_EMULATOR_HOST is not set; run this through an npm script');
  services ??= createDevServices(initializeApp({ projectId: PROJECT_ID }));
  return services;
}
