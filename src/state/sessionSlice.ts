import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Me } from '../api/types';

type EndReason = 'signed_out' | 'expired' | 'no_membership';

export type SessionState = {
  token: string | null;
  me: Me | null;
  /** The last session on this device, so that its unsent items stay reachable. */
  ended: { reason: EndReason; memberId: string; email: string; tenantCode: string } | null;
};

const initialState: SessionState = { token: null, me: null, ended: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, action: PayloadAction<{ token: string; me: Me }>) => ({
      ...action.payload,
      ended: null,
    }),
    updateMe: (state, action: PayloadAction<Me>) => {
      if (state.me?.member_id === action.payload.member_id) state.me = action.payload;
    },
    endSession: ({ me, ended }, action: PayloadAction<EndReason>) => ({
      token: null,
      me: null,
      ended: me
        ? {
            reason: action.payload,
            memberId: me.member_id,
            email: me.email,
            tenantCode: me.tenant.code,
          }
        : ended,
    }),
    dismissEndReason: (state) => {
      if (state.ended) state.ended.reason = 'signed_out';
    },
  },
});

export const { startSession, updateMe, endSession, dismissEndReason } = sessionSlice.actions;
