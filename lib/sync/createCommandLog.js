import stringify from 'fast-json-stable-stringify';

function sortBySequence(commandsById) {
  return Object.values(commandsById).sort((left, right) => left.sequence - right.sequence);
}

/**
 * The device's stored commands in creation order, each `{ requestId, commandName, input, status, sequence, ... }`.
 * A change is stored before `onChange` shows it, and changes apply one at a time.
 */
export function createCommandLog({ storage, storedCommands, clock, onChange }) {
  let commands = sortBySequence(storedCommands);
  let lastChange = Promise.resolve();

  function applyChange(change) {
    const result = lastChange.then(change).then(() => onChange(commands));
    // The caller receives a failure through `result`; later changes still run.
    lastChange = Promise.allSettled([result]);
    return result;
  }

  return {
    list: (status) => commands.filter((command) => !status || command.status === status),
    add: (fields) =>
      applyChange(async () => {
        const command = { ...fields, sequence: Math.max(clock.getTime(), (commands.at(-1)?.sequence ?? 0) + 1) };
        await storage.save(command.requestId, command);
        commands = [...commands.filter(({ requestId }) => requestId !== command.requestId), command];
      }),
    update: (requestId, changes) =>
      applyChange(async () => {
        const command = commands.find((candidate) => candidate.requestId === requestId);
        // Saving a command that another tab has removed would bring it back.
        if (!command || !(await storage.has(requestId))) {
          commands = commands.filter((candidate) => candidate !== command);
          return;
        }
        const updatedCommand = { ...command, ...changes };
        await storage.save(requestId, updatedCommand);
        commands = commands.map((candidate) => (candidate === command ? updatedCommand : candidate));
      }),
    /** Reads what other tabs have stored. An unchanged command keeps its object identity. */
    reload: () =>
      applyChange(async () => {
        const knownCommands = new Map(commands.map((command) => [stringify(command), command]));
        commands = sortBySequence(await storage.loadAll()).map(
          (command) => knownCommands.get(stringify(command)) ?? command,
        );
      }),
    remove: (requestId) =>
      applyChange(async () => {
        await storage.remove(requestId);
        commands = commands.filter((command) => command.requestId !== requestId);
      }),
  };
}
