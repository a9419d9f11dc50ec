const LINE_CREATION_NAMES = ['addGoodsLine', 'startCoach'];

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
 * Queues the lines of `commands` for `session` and discards the rest. Each keeps its requestId, so it replaces its
 * refused self in one write and can never be applied twice.
 */
export async function moveCommands({ commandLog, commandQueue }, commands, session) {
  const movableCommands = listMovableCommands(commands);
  for (const { error, crashCount, ...command } of movableCommands) {
    await commandQueue.enqueueCommand({
      ...command,
      input: { ...command.input, sessionId: session.id },
      tableLabel: session.tableLabel,
    });
  }
  await discardCommands(
    commandLog,
    commands.filter((command) => !movableCommands.includes(command)),
  );
}
