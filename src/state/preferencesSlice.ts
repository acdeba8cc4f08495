import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Preferences = {
  language: 'pt-BR' | 'en';
  theme: 'system' | 'dark' | 'light';
  remindsOfTimer: boolean;
};

const initialState: Preferences = { language: 'pt-BR', theme: 'system', remindsOfTimer: true };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
