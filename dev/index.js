import Constants from 'expo-constants';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { createAppServices } from '../lib/services/createAppServices';
import { registerApp } from '../registerApp';
import { connectToEmulators } from './connectToEmulators';
import { createFakeNotificationPresenter } from './fakes/createFakeNotificationPresenter';
import { DEMO_PASSWORD, DEV_PORTS, EXPO_PORT } from './settings';

// The browser scripts set `baizeBrowserSettings` before the page loads.
const { ports = DEV_PORTS, loginEmail } = globalThis.baizeBrowserSettings ?? {};
const host = Constants.expoConfig.hostUri?.split(':')[0] ?? globalThis.location.hostname;
const clients = connectToEmulators({ host, ports });
if (loginEmail) signInWithEmailAndPassword(clients.auth, loginEmail, DEMO_PASSWORD);

registerApp(
  createAppServices({
    ...clients,
    notificationPresenter: createFakeNotificationPresenter(),
    webUrl: `http://${host}:${EXPO_PORT}`,
  }),
);
