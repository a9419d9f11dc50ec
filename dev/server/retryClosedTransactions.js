const MAX_ATTEMPT_COUNT = 5;
const CLOSED_MESSAGE = 'Transaction is invalid or closed';

/**
 * Firestore answers a transaction that lost a lock with ABORTED, which the SDK retries. The emulator sometimes answers
 * with INVALID_ARGUMENT instead, so this makes `firestore` retry that too.
 */
export function retryClosedTransactions(firestore) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = async function runWithRetries(callback, options) {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await runTransaction(callback, options);
      } catch (error) {
        if (!error.message.includes(CLOSED_MESSAGE) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  };
}
