import { DomainError } from '../../domain/errors.js';
import { findTier } from '../../domain/members/loyalty.js';
import { deleteTierSchema, saveTierSchema } from '../../domain/members/schemas.js';
import { ACCESS } from '../../domain/permissions.js';
import { queryMembers, queryTiers } from '../../domain/queries/members.js';
import { runChainTransaction } from '../core/chainDocuments.js';
import { loadTiers } from './loadTiers.js';

const MAX_TIERS = 10;
const REASSIGNMENT_PAGE_SIZE = 300;

async function handleSaveTier({ documents, services }, input) {
  const { tierId = services.generateId(), name, discountPct, minSpend } = input;
  if (input.tierId) await documents.getRequired(`tiers/${tierId}`);
  const otherTiers = (await documents.list(queryTiers())).filter((tier) => tier.id !== tierId);
  if (otherTiers.length >= MAX_TIERS) {
    throw new DomainError('TOO_MANY', `chain would exceed ${MAX_TIERS} tiers`, { limit: MAX_TIERS });
  }
  const conflictingTier = otherTiers.find((tier) => tier.minSpend === minSpend);
  if (conflictingTier) {
    throw new DomainError('TIER_SPEND_TAKEN', `tier ${conflictingTier.id} has minSpend ${minSpend}`, {
      field: 'minSpend',
      name: conflictingTier.name,
    });
  }
  documents.set(`tiers/${tierId}`, { name, discountPct, minSpend });
  return { tierId };
}

async function handleDeleteTier({ documents, auditDetails }, { tierId }) {
  auditDetails.name = (await documents.getRequired(`tiers/${tierId}`)).name;
  documents.delete(`tiers/${tierId}`);
}

/** Updates each stored `tierId`. Prices and screens derive the tier from `lifetimeSpend` and do not wait for this. */
async function reassignTiers(context) {
  const tiers = await loadTiers(context);
  const getTierId = (member) => findTier(tiers, member.lifetimeSpend)?.id ?? null;
  let cursor = null;
  do {
    const page = await context.documents.listPage(queryMembers({}), { cursor, pageSize: REASSIGNMENT_PAGE_SIZE });
    const stalePaths = page.items
      .filter((member) => member.tierId !== getTierId(member))
      .map((member) => `members/${member.id}`);
    await runChainTransaction(context.services.firestore, context.chainId, async (documents) => {
      for (const member of await documents.getAll(stalePaths)) {
        documents.update(`members/${member.id}`, { tierId: getTierId(member) });
      }
    });
    cursor = page.nextCursor;
  } while (cursor);
}

const sharedDefinition = { access: ACCESS.owner, complete: reassignTiers };

export const saveTier = { ...sharedDefinition, schema: saveTierSchema, handler: handleSaveTier };
export const deleteTier = { ...sharedDefinition, schema: deleteTierSchema, handler: handleDeleteTier };
