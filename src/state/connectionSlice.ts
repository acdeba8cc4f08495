import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isNetworkConnected: true, isServerReachable: true },
  reducers: {
    setNetworkConnected: (state, action: PayloadAction<boolean>) => {
      state.isNetworkConnected = action.payload;
    },
    setServerReachable: (state, action: PayloadAction<boolean>) => {
      state.isServerReachable = action.payload;
    },
  },
  selectors: { selectIsOnline: (state) => state.isNetworkConnected && state.isServerReachable },
});

export const { setNetworkConnected, setServerReachable } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
