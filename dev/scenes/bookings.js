import { pressButtons } from '../scripts/support/sceneSteps.js';

async function openMatches(page) {
  await page.getByRole('radio', { name: 'Matches' }).click();
}

async function getMatchId({ documents }) {
  return (await documents.list({ path: 'matches' })).find(({ name }) => name === 'Nine-ball open').id;
}

export const scenes = [
  { name: 'bookings-tables', login: 'cashier', route: '/bookings' },
  { name: 'bookings-tables-empty', login: 'areaManager', route: '/bookings' },
  { name: 'bookings-reservation', login: 'cashier', route: '/bookings', prepare: pressButtons(/^(Mr Qian|Ms Wu)/) },
  { name: 'bookings-reserve-error', login: 'cashier', route: '/bookings/reserve', prepare: pressButtons('Reserve') },
  { name: 'bookings-matches', login: 'manager', route: '/bookings', prepare: openMatches },
  { name: 'bookings-match', login: 'manager', route: async (demo) => `/bookings/${await getMatchId(demo)}` },
  {
    name: 'bookings-match-edit',
    login: 'manager',
    route: async (demo) => `/bookings/edit-match?matchId=${await getMatchId(demo)}`,
  },
  { name: 'bookings-match-slot', login: 'manager', route: '/bookings/edit-match', prepare: pressButtons('Add a slot') },
];
