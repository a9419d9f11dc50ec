import { queryTiers } from '../../domain/queries/members.js';
import { createChainReader } from '../core/chainDocuments.js';

/** Reads outside the caller's transaction, so that commands in all stores do not lock the tiers. */
export function loadTiers({ services, chainId }) {
  return createChainReader(services.firestore, chainId).list(queryTiers());
}
