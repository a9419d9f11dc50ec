import { passwordSignInSchema, requestCodeSchema, verifyCodeSchema } from '../../domain/accounts/schemas.js';
import { DomainError } from '../../domain/errors.js';
import { refreshClaims } from '../core/claims.js';
import { createCallable } from '../core/createCallable.js';
import { parseInput } from '../core/parseRequest.js';
import { requestSignInCode, verifyPassword, verifySignInCode } from './signIn.js';

/** Google's front end appends the caller's address to X-Forwarded-For; the caller can forge any earlier entry. */
function getIpAddress({ headers, ip }) {
  return headers['x-forwarded-for']?.split(',').at(-1).trim() ?? ip;
}

function createSignInCallable(services, schema, handler) {
  return createCallable(async ({ data, rawRequest }) => {
    const input = parseInput(schema, data ?? {});
    const now = await services.clock.getTime();
    return { result: await handler({ services, now, ipAddress: getIpAddress(rawRequest) }, input), serverTime: now };
  });
}

export function createAccountFunctions(services) {
  return {
    requestSignInCode: createSignInCallable(services, requestCodeSchema, requestSignInCode),
    verifySignInCode: createSignInCallable(services, verifyCodeSchema, verifySignInCode),
    verifyPassword: createSignInCallable(services, passwordSignInSchema, verifyPassword),
    refreshClaims: createCallable(async ({ auth }) => {
      if (!auth) throw new DomainError('UNAUTHENTICATED', 'refreshClaims requires a signed-in account');
      const result = await refreshClaims(services, auth.uid);
      return { result, serverTime: await services.clock.getTime(result.chainId) };
    }),
  };
}
