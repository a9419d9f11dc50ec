import {
  doPeriodsOverlap,
  MAX_ADVANCE_DAY_COUNT,
  MAX_RESERVATION_MINUTES,
  RESERVATION_GRACE_MS,
} from '../../domain/bookings/reservation.js';
import { DomainError } from '../../domain/errors.js';
import { normalizePhone } from '../../domain/phone.js';
import { queryReservations } from '../../domain/queries/bookings.js';
import { queryStoreTables } from '../../domain/queries/core.js';
import { DAY_MS, getTimestamp, MINUTE_MS } from '../../domain/time.js';
import { assertBooked, loadOwnRecord } from './loadOwnRecord.js';

const MAX_RESERVATIONS_PER_MEMBER = 3;

function getPeriod({ store, now }, { date, time, minutes }) {
  const startAt = getTimestamp({ date, time, timezone: store.timezone });
  if (startAt < now - RESERVATION_GRACE_MS) {
    throw new DomainError('RESERVATION_IN_PAST', `startAt ${startAt} is before now ${now}`, { field: 'time' });
  }
  if (startAt > now + MAX_ADVANCE_DAY_COUNT * DAY_MS) {
    throw new DomainError('RESERVATION_TOO_FAR_AHEAD', `date ${date} is over ${MAX_ADVANCE_DAY_COUNT} days ahead`, {
      field: 'date',
      limit: MAX_ADVANCE_DAY_COUNT,
    });
  }
  return { startAt, endAt: startAt + minutes * MINUTE_MS };
}

async function listOverlappingReservations({ documents, store }, period) {
  const fromAt = period.startAt - MAX_RESERVATION_MINUTES * MINUTE_MS;
  const reservations = await documents.list(queryReservations({ storeId: store.id, fromAt, untilAt: period.endAt }));
  return reservations.filter((other) => other.status !== 'cancelled' && doPeriodsOverlap(other, period));
}

/** Prefers a table that is free now, because its present guests may still be playing when the reservation starts. */
async function findUnreservedTable({ documents, store }, tableTypeId, overlappingReservations) {
  const reservedIds = new Set(overlappingReservations.map(({ tableId }) => tableId));
  const candidates = (await documents.list(queryStoreTables({ storeId: store.id }))).filter(
    (table) => table.active && !reservedIds.has(table.id) && (!tableTypeId || table.tableTypeId === tableTypeId),
  );
  if (candidates.length === 0) {
    throw new DomainError(
      'NO_TABLE_AVAILABLE',
      `store ${store.id} has no unreserved table (tableTypeId=${tableTypeId})`,
      { field: 'time' },
    );
  }
  return candidates.find(({ state }) => state === 'free') ?? candidates[0];
}

async function loadUnreservedTable({ documents, store }, tableId, overlappingReservations) {
  const table = await documents.getRequired(`tables/${tableId}`, { storeId: store.id });
  if (!table.active) {
    throw new DomainError('TABLE_NOT_RESERVABLE', `table ${tableId} is not active`, {
      field: 'tableId',
      label: table.label,
    });
  }
  const conflict = overlappingReservations.find((reservation) => reservation.tableId === tableId);
  if (conflict) {
    throw new DomainError('RESERVATION_OVERLAP', `table ${tableId} is taken by reservation ${conflict.id}`, {
      field: 'tableId',
      label: table.label,
      startAt: conflict.startAt,
      endAt: conflict.endAt,
    });
  }
  return table;
}

async function assertBelowMemberLimit({ documents, now }, memberId) {
  const limit = MAX_RESERVATIONS_PER_MEMBER;
  const spec = queryReservations({ memberId, status: 'booked', fromAt: now - RESERVATION_GRACE_MS });
  if ((await documents.list({ ...spec, limit })).length < limit) return;
  throw new DomainError('TOO_MANY_RESERVATIONS', `member ${memberId} has ${limit} upcoming reservations`, { limit });
}

async function getGuestFields({ documents, chain }, { memberId, guestName, phone }) {
  if (!memberId) return { memberId: null, guestName, phone: phone ? normalizePhone(phone, chain.country) : null };
  const member = await documents.getRequired(`members/${memberId}`);
  return { memberId, guestName: member.name, phone: member.phone };
}

/**
 * Reserves a table of `context.store`. `input` has the fields of `createReservationSchema`, or those of
 * `reserveOwnTableSchema` and `memberId`. A member who books without staff may hold only a few upcoming reservations.
 */
export async function reserveTable(context, input) {
  const { documents, services, store, user, now } = context;
  const period = getPeriod(context, input);
  const guestFields = await getGuestFields(context, input);
  if (!user) await assertBelowMemberLimit(context, input.memberId);
  const overlappingReservations = await listOverlappingReservations(context, period);
  const table = input.tableId
    ? await loadUnreservedTable(context, input.tableId, overlappingReservations)
    : await findUnreservedTable(context, input.tableTypeId, overlappingReservations);

  const reservationId = services.generateId();
  documents.create(`reservations/${reservationId}`, {
    storeId: store.id,
    tableId: table.id,
    tableLabel: table.label,
    ...guestFields,
    ...period,
    note: input.note ?? '',
    status: 'booked',
    createdAt: now,
  });
  return { reservationId, tableLabel: table.label, ...period };
}

export async function closeReservation(context, { reservationId, status }) {
  assertBooked(await loadOwnRecord(context, `reservations/${reservationId}`));
  context.documents.update(`reservations/${reservationId}`, { status });
}

export function cancelReservationRecord(context, { reservationId }) {
  return closeReservation(context, { reservationId, status: 'cancelled' });
}
