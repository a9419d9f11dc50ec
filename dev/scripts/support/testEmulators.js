import fs from 'node:fs';
import path from 'node:path';
import { DEV_PORTS } from '../../settings.js';
import { findFreePorts } from './ports.js';
import { ROOT_DIRECTORY, waitForInterrupt } from './processes.js';
import { setEmulatorEnvironment, startEmulators, waitForFunctions } from './startEmulators.js';

/** `npm run emulators` records its ports here while it runs. */
export const SHARED_PORTS_PATH = path.join(ROOT_DIRECTORY, 'firebase.dev.ports.json');

/** Empty emulators on free loopback ports, so that they can run beside `npm run dev`. */
export async function startTestEmulators() {
  const ports = await findFreePorts(Object.keys(DEV_PORTS));
  return { ports, stopEmulators: await startEmulators({ configName: `firebase.dev.${process.pid}.json`, ports }) };
}

async function findSharedPorts() {
  if (!fs.existsSync(SHARED_PORTS_PATH)) return null;
  const ports = JSON.parse(fs.readFileSync(SHARED_PORTS_PATH, 'utf8'));
  const isListening = await fetch(`http://127.0.0.1:${ports.firestore}`).then(Boolean, () => false);
  return isListening ? ports : null;
}

/** Runs `callback(ports)` on the emulators of `npm run emulators` if they are up, and otherwise on new ones. */
export async function runWithEmulators(callback) {
  const sharedPorts = await findSharedPorts();
  if (sharedPorts) {
    await waitForFunctions(sharedPorts, () => true);
    setEmulatorEnvironment(sharedPorts);
    return callback(sharedPorts);
  }
  const { ports, stopEmulators } = await startTestEmulators();
  const interruptPromise = waitForInterrupt().then(() => (process.exitCode = 1));
  try {
    return await Promise.race([callback(ports), interruptPromise]);
  } finally {
    await stopEmulators();
  }
}
