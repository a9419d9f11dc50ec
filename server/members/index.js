import { adjustBalance, adjustPoints } from './adjustmentCommands.js';
import { exchangeBalance } from './exchangeBalance.js';
import { getSessionMember, listMemberVisits } from './memberQueries.js';
import { createMember, removeMemberPin, setMemberPin, updateMember } from './profileCommands.js';
import { deleteTier, saveTier } from './tierCommands.js';
import { refundTopup, topUpMember } from './topupCommands.js';

export const commands = {
  createMember,
  updateMember,
  setMemberPin,
  removeMemberPin,
  topUpMember,
  refundTopup,
  exchangeBalance,
  adjustBalance,
  adjustPoints,
  saveTier,
  deleteTier,
};

export const queries = { getSessionMember, listMemberVisits };
