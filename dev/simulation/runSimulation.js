import { MINUTE_MS } from '../../domain/time.js';
import { listSharedTableViolations } from './checks/checkTables.js';
import { createDevice } from './createDevice.js';
import { createJournal } from './createJournal.js';
import { createRandom } from './createRandom.js';
import { createServer } from './createServer.js';
import { createEnvironment } from './createEnvironment.js';
import { loadFinalState } from './loadFinalState.js';

const MAX_TURN_MS = 6 * MINUTE_MS;
const LATE_REPEAT_CHANCE = 0.1;

function createDevices({ seed, environment, server, journal }) {
  const assignments = [
    { user: environment.owner, store: environment.stores[0] },
    ...environment.stores.flatMap((store) => store.staff.map((user) => ({ user, store }))),
  ];
  function checkSnapshot(sessions) {
    for (const violation of listSharedTableViolations(sessions)) journal.violations.add(violation);
  }
  return assignments.map((assignment, index) =>
    createDevice({
      ...assignment,
      environment,
      server,
      journal,
      random: createRandom(`${seed}/device/${index}`),
      onSnapshot: checkSnapshot,
    }),
  );
}

/** The network delivers an old request once more. Nobody waits for the reply. */
function repeatOldRequest({ server, journal, random }) {
  const request = random.pick(server.acceptedRequests);
  if (!request) return;
  journal.countFault('lateRepeat');
  server.handleRequest('executeCommand', request).catch(({ reason }) => {
    if (reason !== 'SERVER_ERROR')
      journal.violations.add(`repeat of request ${request.data.requestId} was refused (${reason})`);
  });
}

/**
 * Runs rounds of up to `concurrency` simultaneous device turns until `commandCount` commands were issued, then lets
 * every device sync. Returns the argument of `listViolations`. With `concurrency` 1, a seed always gives the same run.
 */
export async function runSimulation(services, { seed, commandCount, concurrency, isReplayBroken = false, onProgress }) {
  const random = createRandom(seed);
  const environment = await createEnvironment(services, createRandom(`${seed}/server`));
  const journal = createJournal();
  const server = createServer({ environment, journal, isReplayBroken });
  const devices = createDevices({ seed, environment, server, journal });

  while (journal.entries.size < commandCount) {
    environment.clock.advance(random.integer(0, MAX_TURN_MS * concurrency));
    const activeDevices = new Set(Array.from({ length: concurrency }, () => random.pick(devices)));
    await Promise.all([...activeDevices].map((device) => device.runTurn()));
    if (random.chance(LATE_REPEAT_CHANCE)) repeatOldRequest({ server, journal, random });
    await server.waitForRequests();
    onProgress?.(journal.entries.size);
  }
  for (const device of devices) await device.drain();
  await server.waitForRequests();
  return { journal, state: await loadFinalState(environment), topupOffer: environment.topupOffer };
}
