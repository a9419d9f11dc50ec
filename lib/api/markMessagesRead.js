import { doc, updateDoc } from 'firebase/firestore';

/** The one direct write that a client makes. Offline it stays pending in the SDK until the connection returns. */
export function markMessagesRead({ firestore, chainId, userId }, messageIds, readAt) {
  return Promise.all(
    messageIds.map((id) => updateDoc(doc(firestore, `chains/${chainId}/users/${userId}/inbox/${id}`), { readAt })),
  );
}
