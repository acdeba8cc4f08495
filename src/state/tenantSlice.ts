import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Tenant } from '../api/types';
import { startSession, updateMe } from './sessionSlice';

/** The company whose branding the app shows, also before sign-in and offline. */
export const tenantSlice = createSlice({
  name: 'tenant',
  initialState: null as Tenant | null,
  reducers: { setTenant: (_state, action: PayloadAction<Tenant | null>) => action.payload },
  extraReducers: (builder) => {
    builder.addCase(startSession, (_state, action) => action.payload.me.tenant);
    builder.addCase(updateMe, (_state, action) => action.payload.tenant);
  },
});

export const { setTenant } = tenantSlice.actions;
