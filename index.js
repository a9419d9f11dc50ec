import { initializeApp } from 'firebase/app';
import { registerApp } from './registerApp';
import { createAppServices, initializeFirebaseClients } from './lib/services/createAppServices';
import { createNotificationPresenter } from './lib/services/createNotificationPresenter';

const firebaseApp = initializeApp({
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});

registerApp(
  createAppServices({
    ...initializeFirebaseClients(firebaseApp),
    notificationPresenter: createNotificationPresenter(),
    webUrl: process.env.EXPO_PUBLIC_WEB_URL,
  }),
);
