/** 'open', 'held', 'settled', 'reversed', 'void' or 'write_off'. */
export function getBillStatus(session) {
  if (session.status === 'void') return session.closure.kind;
  return session.status === 'held' && session.reversal ? 'reversed' : session.status;
}
