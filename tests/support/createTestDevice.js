import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../../dev/simulation/startApp.js';
import { createSessionCommands } from '../../lib/sessions/createSessionCommands.js';
import { createCommandLog } from '../../lib/sync/createCommandLog.js';
import { createCommandQueue } from '../../lib/sync/createCommandQueue.js';
import { createServerClock } from '../../lib/sync/createServerClock.js';

/** A device's clock beside the true `clock`. Its uptime ignores `shiftClock` and, as on Android, stops during `sleep`. */
function createDeviceClock(clock, initialErrorMs) {
  let errorMs = initialErrorMs;
  let sleptMs = 0;
  return {
    getTime: () => clock.getTime() + errorMs,
    getUptime: () => clock.getTime() - sleptMs,
    shiftClock(durationMs) {
      errorMs += durationMs;
    },
    sleep(durationMs) {
      clock.advance(durationMs);
      sleptMs += durationMs;
    },
  };
}

/**
 * The app's real command log, queue and session commands, offline at first. `executeCommand(command)` stands for the
 * API. Two devices with the same `storage` are two browser tabs, or one device before and after a restart.
 */
export async function createTestDevice(testContext, options) {
  const { clock: trueClock, clockErrorMs = 0, executeCommand, store, user, storage = createMemoryStorage() } = options;
  let isOnline = false;
  const { shiftClock, sleep, ...clock } = createDeviceClock(trueClock, clockErrorMs);
  const serverClock = createServerClock({ clock, onOffsetChange() {}, onJump() {} });
  const executeQuery = async () =>
    serverClock.applySample({ offsetMs: trueClock.getTime() - clock.getTime(), marginMs: 0 });
  const api = { executeCommand, executeQuery };
  const commandLog = createCommandLog({ storage, storedCommands: await storage.loadAll(), clock, onChange() {} });
  const commandQueue = createCommandQueue({
    commandLog,
    api,
    clock,
    serverClock,
    isOnline: () => isOnline,
    runExclusively: (callback) => callback(),
  });
  testContext.after(commandQueue.stop);
  return {
    api,
    serverClock,
    shiftClock,
    sleep,
    storage,
    commandLog,
    commandQueue,
    commands: createSessionCommands({ commandQueue, serverClock, generateId: randomUUID, store, user }),
    listStatuses: () => commandLog.list().map(({ status }) => status),
    goOnline() {
      isOnline = true;
      return commandQueue.replayCommands();
    },
  };
}
