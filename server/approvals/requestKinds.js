/** Each kind has `approve(context, request)` and may have `reject(context, request)`; both run in the review's transaction. */
export const REQUEST_KINDS = {};
