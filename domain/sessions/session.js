/** A new open session. `table` is null for a counter sale, which has no table time. */
export function buildSession({ id, store, table, startedAt, openedBy }) {
  return {
    id,
    storeId: store.id,
    timezone: store.timezone,
    status: 'open',
    tableId: table?.id ?? null,
    tableLabel: table?.label ?? null,
    hasTableTime: table !== null,
    rateCentsPerHour: table?.rateCentsPerHour ?? 0,
    rateWindows: table?.rateWindows ?? [],
    rateChanges: [],
    startedAt,
    endedAt: null,
    pauses: [],
    pausedMs: 0,
    heldAt: null,
    lines: [],
    memberId: null,
    member: null,
    coachId: null,
    package: null,
    coupon: null,
    discount: null,
    note: '',
    openedBy,
    appliedRequestIds: [],
    businessDate: null,
    receipt: null,
  };
}

export function isUnsettled(session) {
  return session.status === 'open' || session.status === 'held';
}

export function isPaused(session) {
  return session.pauses.at(-1)?.endedAt === null;
}

/** The `pausedMs` of `pauses` that have all ended. */
export function sumPausedMs(pauses) {
  return pauses.reduce((total, pause) => total + pause.endedAt - pause.startedAt, 0);
}

/** The state of the table that `session` occupies. */
export function getTableState(session) {
  if (!session || !isUnsettled(session)) return 'free';
  if (session.status === 'held') return 'held';
  return isPaused(session) ? 'paused' : 'in_use';
}

/** The instant up to which time is billed: fixed for a settled or held bill, otherwise `now`. */
export function getBillingEnd(session, now) {
  return session.endedAt ?? session.heldAt ?? now;
}

/** Ids of the coaches whose line is still running. */
export function listActiveCoachIds(session) {
  if (!session || !isUnsettled(session)) return [];
  return session.lines.filter((line) => line.kind === 'coach' && line.endedAt === null).map((line) => line.refId);
}
