import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
export const EXPO_CLI = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');
// These keep the Expo CLI off the internet; the last stops its download of React Native DevTools.
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** A failure that the developer can fix; `runScript` prints its message without a stack. */
export class SetupError extends Error {}

export function assertInstalled(command, versionFlag, message) {
  if (spawnSync(command, [versionFlag], { stdio: 'ignore' }).status !== 0) throw new SetupError(message);
}

/** Runs Node with inherited output and resolves to whether it succeeded. */
export async function runNode(nodeArguments, { cwd = ROOT_DIRECTORY, env = {} } = {}) {
  const child = spawn(process.execPath, nodeArguments, { cwd, stdio: 'inherit', env: { ...process.env, ...env } });
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}

export async function runScript(runMain) {
  try {
    await runMain();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
  process.exit();
}

export function waitForInterrupt() {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}
