import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { callEmulatorFunction } from '../../server/callEmulatorFunction.js';
import { PROJECT_ID } from '../../settings.js';
import { assertInstalled, ROOT_DIRECTORY, SetupError } from './processes.js';

const START_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 500;

function buildConfig({ websocket, ...ports }, host) {
  const emulators = Object.fromEntries(Object.entries(ports).map(([name, port]) => [name, { host, port }]));
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs22' },
    emulators: {
      ...emulators,
      firestore: { ...emulators.firestore, websocketPort: websocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Settings that keep the Firebase CLI and the Admin SDK off the network. */
function buildCliEnvironment(temporaryDirectory) {
  fs.mkdirSync(path.join(temporaryDirectory, 'configstore'));
  fs.writeFileSync(
    path.join(temporaryDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    ...process.env,
    TMPDIR: temporaryDirectory,
    XDG_CONFIG_HOME: temporaryDirectory,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    METADATA_SERVER_DETECTION: 'none',
    FUNCTIONS_EMULATOR_PARALLEL: '1',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}

/** Points this process and its children at the emulators. */
export function setEmulatorEnvironment(ports) {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    EMULATOR_PORTS: JSON.stringify(ports),
  });
}

/** The CLI reports "ready" even when the functions failed to load, so this calls one. */
export async function waitForFunctions(ports, isRunning) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (isRunning() && Date.now() < deadline) {
    const reply = await callEmulatorFunction({
      port: ports.functions,
      name: 'harness',
      data: { action: 'ping' },
    }).catch(() => null);
    if (reply) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new SetupError('The emulators did not start; emulators-debug.log has their output.');
}

/** Starts the Auth, Firestore and Functions emulators and resolves to a function that stops them. */
export async function startEmulators({ configName, ports, host = '127.0.0.1', cliArguments = [], onOutputLine }) {
  assertInstalled('java', '-version', 'Java 17 or later is not on PATH; the Firestore emulator needs it.');
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'baize-'));
  fs.writeFileSync(path.join(ROOT_DIRECTORY, configName), JSON.stringify(buildConfig(ports, host)));

  // The CLI gets its own process group so that Ctrl-C reaches it once; a second signal would abort its data export.
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      configName,
      ...cliArguments,
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: buildCliEnvironment(temporaryDirectory),
      detached: true,
    },
  );
  await once(child, 'spawn').catch(() => {
    throw new SetupError('The Firebase CLI is not on PATH; install it with "npm install --global firebase-tools@14".');
  });
  const exitPromise = once(child, 'exit');
  const logStream = fs.createWriteStream(path.join(ROOT_DIRECTORY, 'emulators-debug.log'));
  let hasLoadFailure = false;
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      logStream.write(`${line}\n`);
      hasLoadFailure ||= line.includes('Failed to load function definition');
      onOutputLine?.(line);
    });
  }

  async function stopEmulators() {
    child.kill('SIGINT');
    await exitPromise;
    fs.rmSync(temporaryDirectory, { recursive: true, force: true });
    fs.rmSync(path.join(ROOT_DIRECTORY, configName), { force: true });
  }

  try {
    await waitForFunctions(ports, () => child.exitCode === null && !hasLoadFailure);
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  setEmulatorEnvironment(ports);
  return stopEmulators;
}
