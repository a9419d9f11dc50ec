import { getSessionMemberSchema, listMemberVisitsSchema } from '../../domain/members/schemas.js';
import { loadSessionMember } from './loadSessionMember.js';
import { loadVisitPage } from './loadVisitPage.js';

export const getSessionMember = {
  access: 'member.view',
  schema: getSessionMemberSchema,
  handler: (context, { memberId }) => loadSessionMember(context, memberId),
};

export const listMemberVisits = { access: 'member.view', schema: listMemberVisitsSchema, handler: loadVisitPage };
