import { runChainTransaction } from '../core/chainDocuments.js';

/** Delivers to each user's inbox, which the app watches. There is no push vendor. */
export function createPushService(firestore) {
  return {
    send(userIds, title, body, { chainId, route, messageId, createdAt }) {
      return runChainTransaction(firestore, chainId, async (documents) => {
        const paths = userIds.map((userId) => `users/${userId}/inbox/${messageId}`);
        const existingMessages = await documents.getAll(paths);
        for (const path of paths.filter((_, index) => !existingMessages[index])) {
          documents.create(path, { title, body, route, createdAt, readAt: null });
        }
      });
    },
  };
}
