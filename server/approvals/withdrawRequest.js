import { withdrawRequestSchema } from '../../domain/approvals/review.js';
import { ACCESS } from '../../domain/permissions.js';
import { createPermissionError } from '../core/authorize.js';
import { loadPendingRequest } from './loadPendingRequest.js';
import { markRequestWithdrawn } from './markRequestWithdrawn.js';
import { REQUEST_KINDS } from './requestKinds.js';

async function handleWithdrawRequest(context, input) {
  const request = await loadPendingRequest(context, input);
  if (request.userId !== context.user.id) {
    throw createPermissionError(`user ${context.user.id} did not file request ${request.id}`);
  }
  await REQUEST_KINDS[request.kind].reject?.(context, request);
  markRequestWithdrawn(context, request.id);
}

export const withdrawRequest = { access: ACCESS.staff, schema: withdrawRequestSchema, handler: handleWithdrawRequest };
