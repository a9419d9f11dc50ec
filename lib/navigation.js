import { router } from 'expo-router';
import { ACCESS } from '../domain/permissions.js';

export const TABS = [
  { name: 'dashboard', icon: 'stats-chart', access: 'report.view' },
  { name: 'tables', icon: 'grid', access: 'table.operate' },
  { name: 'members', icon: 'people', access: 'member.view' },
  { name: 'stock', icon: 'cube', access: 'stock.view' },
  { name: 'me', icon: 'person-circle', access: ACCESS.staff },
];

/** A screen opened by a link has no history, so it goes to the first tab. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
