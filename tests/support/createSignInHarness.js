import { randomUUID } from 'node:crypto';
import { createFakeEmailService } from '../../dev/fakes/createFakeEmailService.js';
import { createFakeSmsService } from '../../dev/fakes/createFakeSmsService.js';
import { createFakeClock } from '../../dev/fakes/createFakeClock.js';
import { getIsolatedServices } from '../../dev/server/emulatorServices.js';
import { createAccountFunctions } from '../../server/accounts/createAccountFunctions.js';
import { createChainReader } from '../../server/core/chainDocuments.js';
import { readLastCode } from './accountFixtures.js';
import { TEST_START_TIME } from './createTestChain.js';

function getTokenUserId(token) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
}

/**
 * The sign-in callables in process, called from one IP address of the test's own. `serviceOverrides` may hold a test
 * chain's `clock`. A refusal throws an Error with its `reason` and `values`.
 */
export function createSignInHarness(serviceOverrides = {}) {
  const { firestore, ...emulatorServices } = getIsolatedServices();
  const printedLines = [];
  const printLine = (line) => printedLines.push(line);
  const services = {
    ...emulatorServices,
    firestore,
    clock: createFakeClock(TEST_START_TIME),
    emailService: createFakeEmailService(firestore, printLine),
    smsService: createFakeSmsService(firestore, printLine),
    ...serviceOverrides,
  };
  const functions = createAccountFunctions(services);
  const documents = createChainReader(firestore, null);
  const ownAddress = randomUUID();

  async function callFunction(name, data, { forwardedFor = ownAddress } = {}) {
    try {
      return (await functions[name].run({ data, rawRequest: { headers: { 'x-forwarded-for': forwardedFor } } })).result;
    } catch (error) {
      throw Object.assign(new Error(error.message), error.details);
    }
  }

  async function requestCode(identifier) {
    await callFunction('requestSignInCode', { identifier });
    return readLastCode({ documents }, identifier);
  }

  // The sign-in functions resolve to the Auth record of the account that the returned token signs in.
  const getAccount = ({ token }) => services.auth.getUser(getTokenUserId(token));
  const verifyCode = (identifier, code, input) =>
    callFunction('verifySignInCode', { identifier, code, ...input }).then(getAccount);

  return {
    services,
    clock: services.clock,
    documents,
    printedLines,
    callFunction,
    requestCode,
    verifyCode,
    signInByCode: async (identifier, input) => verifyCode(identifier, await requestCode(identifier), input),
    signInByPassword: (identifier, password) =>
      callFunction('verifyPassword', { identifier, password }).then(getAccount),
  };
}
