import { notifyPermissionHolders } from '../notifications/notify.js';

/** Files a pending request at `context.store` and notifies its reviewers. Returns the id of the request document. */
export function createRequest({ documents, services, store, user, now, afterCommit }, { kind, payload }) {
  const id = services.generateId();
  documents.create(`requests/${id}`, {
    kind,
    payload,
    storeId: store.id,
    userId: user.id,
    userName: user.name,
    status: 'pending',
    createdAt: now,
    reviewerId: null,
    reviewerName: null,
    reviewedAt: null,
    comment: null,
  });
  afterCommit((context) =>
    notifyPermissionHolders(
      context,
      { permission: 'approve', storeId: store.id, exceptUserId: user.id },
      { messageKey: `requested.${kind}`, params: { name: user.name, store: store.name }, route: `/approvals/${id}` },
    ),
  );
  return id;
}
