import { loginToEmptyChain } from '../scripts/support/sceneSteps.js';

function openRequest(kindName) {
  return (page) =>
    page
      .getByRole('button', { name: new RegExp(`· ${kindName},`) })
      .first()
      .click();
}

const APPROVALS = { login: 'owner', route: '/approvals' };

export const scenes = [
  { name: 'approvals', ...APPROVALS },
  { name: 'approvals-discount', ...APPROVALS, prepare: openRequest('Discount') },
  { name: 'approvals-transfer', ...APPROVALS, prepare: openRequest('Stock transfer') },
  { name: 'approvals-leave', ...APPROVALS, prepare: openRequest('Leave') },
  { name: 'approvals-correction', ...APPROVALS, prepare: openRequest('Punch correction') },
  { name: 'approvals-history', ...APPROVALS, prepare: (page) => page.getByRole('radio', { name: 'History' }).click() },
  { name: 'approvals-wide', ...APPROVALS, width: 1280, prepare: openRequest('Discount') },
  { name: 'approvals-empty', ...APPROVALS, login: loginToEmptyChain },
  { name: 'approvals-inbox', login: 'manager', route: '/inbox' },
  { name: 'approvals-inbox-empty', login: loginToEmptyChain, route: '/inbox' },
];
