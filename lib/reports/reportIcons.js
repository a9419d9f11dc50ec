export const REPORT_ICONS = {
  revenue: 'trending-up',
  gifts: 'gift',
  members: 'users',
  balances: 'check-square',
  cardChanges: 'credit-card',
  exchange: 'repeat',
  coaches: 'award',
  archive: 'archive',
};
