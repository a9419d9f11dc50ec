import { DomainError } from '../../domain/errors.js';
import { queryUnsettledSessions } from '../../domain/queries/core.js';
import { DAY_MS, MINUTE_MS } from '../../domain/time.js';
import { createSessionCommands } from '../../lib/sessions/createSessionCommands.js';
import { listRedundantCommands, projectSessions } from '../../lib/sync/projectSessions.js';
import { listActions } from './actions/index.js';
import { createCommandSender } from './createCommandSender.js';
import { createConnection } from './createConnection.js';
import { createMemoryStorage, startApp } from './startApp.js';

const CLOCK_ERRORS_MS = [0, 20_000, -7 * MINUTE_MS, 45 * MINUTE_MS, -DAY_MS, 400 * DAY_MS];
const CHANCE = { offlineSpell: 0.03, restart: 0.03, clockChange: 0.015, staleSnapshot: 0.1 };
const DISMISSED_STATUSES = ['rejected', 'confirmed', 'failed'];

/** One staff member's phone. It acts only during `runTurn`, and is unreachable between turns. */
export function createDevice({ environment, server, journal, random, user, store, onSnapshot }) {
  let storage = createMemoryStorage();
  let app = null;
  let snapshot = null;
  let offlineTurnCount = 0;
  let clockErrorMs = random.pick(CLOCK_ERRORS_MS);
  let storedOffsetMs = 0;
  const clock = { getTime: () => environment.clock.getTime() + clockErrorMs, getUptime: environment.clock.getTime };
  const connection = createConnection({ environment, server, journal, random, userId: user.id, onKill: killApp });
  const sender = createCommandSender({ journal, generateId: random.generateId });

  /** Whatever the killed app still writes goes to storage that is thrown away. */
  function killApp() {
    app?.commandQueue.stop();
    app = null;
    storage = storage.clone();
  }

  function injectFaults() {
    if (random.chance(CHANCE.restart)) {
      journal.countFault('restart');
      killApp();
    }
    if (random.chance(CHANCE.clockChange)) {
      journal.countFault('clockChange');
      clockErrorMs = random.pick(CLOCK_ERRORS_MS);
    }
    if (snapshot && offlineTurnCount === 0 && random.chance(CHANCE.offlineSpell)) {
      journal.countFault('offlineSpell');
      offlineTurnCount = random.integer(2, 8);
    }
  }

  /** The listener sometimes lags, so the user acts on bills that have changed. */
  async function refreshSnapshot({ commandLog }) {
    if (snapshot && (!connection.isUp || random.chance(CHANCE.staleSnapshot))) return;
    const [sessions, tables, goods] = await Promise.all([
      environment.documents.list(queryUnsettledSessions({ storeId: store.id })),
      environment.documents.getAll(store.tableIds.map((id) => `tables/${id}`)),
      environment.documents.getAll(environment.goodsIds.map((id) => `goods/${id}`)),
    ]);
    snapshot = { sessions, tables, goods };
    onSnapshot(sessions);
    const dismissedCommands = [
      ...listRedundantCommands(sessions, commandLog.list(), clock.getTime()),
      ...commandLog.list().filter(({ status }) => DISMISSED_STATUSES.includes(status)),
    ];
    for (const { requestId } of dismissedCommands) await commandLog.remove(requestId);
  }

  /** What the user sees and can do. */
  function buildView(currentApp) {
    const queuedCommands = currentApp.commandLog
      .list()
      .filter(({ status }) => ['pending', 'acknowledged'].includes(status));
    const { serverClock } = currentApp;
    const { commandQueue, ...sendFunctions } = sender.bindApp(currentApp);
    return {
      ...snapshot,
      ...sendFunctions,
      environment,
      journal,
      random,
      store,
      getNow: serverClock.getNow,
      sessions: projectSessions(snapshot.sessions, queuedCommands),
      sessionCommands: createSessionCommands({ commandQueue, serverClock, generateId: random.generateId, store, user }),
    };
  }

  async function runRandomAction(currentApp) {
    const availableActions = listActions(user.roleId).filter(({ isQueued }) => isQueued || connection.isUp);
    const action = random.pickWeighted(availableActions);
    if (!action) return;
    try {
      await action.runAction(buildView(currentApp));
    } catch (error) {
      // The app itself refuses a change that contradicts the bill on screen, and stores nothing.
      if (!(error instanceof DomainError)) throw error;
    }
    await currentApp.commandQueue.replayCommands();
    if (!action.isQueued) await refreshSnapshot(currentApp);
  }

  async function syncWithServer() {
    app ??= await startApp({
      storage,
      connection,
      clock,
      storedOffsetMs,
      onOffsetChange: (offsetMs) => (storedOffsetMs = offsetMs),
      onCommandsChange: sender.recordOutcomes,
    });
    const currentApp = app;
    // The app measures its clock offset whenever it connects; a user without access is refused.
    if (connection.isUp) await Promise.allSettled([currentApp.api.executeQuery('getServerTime')]);
    // A reconnect and a foreground event may start the replay together.
    await Promise.all([currentApp.commandQueue.replayCommands(), currentApp.commandQueue.replayCommands()]);
    if (connection.isUp) await sender.retryUnanswered(currentApp);
    return currentApp;
  }

  return {
    async runTurn() {
      injectFaults();
      connection.isUp = offlineTurnCount === 0;
      offlineTurnCount = Math.max(offlineTurnCount - 1, 0);
      const currentApp = await syncWithServer();
      await refreshSnapshot(currentApp);
      for (let actionCount = random.integer(1, 4); actionCount > 0 && app; actionCount -= 1)
        await runRandomAction(currentApp);
      connection.isUp = false;
    },
    /** Reconnects without faults, sends everything that is waiting, and stops. */
    async drain() {
      Object.assign(connection, { isUp: true, hasFaults: false });
      await syncWithServer();
      killApp();
    },
  };
}
