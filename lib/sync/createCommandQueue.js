import { isConnectionError, serializeError } from '../api/errors.js';

const RETRY_DELAY_MS = 3000;
const MAX_CRASH_COUNT = 3;

function isRetryable(error) {
  return isConnectionError(error) || error.reason === 'STALE_TOKEN' || error.reason === 'UNAUTHENTICATED';
}

/**
 * Replays stored commands in order, one at a time. Their statuses:
 * - Queued commands go from `pending` to `acknowledged`, or to `rejected` with an `error`.
 * - Money commands whose reply was lost go from `unconfirmed` to `confirmed` with a `result`, or to `failed`.
 * A command with a `clockReading` was dated by an unverified clock, which is checked before the command is first sent.
 * `runExclusively(callback)` keeps other browser tabs from replaying at the same time.
 */
export function createCommandQueue({ commandLog, api, clock, serverClock, isOnline, runExclusively }) {
  let replayPromise = null;
  let retryTimer = null;
  let isStopped = false;

  /** Every later command on a bill depends on the one that creates it. */
  async function rejectWithDependents(command, error) {
    const dependents = command.createsSession
      ? commandLog
          .list('pending')
          .filter((other) => other !== command && other.input.sessionId === command.input.sessionId)
      : [];
    for (const { requestId } of dependents) {
      await commandLog.update(requestId, { status: 'rejected', error: { reason: 'DEPENDENCY_REJECTED', values: {} } });
    }
    await commandLog.update(command.requestId, { status: 'rejected', error: serializeError(error) });
  }

  /** Resolves to false when the command has to be sent again later. */
  async function handleFailure(command, error) {
    if (isRetryable(error)) return false;
    const crashCount = (command.crashCount ?? 0) + 1;
    if (error.reason === 'SERVER_ERROR' && crashCount < MAX_CRASH_COUNT) {
      await commandLog.update(command.requestId, { crashCount });
      return false;
    }
    if (command.status === 'pending') await rejectWithDependents(command, error);
    else await commandLog.update(command.requestId, { status: 'failed', error: serializeError(error) });
    return true;
  }

  async function sendCommand(command) {
    let result;
    try {
      result = await api.executeCommand({ ...command, isFinalAttempt: true });
    } catch (error) {
      return handleFailure(command, error);
    }
    const status = command.status === 'pending' ? 'acknowledged' : 'confirmed';
    await commandLog.update(command.requestId, { status, result, answeredAt: clock.getTime() });
    return true;
  }

  /** Resolves like `sendCommand`. A later correction would change the input under a requestId that was sent. */
  async function correctCommandTimes(nextCommand) {
    try {
      if (!serverClock.isVerified()) await api.executeQuery('getServerTime');
    } catch (error) {
      return handleFailure(nextCommand, error);
    }
    for (const { requestId, input, clockReading } of commandLog.list().filter((command) => command.clockReading)) {
      const occurredAt = serverClock.correctTime(clockReading) ?? input.occurredAt;
      await commandLog.update(requestId, { input: { ...input, occurredAt }, clockReading: null });
    }
    return true;
  }

  function findNextCommand() {
    return commandLog.list().find(({ status }) => status === 'pending' || status === 'unconfirmed');
  }

  async function sendWaitingCommands() {
    // Another tab may have sent or discarded commands while this one waited for the lock.
    await commandLog.reload();
    for (let command = findNextCommand(); command && !isStopped && isOnline(); command = findNextCommand()) {
      const canContinue = await (command.clockReading ? correctCommandTimes(command) : sendCommand(command));
      if (!canContinue) return;
    }
  }

  function scheduleRetry() {
    replayPromise = null;
    if (findNextCommand() && !isStopped && isOnline()) retryTimer = setTimeout(replayCommands, RETRY_DELAY_MS);
  }

  /** Calls that overlap share one replay. */
  function replayCommands() {
    if (!findNextCommand() || isStopped || !isOnline()) return replayPromise;
    clearTimeout(retryTimer);
    replayPromise ??= runExclusively(sendWaitingCommands)
      .catch((error) => console.warn('command log could not be read or written; the replay will be retried', error))
      .finally(scheduleRetry);
    return replayPromise;
  }

  return {
    replayCommands,
    /** Resolves once the command is stored; it is sent in the background. */
    async enqueueCommand(command) {
      await commandLog.add({ ...command, status: 'pending' });
      replayCommands();
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
