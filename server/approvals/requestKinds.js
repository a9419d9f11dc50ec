import { correctionRequest, leaveRequest } from '../attendance/attendanceRequests.js';
import { discountRequest } from '../checkout/discountRequest.js';
import { transferRequest } from '../stock/transferRequest.js';

/** Each kind has `approve(context, request)` and may have `reject(context, request)`, which a withdrawal also runs. */
export const REQUEST_KINDS = {
  discount: discountRequest,
  transfer: transferRequest,
  correction: correctionRequest,
  leave: leaveRequest,
};
