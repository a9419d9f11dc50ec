import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { createApi } from '../lib/api/createApi';
import { createCommandLog } from '../lib/sync/createCommandLog';
import { createCommandQueue } from '../lib/sync/createCommandQueue';
import { createServerClock } from '../lib/sync/createServerClock';
import { createSnapshotCache } from '../lib/sync/createSnapshotCache';
import { createUserStorage } from '../lib/sync/createUserStorage';
import { recoverInterruptedCommands } from '../lib/sync/submitMoneyCommand';
import { accountSlice, selectAccountState } from './accountSlice';
import { connectionSlice, selectIsOnline, setNetworkStatus } from './connectionSlice';
import { queueSlice, setCommands } from './queueSlice';
import { invalidateServerQueries, serverQueries } from './serverQueries';

function createReduxStore(api, account) {
  return configureStore({
    reducer: combineSlices(accountSlice, connectionSlice, queueSlice, serverQueries),
    preloadedState: { account },
    // The development checks walk the whole state on each action, which a long queue makes slow.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: api }, immutableCheck: false, serializableCheck: false }).concat(
        serverQueries.middleware,
      ),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

function persistAccountState(reduxStore, storage) {
  let savedAccount = null;
  return reduxStore.subscribe(() => {
    const account = selectAccountState(reduxStore.getState());
    if (account !== savedAccount) storage.save('account', account);
    savedAccount = account;
  });
}

/** Everything that belongs to one account: its Redux store, API, command queue and cache. Nothing is shared between two. */
export async function createUserRuntime(services, userId) {
  const { clock, networkService } = services;
  const storage = createUserStorage(userId);
  const [storedCommands, storedSnapshots, settings] = await Promise.all([
    storage.commands.loadAll(),
    storage.snapshots.loadAll(),
    storage.settings.loadAll(),
  ]);

  const serverClock = createServerClock({
    clock,
    storedOffsetMs: settings.clockOffsetMs,
    onOffsetChange: (offsetMs) => storage.settings.save('clockOffsetMs', offsetMs),
    // If this request fails, any later reply verifies the offset.
    onJump: () => Promise.allSettled([api.executeQuery('getServerTime')]),
  });
  const api = createApi(services, { onClockOffset: serverClock.applySample });
  const reduxStore = createReduxStore(api, settings.account);
  const isOnline = () => selectIsOnline(reduxStore.getState());
  const commandLog = createCommandLog({
    storage: storage.commands,
    storedCommands,
    clock,
    onChange: (commands) => reduxStore.dispatch(setCommands(commands)),
  });
  const commandQueue = createCommandQueue({
    commandLog,
    api,
    clock,
    serverClock,
    isOnline,
    runExclusively: storage.commands.runExclusively,
  });
  reduxStore.dispatch(setCommands(commandLog.list()));
  await recoverInterruptedCommands(commandLog);

  function handleNetworkChange(isConnected) {
    const hasReconnected = isConnected && !isOnline();
    reduxStore.dispatch(setNetworkStatus({ isOnline: isConnected, now: serverClock.getNow() }));
    if (hasReconnected) reduxStore.dispatch(invalidateServerQueries());
    commandQueue.replayCommands();
  }

  /** Replays the queue now, on reconnect and on foreground. Returns a function that stops it. */
  function startSync() {
    const stopPersisting = persistAccountState(reduxStore, storage.settings);
    const stopWatchingNetwork = networkService.subscribe(handleNetworkChange);
    const stopWatchingTabs = storage.commands.subscribe(() => commandLog.reload().then(commandQueue.replayCommands));
    const appStateSubscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && commandQueue.replayCommands(),
    );
    commandQueue.replayCommands();
    return () => {
      stopPersisting();
      stopWatchingNetwork();
      stopWatchingTabs();
      appStateSubscription.remove();
      commandQueue.stop();
    };
  }

  return {
    api,
    reduxStore,
    commandLog,
    commandQueue,
    snapshotCache: createSnapshotCache(storage.snapshots, storedSnapshots),
    isOnline,
    serverClock,
    getNow: serverClock.getNow,
    startSync,
    clearStorage: storage.clear,
  };
}
