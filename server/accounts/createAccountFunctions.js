import { passwordSignInSchema, requestCodeSchema, verifyCodeSchema } from '../../domain/accounts/schemas.js';
import { DomainError } from '../../domain/errors.js';
import { refreshClaims } from '../core/claims.js';
import { createCallable } from '../core/createCallable.js';
import { createPublicCallable } from './createPublicCallable.js';
import { requestSignInCode, verifyPassword, verifySignInCode } from './signIn.js';

export function createAccountFunctions(services) {
  return {
    requestSignInCode: createPublicCallable(services, requestCodeSchema, requestSignInCode),
    verifySignInCode: createPublicCallable(services, verifyCodeSchema, verifySignInCode),
    verifyPassword: createPublicCallable(services, passwordSignInSchema, verifyPassword),
    refreshClaims: createCallable(async ({ auth }) => {
      if (!auth) throw new DomainError('UNAUTHENTICATED', 'refreshClaims requires a signed-in account');
      const result = await refreshClaims(services, auth.uid);
      return { result, serverTime: await services.clock.getTime(result.chainId) };
    }),
  };
}
