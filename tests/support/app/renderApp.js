import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter, screen } from 'expo-router/testing-library';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { disableNetwork, enableNetwork, terminate } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { connectToEmulators } from '../../../dev/connectToEmulators';
import { createFakeNotificationPresenter } from '../../../dev/fakes/createFakeNotificationPresenter';
import { DEMO_PASSWORD } from '../../../dev/settings';
import { createAppServices } from '../../../lib/services/createAppServices';
import { ServicesProvider } from '../../../providers/ServicesProvider';
import { EMULATOR_PORTS } from './createTestChain';
import { createFakeNetwork } from './createFakeNetwork';

let stopRunningApp = null;

function createFakeDocumentService() {
  return { printHtml: jest.fn(async () => {}), shareHtml: jest.fn(async () => {}), saveFile: jest.fn(async () => {}) };
}

/**
 * Starts the real routes against the emulators, signed in as `actor` if one is given. Returns `services`, `network`
 * (see createFakeNetwork), `notificationPresenter`, and `restart(options)`, which keeps the device's storage.
 */
export async function renderApp(options = {}) {
  const {
    chain,
    actor,
    route = '/',
    clock = chain?.clock,
    isOnline = true,
    appName = randomUUID(),
    notificationPresenter = createFakeNotificationPresenter(),
    serviceOverrides,
    routeOverrides = {},
  } = options;
  const clients = connectToEmulators({ host: '127.0.0.1', ports: EMULATOR_PORTS, appName });
  if (actor) await signInWithEmailAndPassword(clients.auth, actor.email, DEMO_PASSWORD);

  const appServices = createAppServices({ ...clients, notificationPresenter, webUrl: 'https://baize.test' });
  const network = createFakeNetwork({
    callFunction: appServices.callFunction,
    setFirestoreOnline: (isEnabled) => (isEnabled ? enableNetwork : disableNetwork)(clients.firestore),
  });
  if (!isOnline) await network.goOffline();
  const services = {
    ...appServices,
    ...network.services,
    clock: clock ?? appServices.clock,
    generateId: randomUUID,
    documentService: createFakeDocumentService(),
    ...serviceOverrides,
  };

  renderRouter(
    { appDir: './app', overrides: routeOverrides },
    {
      initialUrl: route,
      wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
    },
  );
  jest.useRealTimers();

  stopRunningApp = async () => {
    stopRunningApp = null;
    await network.close();
    await terminate(clients.firestore);
    await deleteApp(clients.auth.app);
  };

  async function restartApp(nextOptions) {
    await screen.unmountAsync();
    await stopRunningApp();
    return renderApp({ ...options, actor: null, appName, ...nextOptions });
  }
  return { services, network, notificationPresenter, restart: restartApp };
}

// Testing Library has unmounted the app by now.
afterEach(async () => {
  await stopRunningApp?.();
  await AsyncStorage.clear();
});
