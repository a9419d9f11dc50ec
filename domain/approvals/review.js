import { z } from 'zod';
import { ACCESS, hasAccess } from '../permissions.js';
import { idSchema, noteSchema } from '../schemas.js';

export const reviewRequestSchema = z.object({
  storeId: idSchema,
  requestId: idSchema,
  decision: z.enum(['approved', 'rejected']),
  comment: noteSchema,
});

/** Nobody reviews their own request, except the owner. */
export function canReviewRequest(user, request) {
  return hasAccess(user, 'approve') && (request.userId !== user.id || hasAccess(user, ACCESS.owner));
}
