import { idSchema } from '../schemas.js';

const MEMBER_CODE_PREFIX = 'baize-member:';

/** The text of the QR code that a member shows at the counter. */
export function buildMemberCode(memberId) {
  return `${MEMBER_CODE_PREFIX}${memberId}`;
}

/** Returns the member id in a scanned code, or null if `text` is not a member code. */
export function parseMemberCode(text) {
  const code = text.trim();
  if (!code.startsWith(MEMBER_CODE_PREFIX)) return null;
  return idSchema.safeParse(code.slice(MEMBER_CODE_PREFIX.length)).data ?? null;
}
