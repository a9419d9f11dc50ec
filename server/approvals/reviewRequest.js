import { canReviewRequest, reviewRequestSchema } from '../../domain/approvals/review.js';
import { DomainError } from '../../domain/errors.js';
import { notifyUsers } from '../notifications/notify.js';
import { loadPendingRequest } from './loadPendingRequest.js';
import { REQUEST_KINDS } from './requestKinds.js';

async function handleReviewRequest(context, { storeId, requestId, decision, comment }) {
  const { documents, user, now } = context;
  const request = await loadPendingRequest(context, { storeId, requestId });
  if (!canReviewRequest(user, request))
    throw new DomainError('OWN_REQUEST', `user ${user.id} filed request ${requestId}`);

  const { approve, reject } = REQUEST_KINDS[request.kind];
  await (decision === 'approved' ? approve : reject)?.(context, request);
  documents.update(`requests/${requestId}`, {
    status: decision,
    reviewerId: user.id,
    reviewerName: user.name,
    reviewedAt: now,
    comment,
  });
  if (request.userId !== user.id) {
    const notification = {
      messageKey: `${decision}.${request.kind}`,
      params: { name: user.name },
      route: `/approvals/${requestId}`,
    };
    context.afterCommit((committedContext) => notifyUsers(committedContext, [request.userId], notification));
  }
}

export const reviewRequest = { access: 'approve', schema: reviewRequestSchema, handler: handleReviewRequest };
