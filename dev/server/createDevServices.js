import { createBaseServices } from '../../server/services/createBaseServices.js';
import { createPasswordService } from '../../server/services/createPasswordService.js';
import { createFakeEmailService } from '../fakes/createFakeEmailService.js';
import { createFakePushService } from '../fakes/createFakePushService.js';
import { createFakeSmsService } from '../fakes/createFakeSmsService.js';
import { retryClosedTransactions } from './retryClosedTransactions.js';

function getEmulatorPasswordSettings() {
  return {
    baseUrl: `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`,
    apiKey: 'emulator',
  };
}

/** `printLine` receives each fake e-mail and SMS. */
export function createDevServices(app, printLine = console.log) {
  const baseServices = createBaseServices(app);
  const { firestore } = baseServices;
  retryClosedTransactions(firestore);
  return {
    ...baseServices,
    emailService: createFakeEmailService(firestore, printLine),
    smsService: createFakeSmsService(firestore, printLine),
    pushService: createFakePushService(firestore),
    passwordService: createPasswordService(getEmulatorPasswordSettings),
    isAllowedOwner: () => true,
  };
}
