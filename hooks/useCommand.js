import stringify from 'fast-json-stable-stringify';
import { useRef } from 'react';
import { omitSecrets } from '../domain/commands.js';
import { DomainError } from '../domain/errors.js';
import { submitMoneyCommand } from '../lib/sync/submitMoneyCommand';
import { useRuntime } from '../providers/AccountProvider';
import { useServices } from '../providers/ServicesProvider';
import { invalidateServerQueries } from '../state/serverQueries';

/**
 * Returns `runCommand(input)`, which needs a connection and resolves to the result. Repeating a failed call with the
 * same input reuses its requestId. With `movesMoney`, a lost reply is also followed up after a restart.
 */
export function useCommand(commandName, { movesMoney = false, timeoutMs } = {}) {
  const { generateId } = useServices();
  const runtime = useRuntime();
  const lastAttemptRef = useRef(null);

  function getRequestId(inputJson) {
    if (lastAttemptRef.current?.inputJson === inputJson) return lastAttemptRef.current.requestId;
    const unconfirmedCommand = runtime.commandLog
      .list('unconfirmed')
      .find((command) => command.commandName === commandName && stringify(command.input) === inputJson);
    return unconfirmedCommand?.requestId ?? generateId();
  }

  async function sendCommand(command) {
    if (!movesMoney) return runtime.api.executeCommand(command, { timeoutMs });
    try {
      return await submitMoneyCommand(runtime, command);
    } catch (error) {
      // The server may have stored this refusal under the requestId, so the next attempt takes a new one.
      if (error.reason !== 'OUTCOME_UNKNOWN') lastAttemptRef.current = null;
      throw error;
    }
  }

  return async function runCommand(input) {
    if (!runtime.isOnline()) throw new DomainError('CONNECTION_NEEDED', `${commandName} needs a connection`);
    const inputJson = stringify(omitSecrets(input));
    const command = { commandName, requestId: getRequestId(inputJson), input };
    lastAttemptRef.current = { inputJson, requestId: command.requestId };
    const result = await sendCommand(command);
    lastAttemptRef.current = null;
    runtime.reduxStore.dispatch(invalidateServerQueries());
    return result;
  };
}
