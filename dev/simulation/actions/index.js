import { managerActions } from './managerActions.js';
import { ownerActions } from './ownerActions.js';
import { paymentActions } from './paymentActions.js';
import { sessionActions } from './sessionActions.js';

// An action is `{ weight, runAction(view) }`. One that is `isQueued` also runs offline; one with no target does nothing.
const ACTIONS_BY_ROLE = {
  cashier: [...sessionActions, ...paymentActions],
  manager: [...sessionActions, ...paymentActions, ...managerActions],
  owner: ownerActions,
};

export function listActions(roleId) {
  return ACTIONS_BY_ROLE[roleId];
}
