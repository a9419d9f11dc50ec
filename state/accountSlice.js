import { createSlice } from '@reduxjs/toolkit';

export const accountSlice = createSlice({
  name: 'account',
  initialState: { chainId: null, claimsVersion: null, storeId: null, isAllStoresSelected: false },
  reducers: {
    setClaims(state, { payload: { chainId, claimsVersion } }) {
      // A deactivated user's token loses its claims; keeping chainId lets the app say so from their user document.
      state.chainId = chainId ?? state.chainId;
      state.claimsVersion = claimsVersion ?? null;
    },
    setSelectedStore(state, { payload: storeId }) {
      state.storeId = storeId;
      state.isAllStoresSelected = false;
    },
    setAllStoresSelected(state) {
      state.isAllStoresSelected = true;
    },
  },
  selectors: { selectAccountState: (state) => state },
});

export const { setClaims, setSelectedStore, setAllStoresSelected } = accountSlice.actions;
export const { selectAccountState } = accountSlice.selectors;
