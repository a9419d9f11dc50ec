import { signInWithCustomToken, signInWithEmailAndPassword } from 'firebase/auth';
import { isEmail } from '../../domain/accounts/identifier.js';
import { DomainError } from '../../domain/errors.js';
import { awaitRequest } from '../api/createApi';

/** The ways to sign in. Each takes the output of its schema in domain/accounts/schemas.js. */
export function createSignInApi({ auth, callFunction }) {
  async function signInThroughFunction(functionName, input) {
    const { result } = await awaitRequest(callFunction(functionName, input));
    await awaitRequest(signInWithCustomToken(auth, result.token));
  }

  async function signInWithEmail({ identifier, password }) {
    try {
      await awaitRequest(signInWithEmailAndPassword(auth, identifier, password));
    } catch (error) {
      if (error.reason !== 'WRONG_CREDENTIALS') throw error;
      throw new DomainError(error.reason, error.message, { field: 'password' });
    }
  }

  return {
    signInWithPassword: (input) =>
      isEmail(input.identifier) ? signInWithEmail(input) : signInThroughFunction('verifyPassword', input),
    requestCode: (input) => awaitRequest(callFunction('requestSignInCode', input)),
    signInWithCode: (input) => signInThroughFunction('verifySignInCode', input),
  };
}
