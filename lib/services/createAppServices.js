import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence, getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { Platform } from 'react-native';
import { createDocumentService } from './createDocumentService';
import { createPushService } from './createPushService';

// The SDK's own timeout is longer than any that awaitRequest applies.
const CALLABLE_OPTIONS = { timeout: 300_000 };

export function initializeFirebaseClients(firebaseApp) {
  const persistence = Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  return {
    auth: initializeAuth(firebaseApp, { persistence }),
    firestore: getFirestore(firebaseApp),
    functions: getFunctions(firebaseApp),
  };
}

function createNetworkService() {
  // NetInfo's reachability probe calls a third-party host, which some networks block.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribe: (onChange) => NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)) };
}

export function createAppServices({ auth, firestore, functions, notificationPresenter, webUrl }) {
  return {
    auth,
    firestore,
    webUrl,
    // The JSON round trip drops undefined fields, which the SDK would send as null.
    callFunction: async (name, data) =>
      (await httpsCallable(functions, `baize-${name}`, CALLABLE_OPTIONS)(JSON.parse(JSON.stringify(data)))).data,
    clock: { getTime: () => Date.now(), getUptime: () => performance.now() },
    generateId: randomUUID,
    networkService: createNetworkService(),
    documentService: createDocumentService(),
    pushService: createPushService({ firestore, notificationPresenter }),
  };
}
