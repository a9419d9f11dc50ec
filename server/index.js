import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions';
import { createFunctions } from './createFunctions.js';
import { createBaseServices } from './services/createBaseServices.js';
import { createEmailService } from './services/createEmailService.js';
import { createPasswordService } from './services/createPasswordService.js';
import { createSmsService } from './services/createSmsService.js';
import { getEmailSettings, getPasswordSettings, getSmsSettings, isAllowedOwner, SECRETS } from './services/settings.js';

setGlobalOptions({ secrets: SECRETS });

export const baize = createFunctions({
  ...createBaseServices(initializeApp()),
  emailService: createEmailService(getEmailSettings),
  smsService: createSmsService(getSmsSettings),
  passwordService: createPasswordService(getPasswordSettings),
  isAllowedOwner,
});
