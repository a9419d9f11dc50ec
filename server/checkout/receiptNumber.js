import { createHash } from 'node:crypto';

/** Eight digits such as 4821-3907, spread evenly by a hash. A counter would serialise settlements. */
function deriveReceiptNumber({ sessionId, endedAt }, attemptIndex) {
  const hash = createHash('sha256').update(`${sessionId} ${endedAt} ${attemptIndex}`).digest();
  const digits = String(hash.readUIntBE(0, 6) % 1e8).padStart(8, '0');
  return `${digits.slice(0, 4)}-${digits.slice(4)}`;
}

/** The reservation of a candidate number. It follows from the input, so the first one can be prefetched. */
export function getReceiptNumberPath(input, attemptIndex = 0) {
  return `receiptNumbers/${deriveReceiptNumber(input, attemptIndex)}`;
}

/** The first candidate that no receipt of the chain has. */
export async function reserveReceiptNumber({ documents, store }, input) {
  let attemptIndex = 0;
  while (await documents.get(getReceiptNumberPath(input, attemptIndex))) attemptIndex += 1;
  documents.create(getReceiptNumberPath(input, attemptIndex), { storeId: store.id, sessionId: input.sessionId });
  return deriveReceiptNumber(input, attemptIndex);
}
