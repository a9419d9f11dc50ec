import { addDays, getStoreDate } from '../../domain/time.js';
import { loginToEmptyChain, pressButtons, pressButtonsContaining } from '../scripts/support/sceneSteps.js';

async function selectAllStores(page) {
  await pressButtonsContaining(/^Switch store/)(page);
  await pressButtonsContaining('All stores')(page);
}

function openDetails(page) {
  return page.getByRole('radio', { name: 'Details' }).click();
}

function scrollTo(text) {
  return (page) =>
    page
      .getByText(text, { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView());
}

function runSteps(...steps) {
  return async (page) => {
    for (const step of steps) await step(page);
  };
}

function defineDashboardScene(name, ...steps) {
  return { name, login: 'owner', route: '/dashboard', prepare: runSteps(selectAllStores, ...steps) };
}

function defineReportScene(name, route, ...steps) {
  return { name: `report-${name}`, login: 'owner', route: `/reports/${route}`, prepare: runSteps(...steps) };
}

function getYearRoute({ stores, now }) {
  const endDate = getStoreDate(stores.riverside, now);
  return `/reports/revenue?storeId=all&preset=custom&startDate=${addDays(endDate, -364)}&endDate=${endDate}`;
}

export const scenes = [
  defineDashboardScene('dashboard'),
  defineDashboardScene('dashboard-week', pressButtonsContaining('7 days'), scrollTo('Trend')),
  defineDashboardScene('dashboard-calendar', pressButtonsContaining('Choose dates')),
  defineDashboardScene(
    'dashboard-offline',
    (page) => page.getByText('Live', { exact: true }).waitFor(),
    (page) => page.context().setOffline(true),
    (page) => page.getByText(/^As of/).waitFor(),
  ),
  { name: 'dashboard-manager', login: 'manager', route: '/dashboard', prepare: pressButtonsContaining('Month') },
  { name: 'dashboard-store', login: 'manager', route: '/dashboard' },
  { name: 'report-hub', login: 'owner', route: '/reports' },
  { name: 'report-no-permission', login: 'cashier', route: '/reports/revenue' },
  defineReportScene('revenue', 'revenue?storeId=all&preset=week'),
  defineReportScene(
    'revenue-groups',
    'revenue?storeId=all&preset=week',
    pressButtonsContaining('Staff'),
    scrollTo('Breakdown'),
  ),
  defineReportScene('revenue-details', 'revenue?storeId=all&preset=week', openDetails),
  defineReportScene('revenue-no-results', 'revenue?preset=week', openDetails, (page) =>
    page.getByRole('textbox').fill('nobody'),
  ),
  defineReportScene('revenue-export', 'revenue?preset=week', pressButtonsContaining('Export')),
  { name: 'report-revenue-year', login: 'owner', route: getYearRoute },
  defineReportScene('gifts-details', 'gifts?preset=week', openDetails),
  defineReportScene('members', 'members?storeId=all&preset=week'),
  defineReportScene('balances', 'balances?storeId=all&preset=week'),
  defineReportScene('card-changes', 'cardChanges?storeId=all&preset=week'),
  defineReportScene('card-changes-details', 'cardChanges?storeId=all&preset=week', openDetails),
  defineReportScene('exchange-details', 'exchange?storeId=all&preset=week', openDetails),
  defineReportScene('exchange-empty', 'exchange?preset=custom&startDate=2020-01-01&endDate=2020-01-31', openDetails),
  defineReportScene('coaches', 'coaches?storeId=all&preset=week'),
  defineReportScene('archive', 'archive?storeId=all&preset=archivedMonth'),
  defineReportScene('stores', 'revenue', pressButtonsContaining('Choose a store')),
  { name: 'report-empty', login: loginToEmptyChain, route: '/reports/revenue' },
  {
    ...defineReportScene('sorted', 'exchange?storeId=all&preset=month', openDetails, pressButtons('Amount')),
    width: 1280,
  },
];
