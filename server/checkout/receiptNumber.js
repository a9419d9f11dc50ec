import { randomInt } from 'node:crypto';

function drawDigitGroup() {
  return String(randomInt(10_000)).padStart(4, '0');
}

/** A random number such as 4821-3907 that no receipt of the chain has. A counter would serialise settlements. */
export async function reserveReceiptNumber({ documents, store }, sessionId) {
  for (;;) {
    const receiptNumber = `${drawDigitGroup()}-${drawDigitGroup()}`;
    const path = `receiptNumbers/${receiptNumber}`;
    if (!(await documents.get(path))) {
      documents.create(path, { storeId: store.id, sessionId });
      return receiptNumber;
    }
  }
}
