/** The status of a request has no value for a withdrawal, so it is a rejection without a reviewer. */
export function markRequestWithdrawn({ documents, now }, requestId) {
  documents.update(`requests/${requestId}`, { status: 'rejected', isWithdrawn: true, reviewedAt: now });
}
