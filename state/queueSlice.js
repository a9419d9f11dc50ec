import { createSelector, createSlice } from '@reduxjs/toolkit';

/** A read-only copy of the command log, for screens. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: { commands: [] },
  reducers: { setCommands: (_, { payload }) => ({ commands: payload }) },
  selectors: { selectCommands: (state) => state.commands },
});

export const { setCommands } = queueSlice.actions;
export const { selectCommands } = queueSlice.selectors;

function createStatusSelector(statuses) {
  return createSelector(selectCommands, (commands) => commands.filter(({ status }) => statuses.includes(status)));
}

export const selectPendingCommands = createStatusSelector(['pending']);
/** Commands that the last snapshot may not include yet. */
export const selectProjectedCommands = createStatusSelector(['pending', 'acknowledged']);
export const selectRejectedCommands = createStatusSelector(['rejected']);
/** Money commands whose reply was lost, until the user has seen how they ended. */
export const selectInterruptedCommands = createStatusSelector(['unconfirmed', 'confirmed', 'failed']);
