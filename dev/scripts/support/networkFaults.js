export const NETWORK_STATES = ['loading', 'error', 'offline'];

const SERVER_ERROR_RESPONSE = {
  status: 500,
  headers: { 'access-control-allow-origin': '*' },
  json: { error: { status: 'INTERNAL', message: 'INTERNAL', details: { reason: 'SERVER_ERROR', values: {} } } },
};

const HANDLERS_BY_STATE = {
  // A route that is never resolved keeps its request pending.
  loading: () => {},
  // Firestore retries a failed stream by itself, so its listeners reach the app's timeout.
  error: (route) => route.fulfill(SERVER_ERROR_RESPONSE),
  offline: (route) => route.abort('internetdisconnected'),
};

/** Returns `beforeLoad(page)`, which puts Firestore and the functions into one of NETWORK_STATES for that page. */
export function createNetworkFault(state, ports) {
  const serverPorts = [ports.firestore, ports.functions];
  return async (page) => {
    await page.route((url) => serverPorts.includes(Number(url.port)), HANDLERS_BY_STATE[state]);
    if (state === 'offline')
      await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  };
}
