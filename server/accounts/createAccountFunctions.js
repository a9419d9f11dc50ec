import { DomainError } from '../../domain/errors.js';
import { refreshClaims } from '../core/claims.js';
import { createCallable } from '../core/createCallable.js';

export function createAccountFunctions(services) {
  return {
    refreshClaims: createCallable(async ({ auth }) => {
      if (!auth) throw new DomainError('UNAUTHENTICATED', 'refreshClaims requires a signed-in account');
      const result = await refreshClaims(services, auth.uid);
      return { result, serverTime: await services.clock.getTime(result.chainId) };
    }),
  };
}
