import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { offlineSince: null, clockOffsetMs: 0 },
  reducers: {
    setNetworkStatus(state, { payload: { isOnline, deviceTime } }) {
      state.offlineSince = isOnline ? null : (state.offlineSince ?? deviceTime + state.clockOffsetMs);
    },
    /** A sample is accurate to `marginMs`, so the offset moves only as far as the sample proves it wrong. */
    applyClockSample(state, { payload: { offsetMs, marginMs } }) {
      state.clockOffsetMs = Math.round(
        Math.min(Math.max(state.clockOffsetMs, offsetMs - marginMs), offsetMs + marginMs),
      );
    },
  },
  selectors: {
    selectIsOnline: (state) => state.offlineSince === null,
    selectOfflineSince: (state) => state.offlineSince,
    selectClockOffset: (state) => state.clockOffsetMs,
  },
});

export const { setNetworkStatus, applyClockSample } = connectionSlice.actions;
export const { selectIsOnline, selectOfflineSince, selectClockOffset } = connectionSlice.selectors;
