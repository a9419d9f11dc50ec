// Each reply lists its fields, so that no staff name or staff note reaches a member.
import { ACCESS } from '../../domain/permissions.js';
import { ownPageSchema } from '../../domain/portal/schemas.js';
import { queryMemberCardChanges } from '../../domain/queries/members.js';
import { queryCoupons } from '../../domain/queries/promotions.js';
import { loadVisitPage } from '../members/loadVisitPage.js';

function toOwnCardChange({ id, type, amount, bonusAmount, balanceAfter, storeId, at, sessionId, tableLabel }) {
  return { id, type, amount, bonusAmount, balanceAfter, storeId, at, sessionId, tableLabel };
}

function toOwnCoupon({ id, name, type, value, validFrom, validTo, used, active }) {
  return { id, name, type, value, validFrom, validTo, used, active };
}

function defineOwnList(buildSpec, toItem) {
  return {
    access: ACCESS.member,
    schema: ownPageSchema,
    async handler({ documents, memberId }, { cursor }) {
      const { items, nextCursor } = await documents.listPage(buildSpec({ memberId }), { cursor });
      return { items: items.map(toItem), nextCursor };
    },
  };
}

export const listOwnCardChanges = defineOwnList(queryMemberCardChanges, toOwnCardChange);
export const listOwnCoupons = defineOwnList(queryCoupons, toOwnCoupon);

export const listOwnVisits = {
  access: ACCESS.member,
  schema: ownPageSchema,
  handler: (context, { cursor }) => loadVisitPage(context, { memberId: context.memberId, cursor }),
};
