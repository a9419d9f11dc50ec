import { omitSecrets } from '../../domain/commands.js';
import { DomainError } from '../../domain/errors.js';
import { isConnectionError } from '../api/errors.js';

/**
 * Sends a command that moves money. It is stored first, so that if the reply is lost or the app is killed the queue
 * repeats it under the same requestId and learns its outcome.
 */
export async function submitMoneyCommand({ commandLog, commandQueue, api }, command) {
  await commandLog.add({ ...command, input: omitSecrets(command.input), status: 'sending' });
  try {
    const result = await api.executeCommand(command);
    await commandLog.remove(command.requestId);
    return result;
  } catch (error) {
    if (!isConnectionError(error) && error.reason !== 'SERVER_ERROR') {
      await commandLog.remove(command.requestId);
      throw error;
    }
    await commandLog.update(command.requestId, { status: 'unconfirmed' });
    commandQueue.replayCommands();
    throw new DomainError('OUTCOME_UNKNOWN', `no outcome for requestId ${command.requestId}`, {
      requestId: command.requestId,
    });
  }
}

/** A command that was being sent when the app stopped has an unknown outcome. */
export async function recoverInterruptedCommands(commandLog) {
  for (const { requestId } of commandLog.list('sending')) await commandLog.update(requestId, { status: 'unconfirmed' });
}
