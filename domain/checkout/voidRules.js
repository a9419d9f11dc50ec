import { MINUTE_MS } from '../time.js';

const OWN_VOID_WINDOW_MS = 2 * MINUTE_MS;

/** True while the user who opened a session may void it with no reason and no `session.reverse`. */
export function isOwnVoidAllowed(session, { userId, now }) {
  return (
    session.openedBy.id === userId &&
    session.businessDate === null &&
    session.lines.length === 0 &&
    now - session.startedAt <= OWN_VOID_WINDOW_MS
  );
}
