import { createPushService } from '../../server/services/createPushService.js';

/** Records each send in `chains/{chainId}/devPushes` and still writes the inbox. */
export function createFakePushService(firestore) {
  const inboxService = createPushService(firestore);
  return {
    async send(userIds, title, body, options) {
      await firestore.collection(`chains/${options.chainId}/devPushes`).add({ userIds, title, body });
      await inboxService.send(userIds, title, body, options);
    },
  };
}
