// Editing a tier rewrites no member: prices and screens derive the tier from `lifetimeSpend`, and a member's stored
// `tierId` is the tier at their last bill.
import { DomainError } from '../../domain/errors.js';
import { deleteTierSchema, saveTierSchema } from '../../domain/members/schemas.js';
import { ACCESS } from '../../domain/permissions.js';
import { queryTiers } from '../../domain/queries/members.js';

const MAX_TIERS = 10;

/** Copies each tier's `minSpend` to the chain document, which every command reads, so that settling runs no query. */
function saveTierThresholds(documents, tiers) {
  documents.update('', { tierThresholds: tiers.map(({ id, minSpend }) => ({ id, minSpend })) });
}

async function listOtherTiers(documents, tierId) {
  return (await documents.list(queryTiers())).filter((tier) => tier.id !== tierId);
}

async function handleSaveTier({ documents, services }, input) {
  const { tierId = services.generateId(), name, discountPct, minSpend } = input;
  if (input.tierId) await documents.getRequired(`tiers/${tierId}`);
  const otherTiers = await listOtherTiers(documents, tierId);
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
  saveTierThresholds(documents, [...otherTiers, { id: tierId, minSpend }]);
  return { tierId };
}

async function handleDeleteTier({ documents, auditDetails }, { tierId }) {
  auditDetails.name = (await documents.getRequired(`tiers/${tierId}`)).name;
  documents.delete(`tiers/${tierId}`);
  saveTierThresholds(documents, await listOtherTiers(documents, tierId));
}

export const saveTier = { access: ACCESS.owner, schema: saveTierSchema, handler: handleSaveTier };
export const deleteTier = { access: ACCESS.owner, schema: deleteTierSchema, handler: handleDeleteTier };
