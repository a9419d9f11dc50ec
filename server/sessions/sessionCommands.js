import { DomainError } from '../../domain/errors.js';
import { applySessionCommand, isCreationCommand } from '../../domain/sessions/applySessionCommand.js';
import { getCommandSubject } from '../../domain/sessions/commandSubject.js';
import { resolveOccurredAt } from '../../domain/sessions/occurredAt.js';
import { SESSION_COMMAND_SCHEMAS } from '../../domain/sessions/sessionSchemas.js';
import { loadCommandRecords } from './loadCommandRecords.js';
import { loadEditableSession } from './loadEditableSession.js';
import { saveSession } from './saveSession.js';
import { recordCommandExceptions } from './sessionExceptions.js';

/** The Settle screen also attaches a member or a package. */
const SETTLE_COMMAND_NAMES = ['setSessionMember', 'setSessionPackage'];

async function loadPreviousSession(context, commandName, sessionId) {
  if (!isCreationCommand(commandName)) return loadEditableSession(context, sessionId);
  if (await context.documents.get(`sessions/${sessionId}`)) {
    throw new DomainError('SESSION_EXISTS', `session ${sessionId} already exists`);
  }
  return null;
}

async function handleSessionCommand(context, commandName, receivedInput) {
  const occurredAt = resolveOccurredAt(receivedInput.occurredAt, context.now);
  const input = { ...receivedInput, occurredAt };
  const previous = await loadPreviousSession(context, commandName, input.sessionId);
  const records = await loadCommandRecords(context, input);
  const command = { commandName, requestId: context.requestId, input, records };

  const next = applySessionCommand(previous, command);
  saveSession(context, previous, next, { freedAt: occurredAt });
  recordCommandExceptions(context, command, previous, next);
  Object.assign(context.auditDetails, {
    occurredAt,
    tableLabel: (previous ?? next).tableLabel,
    subject: getCommandSubject(previous, command),
  });
  return { sessionId: next.id };
}

export const sessionCommands = Object.fromEntries(
  Object.entries(SESSION_COMMAND_SCHEMAS).map(([commandName, schema]) => [
    commandName,
    {
      access: SETTLE_COMMAND_NAMES.includes(commandName) ? ['table.operate', 'table.settle'] : 'table.operate',
      schema,
      handler: (context, input) => handleSessionCommand(context, commandName, input),
    },
  ]),
);
