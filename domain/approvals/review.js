import { z } from 'zod';
import { ACCESS, hasAccess } from '../permissions.js';
import { idSchema, noteSchema, storeIdSchema } from '../schemas.js';

export const withdrawRequestSchema = storeIdSchema.extend({ requestId: idSchema });

export const reviewRequestSchema = withdrawRequestSchema.extend({
  decision: z.enum(['approved', 'rejected']),
  comment: noteSchema,
});

/** Nobody reviews their own request, except the owner. */
export function canReviewRequest(user, request) {
  return hasAccess(user, 'approve') && (request.userId !== user.id || hasAccess(user, ACCESS.owner));
}
