import { getStoreDate } from '../../domain/time.js';
import { pressButtons } from '../scripts/support/sceneSteps.js';

async function openMatches(page) {
  await page.getByRole('radio', { name: 'Matches' }).click();
}

async function getMatchId({ documents }) {
  return (await documents.list({ path: 'matches' })).find(({ name }) => name === 'Nine-ball open').id;
}

async function getMatchRoute(demo) {
  return `/bookings/${await getMatchId(demo)}`;
}

async function getMatchEditorRoute(demo) {
  return `/bookings/edit-match?matchId=${await getMatchId(demo)}`;
}

async function getGuestDayRoute({ documents, stores }) {
  const { startAt } = (await documents.list({ path: 'reservations' })).find(({ guestName }) => guestName === 'Ms Wu');
  return `/bookings?date=${getStoreDate(stores.riverside, startAt)}`;
}

export const scenes = [
  { name: 'bookings-tables', login: 'cashier', route: getGuestDayRoute },
  { name: 'bookings-tables-empty', login: 'areaManager', route: '/bookings' },
  { name: 'bookings-reservation', login: 'cashier', route: getGuestDayRoute, prepare: pressButtons(/^Ms Wu/) },
  { name: 'bookings-calendar', login: 'cashier', route: '/bookings', prepare: pressButtons('Date') },
  { name: 'bookings-reserve-error', login: 'cashier', route: '/bookings/reserve', prepare: pressButtons('Reserve') },
  { name: 'bookings-matches', login: 'manager', route: '/bookings', prepare: openMatches },
  { name: 'bookings-matches-empty', login: 'areaManager', route: '/bookings', prepare: openMatches },
  { name: 'bookings-match', login: 'manager', route: getMatchRoute },
  { name: 'bookings-match-menu', login: 'manager', route: getMatchRoute, prepare: pressButtons(/, Signed up /) },
  { name: 'bookings-match-member', login: 'manager', route: getMatchRoute, prepare: pressButtons('Book a member') },
  { name: 'bookings-match-edit', login: 'manager', route: getMatchEditorRoute },
  {
    name: 'bookings-match-cancel',
    login: 'manager',
    route: getMatchEditorRoute,
    prepare: pressButtons('Cancel match'),
  },
  { name: 'bookings-match-slot', login: 'manager', route: '/bookings/edit-match', prepare: pressButtons('Add a slot') },
];
