import { createCallable } from '../core/createCallable.js';
import { parseInput } from '../core/parseRequest.js';

/** Google's front end appends the caller's address to X-Forwarded-For; the caller can forge any earlier entry. */
function getIpAddress({ headers, ip }) {
  return headers['x-forwarded-for']?.split(',').at(-1).trim() ?? ip;
}

/** A callable that needs no sign-in. `handler({ services, now, ipAddress }, input)` applies its own rate limits. */
export function createPublicCallable(services, schema, handler) {
  return createCallable(async ({ data, rawRequest }) => {
    const input = parseInput(schema, data ?? {});
    const now = await services.clock.getTime();
    return { result: await handler({ services, now, ipAddress: getIpAddress(rawRequest) }, input), serverTime: now };
  });
}
