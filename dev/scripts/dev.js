import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEMO_STAFF } from '../demo/demoStaff.js';
import { seedDemoChain } from '../demo/seedDemoChain.js';
import { DEMO_PASSWORD, DEV_PORTS, EXPO_PORT } from '../settings.js';
import { assertPortsFree } from './support/ports.js';
import { EXPO_CLI, EXPO_ENVIRONMENT, ROOT_DIRECTORY, runScript, waitForInterrupt } from './support/processes.js';
import { startEmulators } from './support/startEmulators.js';
import { watchServerCode } from './support/watchServerCode.js';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');
// The fake e-mail and SMS services start their output with these tags.
const MESSAGE_LINE = /\[(e-mail|sms)\].*/;

function printMessageLine(line) {
  const [message] = MESSAGE_LINE.exec(line) ?? [];
  if (message) console.log(message);
}

function printLogins() {
  console.log(`\nTest logins (password ${DEMO_PASSWORD}); one-time codes are printed here.`);
  for (const { roleId, email, phone } of Object.values(DEMO_STAFF))
    console.log(`  ${roleId.padEnd(8)} ${email.padEnd(24)} ${phone}`);
  console.log();
}

function startExpo(isLocalhost) {
  return spawn(
    process.execPath,
    [EXPO_CLI, 'start', '--go', '--port', String(EXPO_PORT), ...(isLocalhost ? ['--localhost'] : [])],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      stdio: 'inherit',
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    },
  );
}

await runScript(async () => {
  const { values } = parseArgs({ options: { localhost: { type: 'boolean' } } });
  const host = values.localhost ? '127.0.0.1' : '0.0.0.0';
  await assertPortsFree([...Object.values(DEV_PORTS), EXPO_PORT], host);

  console.log('Starting the Firebase emulators...');
  const interruptPromise = waitForInterrupt();
  const importArguments = fs.existsSync(DATA_DIRECTORY) ? ['--import', DATA_DIRECTORY] : [];
  const stopEmulators = await startEmulators({
    configName: 'firebase.dev.local.json',
    ports: DEV_PORTS,
    host,
    cliArguments: [...importArguments, '--export-on-exit', DATA_DIRECTORY],
    onOutputLine: printMessageLine,
  });
  try {
    await seedDemoChain();
    watchServerCode();
    printLogins();
    const expoProcess = startExpo(values.localhost);
    await Promise.race([once(expoProcess, 'exit'), interruptPromise]);
    expoProcess.kill('SIGINT');
  } finally {
    console.log('Saving the data and stopping the emulators...');
    await stopEmulators();
  }
});
