import { DomainError } from '../../domain/errors.js';
import { parseMemberCode } from '../../domain/members/memberCode.js';
import { useRuntime } from '../../providers/AccountProvider';

/** Returns `findMemberByCode(code)`, which resolves to the `member` field of a session. */
export function useMemberCodeLookup() {
  const { api } = useRuntime();
  return async function findMemberByCode(code) {
    const memberId = parseMemberCode(code);
    if (!memberId) throw new DomainError('NOT_A_MEMBER_CODE', `code ${JSON.stringify(code)} is not a member code`);
    return api.executeQuery('getSessionMember', { memberId });
  };
}
