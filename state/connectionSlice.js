import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { offlineSince: null },
  reducers: {
    setNetworkStatus(state, { payload: { isOnline, now } }) {
      state.offlineSince = isOnline ? null : (state.offlineSince ?? now);
    },
  },
  selectors: {
    selectIsOnline: (state) => state.offlineSince === null,
    selectOfflineSince: (state) => state.offlineSince,
  },
});

export const { setNetworkStatus } = connectionSlice.actions;
export const { selectIsOnline, selectOfflineSince } = connectionSlice.selectors;
