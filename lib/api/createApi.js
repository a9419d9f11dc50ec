import pTimeout from 'p-timeout';
import { DomainError } from '../../domain/errors.js';
import { toDomainError } from './errors.js';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects with a DomainError, with reason TIMEOUT if `promise` takes too long. */
export async function awaitRequest(promise, timeoutMs = REQUEST_TIMEOUT_MS) {
  try {
    return await pTimeout(promise, {
      milliseconds: timeoutMs,
      message: new DomainError('TIMEOUT', `no reply within ${timeoutMs} ms`),
    });
  } catch (error) {
    throw toDomainError(error);
  }
}

/** The server's callables. `onClockOffset` receives server time minus device time after each reply. */
export function createApi({ auth, callFunction, clock }, { onClockOffset }) {
  async function callServer(functionName, data, { timeoutMs } = {}) {
    const sentAt = clock.getTime();
    const { result, serverTime } = await awaitRequest(callFunction(functionName, data), timeoutMs);
    const receivedAt = clock.getTime();
    onClockOffset({
      offsetMs: Math.round(serverTime - (sentAt + receivedAt) / 2),
      marginMs: (receivedAt - sentAt) / 2,
    });
    return result;
  }

  async function refreshClaims() {
    await callServer('refreshClaims', {});
    await awaitRequest(auth.currentUser.getIdToken(true));
  }

  async function callWithCurrentClaims(functionName, data, options) {
    try {
      return await callServer(functionName, data, options);
    } catch (error) {
      if (error.reason !== 'STALE_TOKEN') throw error;
      await refreshClaims();
      return callServer(functionName, data, options);
    }
  }

  return {
    callServer,
    refreshClaims,
    executeCommand: ({ commandName, requestId, input, isFinalAttempt }, options) =>
      callWithCurrentClaims('executeCommand', { commandName, requestId, input, isFinalAttempt }, options),
    executeQuery: (queryName, input = {}, options) =>
      callWithCurrentClaims('executeQuery', { queryName, input }, options),
  };
}
