import { DAY_MS } from '../../domain/time.js';
import {
  createEmptyChainLogin,
  pressButton,
  pressButtonsContaining,
  scrollToEnd,
} from '../scripts/support/sceneSteps.js';

const attendance = { login: 'coach', route: '/attendance' };
const team = { login: 'manager', route: '/team-attendance' };
const missedClockOut = {
  route: '/attendance',
  login: createEmptyChainLogin('coach', ({ actor, storeId, clock }) => {
    clock.advance(-DAY_MS);
    return actor.execute('recordPunch', { storeId, type: 'in' });
  }),
};

function openRequests(page) {
  return page.getByRole('radio', { name: 'Requests' }).click();
}

async function openOwnRequest(page) {
  await openRequests(page);
  await pressButton(page, /^Paid leave/);
}

export const scenes = [
  { name: 'attendance', ...attendance },
  { name: 'attendance-shifts', ...attendance, prepare: (page) => scrollToEnd(page, 'Shifts') },
  { name: 'attendance-shift', ...attendance, prepare: pressButtonsContaining(/On shift since/) },
  { name: 'attendance-fix-time', ...attendance, prepare: pressButtonsContaining(/On shift since/, 'Fix time') },
  { name: 'attendance-correction', ...attendance, prepare: pressButtonsContaining('Correct a punch', 'Send request') },
  { name: 'attendance-missed', ...missedClockOut },
  {
    name: 'attendance-missed-add',
    ...missedClockOut,
    prepare: pressButtonsContaining('Add time', 'Clock-out time', 'Done'),
  },
  { name: 'attendance-leave', ...attendance, prepare: pressButtonsContaining('Request leave') },
  { name: 'attendance-requests', ...attendance, prepare: openRequests },
  { name: 'attendance-requests-empty', ...attendance, login: 'owner', prepare: openRequests },
  { name: 'attendance-request', ...attendance, prepare: openOwnRequest },
  {
    name: 'attendance-request-withdraw',
    ...attendance,
    async prepare(page) {
      await openOwnRequest(page);
      await pressButton(page, 'Withdraw request');
    },
  },
  { name: 'attendance-empty', ...attendance, login: 'owner' },
  { name: 'attendance-team', ...team },
  {
    name: 'attendance-team-member',
    ...team,
    route: ({ staff }) => `/team-attendance/${staff.cashier.id}?name=${staff.cashier.name}`,
  },
  { name: 'attendance-team-wide', ...team, width: 1280, prepare: pressButtonsContaining(/^Sun Hao/) },
];
