import { readClockSetting } from '../../../dev/fakes/readClockSetting.js';
import { callEmulatorFunction } from '../../../dev/server/callEmulatorFunction.js';

export const EMULATOR_PORTS = JSON.parse(process.env.EMULATOR_PORTS);

/** Friday 8 January 2027, 14:00 in Shanghai. */
export const TEST_START_TIME = Date.parse('2027-01-08T14:00:00+08:00');

// No billed minute passes within a test's timeout, so no result depends on the machine's speed.
const CLOCK_RATE = 0.1;

export function callHarness(action, options) {
  return callEmulatorFunction({ port: EMULATOR_PORTS.functions, name: 'harness', data: { action, ...options } });
}

/**
 * The chain of `createSampleChain`, for screen tests. Its actors (`owner`, `manager`, `cashier`, `coach`,
 * `otherManager`) have `execute` and `query`. Its clock runs slowly from `startTime`, for the server and the app alike.
 */
export async function createTestChain({ startTime = TEST_START_TIME, ...options } = {}) {
  const { accounts, ...chain } = await callHarness('createChain', options);
  const { chainId } = chain;
  let clockSetting;

  async function setTime(timestampMs) {
    clockSetting = { timestampMs, setAt: Date.now(), rate: CLOCK_RATE };
    await callHarness('setClock', { chainId, ...clockSetting });
  }

  function createActor(account) {
    return {
      ...account,
      execute: (name, input) => callHarness('execute', { chainId, userId: account.id, name, input }),
      query: (name, input) => callHarness('query', { chainId, userId: account.id, name, input }),
    };
  }

  const getTime = () => readClockSetting(clockSetting);
  await setTime(startTime);
  return {
    ...chain,
    ...Object.fromEntries(Object.entries(accounts).map(([key, account]) => [key, createActor(account)])),
    clock: { getTime, getUptime: getTime, setTime, advance: (durationMs) => setTime(getTime() + durationMs) },
    documents: {
      get: (path) => callHarness('getDocument', { chainId, path }),
      list: (spec) => callHarness('listDocuments', { chainId, spec }),
    },
  };
}
