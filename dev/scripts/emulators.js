// Keeps the test emulators running. Tests, screenshots and benchmarks then use them and skip the start-up.
import fs from 'node:fs';
import { runScript, waitForInterrupt } from './support/processes.js';
import { SHARED_PORTS_PATH, startTestEmulators } from './support/testEmulators.js';
import { watchServerCode } from './support/watchServerCode.js';

await runScript(async () => {
  const { ports, stopEmulators } = await startTestEmulators();
  fs.writeFileSync(SHARED_PORTS_PATH, JSON.stringify(ports));
  watchServerCode();
  console.log(`Test emulators are running (pid ${process.pid}). Press Ctrl-C to stop them.`);
  await waitForInterrupt();
  fs.rmSync(SHARED_PORTS_PATH);
  await stopEmulators();
});
