import { hallSchema } from '../../domain/portal/schemas.js';
import { createPublicCallable } from '../accounts/createPublicCallable.js';
import { consumeRateLimits } from '../accounts/rateLimits.js';
import { createChainReader, runChainTransaction } from '../core/chainDocuments.js';

/** All that a hall's link reveals before sign-in. */
async function getHall({ services, now, ipAddress }, { chainId }) {
  await runChainTransaction(services.firestore, null, (documents) =>
    consumeRateLimits(documents, { hallLookupsByAddress: ipAddress }, now),
  );
  const { name, country } = await createChainReader(services.firestore, chainId).getRequired('');
  return { name, country };
}

export function createPortalFunctions(services) {
  return { getHall: createPublicCallable(services, hallSchema, getHall) };
}
