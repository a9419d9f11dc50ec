import {
  createEmptyChainLogin,
  pressButton,
  pressButtonsContaining,
  scrollToEnd,
} from '../scripts/support/sceneSteps.js';

async function openClosedDay(page, { documents, stores }) {
  const closes = await documents.list({ path: 'dailyCloses', orderBy: [['date', 'desc']], limit: 9 });
  const { date } = closes.find(({ storeId }) => storeId === stores.riverside.id);
  await pressButtonsContaining('Choose a day')(page);
  await page.locator(`[data-testid$="day_${date}"]`).click();
}

const cashShift = { login: 'cashier', route: '/cash-shift' };
const dailyClose = { login: 'manager', route: '/daily-close' };

export const scenes = [
  { name: 'closing-cash', ...cashShift },
  { name: 'closing-cash-pay-out', ...cashShift, prepare: pressButtonsContaining('Pay out') },
  { name: 'closing-cash-count', ...cashShift, prepare: pressButtonsContaining('Count and hand over') },
  { name: 'closing-cash-counted', ...cashShift, prepare: pressButtonsContaining(/short/) },
  { name: 'closing-cash-empty', login: 'areaManager', route: '/cash-shift' },
  {
    name: 'closing-cash-start',
    ...cashShift,
    login: 'areaManager',
    prepare: pressButtonsContaining('Start a cash shift'),
  },
  { name: 'closing-day', ...dailyClose },
  { name: 'closing-day-end', ...dailyClose, prepare: (page) => scrollToEnd(page, 'Exceptions by staff') },
  { name: 'closing-day-exceptions', ...dailyClose, prepare: pressButtonsContaining(/Pay-out/) },
  { name: 'closing-day-confirm', ...dailyClose, prepare: pressButtonsContaining(/^Close \w/) },
  { name: 'closing-day-calendar', ...dailyClose, prepare: pressButtonsContaining('Choose a day') },
  { name: 'closing-day-closed', login: 'owner', route: '/daily-close', prepare: openClosedDay },
  { name: 'closing-day-wide', ...dailyClose, width: 1280 },
  {
    name: 'closing-day-reopen',
    ...dailyClose,
    login: 'owner',
    async prepare(page, demo) {
      await openClosedDay(page, demo);
      await pressButton(page, 'Reopen');
    },
  },
  {
    name: 'closing-day-uncounted',
    ...dailyClose,
    login: createEmptyChainLogin('manager', ({ actor, storeId }) =>
      actor.execute('openCashShift', { storeId, openingFloat: '200' }),
    ),
  },
];
