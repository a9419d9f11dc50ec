import { buildSessionMember } from '../../domain/members/loyalty.js';
import { loadTiers } from './loadTiers.js';

/** The `member` field of a session, or null without a `memberId`. */
export async function loadSessionMember(context, memberId) {
  if (!memberId) return null;
  const [member, tiers] = await Promise.all([context.documents.getRequired(`members/${memberId}`), loadTiers(context)]);
  return buildSessionMember(member, tiers);
}
