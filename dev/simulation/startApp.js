import { createApi } from '../../lib/api/createApi.js';
import { createCommandLog } from '../../lib/sync/createCommandLog.js';
import { createCommandQueue } from '../../lib/sync/createCommandQueue.js';
import { recoverInterruptedCommands } from '../../lib/sync/submitMoneyCommand.js';

/** A storage section in memory. It outlives the app, as the phone's storage does. */
export function createMemoryStorage(entries = []) {
  const jsonByKey = new Map(entries);
  return {
    clone: () => createMemoryStorage(jsonByKey),
    loadAll: async () => Object.fromEntries([...jsonByKey].map(([key, json]) => [key, JSON.parse(json)])),
    has: async (key) => jsonByKey.has(key),
    save: async (key, value) => jsonByKey.set(key, JSON.stringify(value)),
    remove: async (key) => jsonByKey.delete(key),
  };
}

/** The app's own API, command log and queue, started from `storage` as after a launch. */
export async function startApp({ storage, connection, clock, onClockOffset, onCommandsChange }) {
  const auth = { currentUser: { getIdToken: connection.refreshToken } };
  const api = createApi({ auth, callFunction: connection.callFunction, clock }, { onClockOffset });
  const commandLog = createCommandLog({
    storage,
    storedCommands: await storage.loadAll(),
    clock,
    onChange: onCommandsChange,
  });
  const commandQueue = createCommandQueue({
    commandLog,
    api,
    clock,
    isOnline: () => connection.isUp,
    runExclusively: (callback) => callback(),
  });
  await recoverInterruptedCommands(commandLog);
  return { api, commandLog, commandQueue };
}
