const LINE_CREATION_NAMES = ['addGoodsLine', 'startCoach'];
const COACH_COMMAND_NAMES = ['startCoach', 'stopCoach'];

/** Refused commands as one `{ id, commands }` per bill, in queue order. */
export function groupBySession(commands) {
  const groups = new Map();
  for (const command of commands) {
    const id = command.input.sessionId;
    groups.set(id, { id, commands: [...(groups.get(id)?.commands ?? []), command] });
  }
  return [...groups.values()];
}

/** The commands that add a line, with the later ones that change that line. */
export function listMovableCommands(commands) {
  const lineIds = new Set();
  return commands.filter(({ commandName, input }) => {
    if (LINE_CREATION_NAMES.includes(commandName)) lineIds.add(input.lineId);
    return lineIds.has(input.lineId);
  });
}

export async function discardCommands(commandLog, commands) {
  for (const { requestId } of commands) await commandLog.remove(requestId);
}

/**
 * The server stores a refusal under its requestId, so a moved command needs another. It is derived, so that moving one
 * command twice applies it once. A command that crashed the server may have committed, and keeps its requestId.
 */
function getMovedRequestId({ requestId, error }) {
  return error.reason === 'SERVER_ERROR' ? requestId : `${requestId}-m`;
}

function buildMovedCommand(rejectedCommand, session) {
  const { error, crashCount, input, ...command } = rejectedCommand;
  // Goods keep their time and with it their price; a coach cannot serve a bill before it opens.
  const isCoachCommand = COACH_COMMAND_NAMES.includes(command.commandName);
  const occurredAt = isCoachCommand ? Math.max(input.occurredAt, session.startedAt) : input.occurredAt;
  return {
    ...command,
    requestId: getMovedRequestId(rejectedCommand),
    input: { ...input, sessionId: session.id, occurredAt },
    tableLabel: session.tableLabel,
  };
}

/** Queues the lines of `commands` for `session` and discards the rest. */
export async function moveCommands({ commandLog, commandQueue }, commands, session) {
  const movedCommands = listMovableCommands(commands).map((command) => buildMovedCommand(command, session));
  for (const command of movedCommands) await commandQueue.enqueueCommand(command);
  const movedIds = new Set(movedCommands.map(({ requestId }) => requestId));
  await discardCommands(
    commandLog,
    commands.filter(({ requestId }) => !movedIds.has(requestId)),
  );
}
