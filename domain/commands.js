export const MAX_REQUEST_BYTES = 64 * 1024;

/** The input without the member's PIN, which is never hashed, logged or stored on a device. */
export function omitSecrets({ pin, ...input }) {
  return input;
}
