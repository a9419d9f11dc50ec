import { DomainError } from '../../domain/errors.js';
import { HOUR_MS } from '../../domain/time.js';

const TOKEN_LIFETIME_MS = HOUR_MS;
const REQUEST_FAULTS = [
  { name: null, weight: 86 },
  { name: 'lostRequest', weight: 2 },
  { name: 'lostReply', weight: 6 },
  { name: 'concurrentRepeat', weight: 0.15 },
  { name: 'repeat', weight: 3 },
  { name: 'killedBeforeRequest', weight: 0.5 },
  { name: 'killedBeforeReply', weight: 2 },
];

/**
 * One device's link to the server: its token, and a `callFunction` that injects faults while `hasFaults`. A lost
 * request or reply takes the link down. `onKill` runs when the app dies during a request.
 */
export function createConnection({ environment: { services, clock }, server, journal, random, userId, onKill }) {
  let token = null;
  let tokenExpiresAt = 0;
  const connection = { isUp: true, hasFaults: true, refreshToken, callFunction };

  async function refreshToken() {
    token = (await services.auth.getUser(userId)).customClaims ?? {};
    tokenExpiresAt = clock.getTime() + TOKEN_LIFETIME_MS;
  }

  function failConnection(reason) {
    connection.isUp = false;
    throw new DomainError(reason, 'simulated connection failure');
  }

  function killApp() {
    onKill();
    failConnection('NETWORK_ERROR');
  }

  async function callFunction(functionName, data) {
    if (!connection.isUp) failConnection('NETWORK_ERROR');
    if (clock.getTime() >= tokenExpiresAt) await refreshToken();
    const sendRequest = () => server.handleRequest(functionName, { auth: { uid: userId, token }, data });
    const sendUnanswered = () => Promise.allSettled([sendRequest()]);
    const faultName = connection.hasFaults ? random.pickWeighted(REQUEST_FAULTS).name : null;
    if (faultName) journal.countFault(faultName);

    switch (faultName) {
      case 'lostRequest':
        return failConnection('NETWORK_ERROR');
      case 'lostReply':
        await sendUnanswered();
        return failConnection('TIMEOUT');
      case 'repeat':
        await sendUnanswered();
        return sendRequest();
      case 'concurrentRepeat':
        await Promise.all([sendUnanswered(), sendUnanswered()]);
        return sendRequest();
      case 'killedBeforeRequest':
        return killApp();
      case 'killedBeforeReply':
        await sendUnanswered();
        return killApp();
      default:
        return sendRequest();
    }
  }

  return connection;
}
