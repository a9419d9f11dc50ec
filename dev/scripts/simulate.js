// Usage: npm run simulate -- [--seed N] [--commands N] [--concurrency N] [--break-replay]
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { getIsolatedServices } from '../server/emulatorServices.js';
import { listViolations } from '../simulation/checks/index.js';
import { runSimulation } from '../simulation/runSimulation.js';
import { runScript, SetupError } from './support/processes.js';
import { runWithEmulators } from './support/testEmulators.js';

const PROGRESS_STEP = 500;
const MAX_PRINTED_VIOLATIONS = 30;
const OPTIONS = {
  seed: { type: 'string', default: String(randomInt(1, 1_000_000)) },
  commands: { type: 'string', default: '1000' },
  concurrency: { type: 'string', default: '3' },
  'break-replay': { type: 'boolean', default: false },
};

function parseInteger(values, name, min) {
  if (/^\d+$/.test(values[name]) && Number(values[name]) >= min) return Number(values[name]);
  throw new SetupError(`--${name} must be a whole number of at least ${min}, not "${values[name]}".`);
}

function createProgressPrinter() {
  let nextCount = PROGRESS_STEP;
  return (commandCount) => {
    if (commandCount < nextCount) return;
    console.log(`${nextCount} commands after ${Math.round(process.uptime())} s`);
    nextCount += PROGRESS_STEP;
  };
}

function printJournal({ entries, faultCounts }) {
  const outcomeCounts = {};
  const reasonCounts = {};
  for (const { commandName, outcome, reason } of entries.values()) {
    outcomeCounts[commandName] ??= {};
    outcomeCounts[commandName][outcome] = (outcomeCounts[commandName][outcome] ?? 0) + 1;
    if (reason) reasonCounts[reason] = (reasonCounts[reason] ?? 0) + 1;
  }
  console.table(outcomeCounts);
  console.log('Refusals:', reasonCounts);
  console.log('Faults:', faultCounts);
}

await runScript(async () => {
  const { values } = parseArgs({ options: OPTIONS });
  const options = {
    seed: parseInteger(values, 'seed', 0),
    commandCount: parseInteger(values, 'commands', 1),
    concurrency: parseInteger(values, 'concurrency', 1),
    isReplayBroken: values['break-replay'],
  };
  await runWithEmulators(async () => {
    console.log(`Simulating ${options.commandCount} commands with seed ${options.seed}...`);
    const run = await runSimulation(getIsolatedServices(), { ...options, onProgress: createProgressPrinter() });
    const violations = listViolations(run);
    printJournal(run.journal);
    for (const violation of violations.slice(0, MAX_PRINTED_VIOLATIONS)) console.error(violation);
    console.log(`${violations.length} violations in ${run.journal.entries.size} commands (seed ${options.seed})`);
    if (violations.length > 0) process.exitCode = 1;
  });
});
