import { createApi } from '../../lib/api/createApi.js';
import { createCommandLog } from '../../lib/sync/createCommandLog.js';
import { createCommandQueue } from '../../lib/sync/createCommandQueue.js';
import { createServerClock } from '../../lib/sync/createServerClock.js';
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
export async function startApp({ storage, connection, clock, storedOffsetMs, onOffsetChange, onCommandsChange }) {
  const auth = { currentUser: { getIdToken: connection.refreshToken } };
  const serverClock = createServerClock({ clock, storedOffsetMs, onOffsetChange, onJump() {} });
  const api = createApi(
    { auth, callFunction: connection.callFunction, clock },
    { onClockOffset: serverClock.applySample },
  );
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
    serverClock,
    isOnline: () => connection.isUp,
    runExclusively: (callback) => callback(),
  });
  await recoverInterruptedCommands(commandLog);
  return { api, serverClock, commandLog, commandQueue };
}
