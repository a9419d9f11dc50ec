import { queryInbox } from '../../domain/queries/core.js';
import { subscribeToQuery } from '../api/subscriptions';

const WATCHED_MESSAGE_COUNT = 20;

/** Push over the user's inbox in Firestore. Messages arrive only while the app runs. */
export function createPushService({ firestore, notificationPresenter }) {
  const messageHandlers = new Set();
  let permissionPromise = Promise.resolve(false);

  return {
    /** Asks for the notification permission and watches the inbox. Returns a function that stops watching. */
    register({ chainId, userId }) {
      permissionPromise = notificationPresenter.requestPermission().catch((error) => {
        console.warn('notification permission request failed', error);
        return false;
      });
      // The first server snapshot holds messages from before this launch, which only the badge shows.
      let knownIds = null;
      function handleMessages(messages, isFromServer) {
        if (!isFromServer) return;
        const newMessages = messages.filter(({ id, readAt }) => knownIds && !knownIds.has(id) && readAt === null);
        knownIds = new Set(messages.map(({ id }) => id));
        for (const message of newMessages) messageHandlers.forEach((handler) => handler(message));
      }
      const spec = { ...queryInbox({ userId }), limit: WATCHED_MESSAGE_COUNT };
      // The badge has its own listener and reports its own errors; a failed one here is replaced at the next register.
      return subscribeToQuery({ firestore, chainId }, spec, handleMessages, () => (knownIds = null));
    },
    onMessage(handler) {
      messageHandlers.add(handler);
      return () => messageHandlers.delete(handler);
    },
    /** Shows `{ title, body, data }` as a system notification, if the user allows them. */
    async showAlert(content) {
      if (await permissionPromise) await notificationPresenter.present(content);
    },
    onAlertPress: (handler) => notificationPresenter.onPress(handler),
  };
}
