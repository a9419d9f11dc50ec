import { queryStoreTables } from '../../../domain/queries/core.js';
import { addDays, getStoreDate, getWallClock, HOUR_MS, formatHour } from '../../../domain/time.js';

const MATCHES = [
  {
    name: 'Nine-ball open',
    note: 'Race to five, double elimination. ¥30 entry; the winner takes a ¥500 top-up.',
    slots: [
      { dayCount: 2, time: '19:00', capacity: 8, bookedCount: 6 },
      { dayCount: 3, time: '19:00', capacity: 8, bookedCount: 2 },
    ],
  },
  {
    name: "Beginners' clinic with Lin Feng",
    note: 'Stance, bridge and aiming. Cues provided.',
    slots: [{ dayCount: 5, time: '15:00', capacity: 4, bookedCount: 4 }],
  },
  {
    name: 'Snooker league',
    note: 'Best of three frames.',
    slots: [{ dayCount: 9, time: '14:00', capacity: 16, bookedCount: 3 }],
  },
];
const RESERVATIONS = [
  { label: 'T7', hourCount: 1, minutes: 120, guestName: 'Mr Qian', phone: '13700000011' },
  { label: 'R1', hourCount: 2, minutes: 240, guestName: 'Ms Wu', phone: '13700000012', note: 'Birthday, six guests' },
  { label: 'S2', hourCount: 3, minutes: 90, guestName: 'Tang Rui' },
  { label: 'T1', hourCount: 25, minutes: 120, guestName: 'Huaxin Design', phone: '13700000013', note: 'Team evening' },
];
const BOOKING_MEMBER_COUNT = 16;

async function seedMatch({ staff, stores, now }, { slots, ...fields }, memberIds) {
  const storeId = stores.riverside.id;
  const today = getStoreDate(stores.riverside, now);
  const { matchId, slotIds } = await staff.manager.execute('saveMatch', {
    storeId,
    ...fields,
    slots: slots.map(({ dayCount, time, capacity }) => ({ date: addDays(today, dayCount), time, capacity })),
  });
  for (const [slotIndex, { bookedCount }] of slots.entries()) {
    for (const memberId of memberIds.splice(0, bookedCount)) {
      await staff.cashier.execute('bookMatch', { storeId, matchId, slotId: slotIds[slotIndex], memberId });
    }
  }
}

async function seedReservations({ staff, stores, documents, now }) {
  const { id: storeId, timezone } = stores.riverside;
  const tables = await documents.list(queryStoreTables({ storeId }));
  for (const { label, hourCount, ...fields } of RESERVATIONS) {
    const { date, hour } = getWallClock({ timestampMs: now + hourCount * HOUR_MS, timezone });
    const tableId = tables.find((table) => table.label === label).id;
    await staff.cashier.execute('createReservation', { storeId, tableId, date, time: formatHour(hour), ...fields });
  }
}

export async function seedBookings(demo) {
  const members = await demo.documents.list({
    path: 'members',
    orderBy: [['phone', 'desc']],
    limit: BOOKING_MEMBER_COUNT,
  });
  const memberIds = members.map(({ id }) => id);
  for (const match of MATCHES) await seedMatch(demo, match, memberIds);
  await seedReservations(demo);
}
