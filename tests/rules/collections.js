const STORE = 'riverside';
const MANAGERS = ['owner', 'manager'];
const COUNTER_STAFF = [...MANAGERS, 'cashier'];
const ALL_STAFF = [...COUNTER_STAFF, 'coach'];

function describeDocuments(paths, access) {
  return paths.map((path) => ({ path, fields: { storeId: STORE }, ...access }));
}

/**
 * One document of every collection, at the store `riverside`. `readers` are that store's roles that may read it.
 * `isChainWide` lets the same roles of another store read it too.
 */
export const DOCUMENTS = [
  ...describeDocuments(
    [
      '',
      `stores/${STORE}`,
      'roles/r',
      'tiers/t',
      'topupOffers/o',
      'pointRewards/r',
      'packages/p',
      'categories/c',
      'warehouses/w',
    ],
    { readers: ALL_STAFF, isChainWide: true },
  ),
  ...describeDocuments(
    ['coaches/c', 'coachAssignments/c', 'goods/g', 'members/m', 'cardChanges/c', 'coupons/c', 'deals/d'],
    { readers: COUNTER_STAFF, isChainWide: true },
  ),
  ...describeDocuments([`stores/${STORE}/closeMarkers/d`], { readers: ALL_STAFF }),
  ...describeDocuments(
    [
      'tables/t',
      'tableTypes/t',
      'stockLevels/s',
      'matches/m',
      'bookings/b',
      'reservations/r',
      `stores/${STORE}/goodsSales/m`,
    ],
    { readers: COUNTER_STAFF },
  ),
  ...describeDocuments(
    [
      'vouchers/v',
      'ledgerEntries/e',
      'dailyCloses/d',
      'insights/i',
      'distributions/d',
      ...['dailySummaries/d', 'monthlySummaries/m', 'balances/current'].map((path) => `stores/${STORE}/${path}`),
    ],
    { readers: MANAGERS },
  ),
  ...describeDocuments(['commissionRules/r', `financeSettings/${STORE}`], { readers: ['owner'] }),
  { path: 'sessions/open', fields: { storeId: STORE, status: 'open' }, readers: COUNTER_STAFF },
  { path: 'sessions/settled', fields: { storeId: STORE, status: 'settled' }, readers: MANAGERS },
  { path: 'requests/r', fields: { storeId: STORE, userId: 'coach' }, readers: [...MANAGERS, 'coach'] },
  { path: 'punches/p', fields: { storeId: STORE, userId: 'coach' }, readers: [...MANAGERS, 'coach'] },
  { path: 'payrollLines/p', fields: { storeId: STORE, userId: 'coach' }, readers: ['owner', 'coach'] },
  { path: 'imports/i', fields: { storeId: STORE, userId: 'manager' }, readers: ['manager'] },
  { path: 'users/coach/inbox/m', fields: { readAt: null, route: null }, readers: ['coach'] },
  ...describeDocuments(
    [
      'auditLog/a',
      'commandResults/r',
      'exceptions/e',
      'memberLinks/member',
      'sessions/settled/orderLines/l',
      'sessions/settled/payments/p',
      'stockMoves/m',
      'archivedLedgerEntries/d',
      'archivedSessions/d',
      'cashShifts/d',
      'dayReopenings/d',
      'goodsBarcodes/d',
      'goodsCosts/d',
      'invitations/d',
      'memberPhones/d',
      'memberPins/d',
      'payDeductions/d',
      'payrollBalances/d',
      'payrollPeriods/d',
      'paySettings/d',
      'receiptNumbers/d',
      'stockAlerts/d',
      'imports/i/importParts/d',
      'imports/i/importBatches/d',
      `stores/${STORE}/closedDates/m`,
      `stores/${STORE}/memberJoins/m`,
      `stores/${STORE}/pendingCloses/d`,
    ],
    { readers: [] },
  ),
];

export const TOP_LEVEL_PATHS = ['staffAccounts/owner', 'signInCodes/c', 'rateLimits/r', 'invitationLookups/i'];
