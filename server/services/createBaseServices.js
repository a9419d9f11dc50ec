import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { createPushService } from './createPushService.js';

/** The services that need no setting beyond the Firebase app. */
export function createBaseServices(app) {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return {
    firestore,
    auth: getAuth(app),
    clock: { getTime: () => Date.now() },
    generateId: randomUUID,
    logger,
    pushService: createPushService(firestore),
  };
}
