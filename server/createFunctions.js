import { createAccountFunctions } from './accounts/createAccountFunctions.js';
import { createArchiveFunctions } from './archive/createArchiveFunctions.js';
import { createCallable } from './core/createCallable.js';
import { dispatchCommand } from './core/dispatchCommand.js';
import { dispatchQuery } from './core/dispatchQuery.js';
import { createInsightFunctions } from './insights/createInsightFunctions.js';
import { commands, queries } from './operations.js';
import { createPortalFunctions } from './portal/createPortalFunctions.js';

const DISPATCHER_OPTIONS = { memory: '1GiB', timeoutSeconds: 300 };

/** `services` is `{ firestore, auth, clock, generateId, logger, emailService, smsService, pushService, passwordService, isAllowedOwner }`. */
export function createFunctions(services) {
  return {
    executeCommand: createCallable((request) => dispatchCommand({ services, commands }, request), DISPATCHER_OPTIONS),
    executeQuery: createCallable((request) => dispatchQuery({ services, queries }, request), DISPATCHER_OPTIONS),
    ...createAccountFunctions(services),
    ...createArchiveFunctions(services),
    ...createInsightFunctions(services),
    ...createPortalFunctions(services),
  };
}
