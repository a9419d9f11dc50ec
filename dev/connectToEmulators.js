import { initializeApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { initializeFirebaseClients } from '../lib/services/createAppServices';
import { PROJECT_ID } from './settings';

export function connectToEmulators({ host, ports, appName }) {
  const firebaseApp = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const clients = initializeFirebaseClients(firebaseApp);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
