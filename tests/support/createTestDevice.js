import { randomUUID } from 'node:crypto';
import { createSessionCommands } from '../../lib/sessions/createSessionCommands.js';
import { createCommandLog } from '../../lib/sync/createCommandLog.js';
import { createCommandQueue } from '../../lib/sync/createCommandQueue.js';

/** A section of `createUserStorage`, in memory. */
export function createMemoryStorage() {
  const entries = new Map();
  return {
    loadAll: async () => Object.fromEntries([...entries].map(([key, json]) => [key, JSON.parse(json)])),
    has: async (key) => entries.has(key),
    save: async (key, value) => entries.set(key, JSON.stringify(value)),
    remove: async (key) => entries.delete(key),
  };
}

/**
 * The app's real command log, queue and session commands, offline at first. `executeCommand(command)` stands for the
 * API. Two devices with the same `storage` are two browser tabs, or one device before and after a restart.
 */
export async function createTestDevice(testContext, options) {
  const { clock, executeCommand, store, user, storage = createMemoryStorage() } = options;
  let isOnline = false;
  const api = { executeCommand };
  const commandLog = createCommandLog({ storage, storedCommands: await storage.loadAll(), clock, onChange() {} });
  const commandQueue = createCommandQueue({
    commandLog,
    api,
    clock,
    isOnline: () => isOnline,
    runExclusively: (callback) => callback(),
  });
  testContext.after(commandQueue.stop);
  return {
    api,
    storage,
    commandLog,
    commandQueue,
    commands: createSessionCommands({ commandQueue, getNow: clock.getTime, generateId: randomUUID, store, user }),
    listStatuses: () => commandLog.list().map(({ status }) => status),
    goOnline() {
      isOnline = true;
      return commandQueue.replayCommands();
    },
  };
}
