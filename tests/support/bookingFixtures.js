import { createMember } from './memberFixtures.js';

export const MATCH_SLOT = { date: '2027-01-09', time: '19:00', capacity: 2 };

/** A match with one slot on the day after the test's start. Returns `{ storeId, matchId, slotId }`. */
export async function createMatch(chain, slotFields) {
  const { storeId } = chain;
  const slots = [{ ...MATCH_SLOT, ...slotFields }];
  const { matchId, slotIds } = await chain.manager.execute('saveMatch', { storeId, name: 'Nine-ball open', slots });
  return { storeId, matchId, slotId: slotIds[0] };
}

export function createMembers(chain, memberCount) {
  return Promise.all(
    Array.from({ length: memberCount }, (_, index) =>
      createMember(chain, { name: `Member ${index + 1}`, phone: `+86${13800000001 + index}` }),
    ),
  );
}

/** Reserves T1 from 20:00 to 22:00 on the day of the test's start, unless `fields` says otherwise. */
export function createReservation(chain, fields) {
  return chain.cashier.execute('createReservation', {
    storeId: chain.storeId,
    tableId: chain.tableIds[0],
    date: '2027-01-08',
    time: '20:00',
    minutes: 120,
    guestName: 'Mr Qian',
    ...fields,
  });
}
