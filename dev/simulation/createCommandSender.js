import { isConnectionError } from '../../lib/api/errors.js';
import { submitMoneyCommand } from '../../lib/sync/submitMoneyCommand.js';

function isOutcomeUnknown(error) {
  return isConnectionError(error) || ['OUTCOME_UNKNOWN', 'SERVER_ERROR'].includes(error.reason);
}

/** The three ways in which one device sends a command. Each is journaled with the answer that its user gets. */
export function createCommandSender({ journal, generateId }) {
  const unansweredCommands = [];

  function createCommand(commandName, input) {
    const command = { commandName, requestId: generateId(), input };
    journal.addCommand(command);
    return command;
  }

  /** Resolves to false if no answer arrived. */
  async function recordAnswer({ requestId }, resultPromise) {
    try {
      journal.recordAcknowledgement(requestId, await resultPromise);
    } catch (error) {
      if (!error.reason) throw error;
      if (isOutcomeUnknown(error)) return false;
      journal.recordRefusal(requestId, error);
    }
    return true;
  }

  async function sendFormCommand({ api }, command) {
    if (!(await recordAnswer(command, api.executeCommand(command)))) unansweredCommands.push(command);
  }

  return {
    /** Receives the command log after each change. */
    recordOutcomes(commands) {
      for (const { requestId, status, result, error } of commands) {
        if (status === 'acknowledged' || status === 'confirmed') journal.recordAcknowledgement(requestId, result);
        if (status === 'rejected' || status === 'failed') journal.recordRefusal(requestId, error);
      }
    },
    /** The user presses Save again on each form that got no answer. */
    async retryUnanswered(app) {
      for (const command of unansweredCommands.splice(0)) await sendFormCommand(app, command);
    },
    bindApp: (app) => ({
      commandQueue: {
        enqueueCommand(command) {
          journal.addCommand(command);
          return app.commandQueue.enqueueCommand(command);
        },
      },
      submitForm: (commandName, input) => sendFormCommand(app, createCommand(commandName, input)),
      submitMoney(commandName, input) {
        const command = createCommand(commandName, input);
        return recordAnswer(command, submitMoneyCommand(app, command));
      },
    }),
  };
}
