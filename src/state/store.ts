import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import { connectionSlice } from './connectionSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { tenantSlice } from './tenantSlice';

const reducer = combineSlices(sessionSlice, tenantSlice, preferencesSlice, connectionSlice);

export type RootState = ReturnType<typeof reducer>;

export function createStore(preloadedState: Partial<RootState>) {
  return configureStore({ reducer, preloadedState });
}

export type AppStore = ReturnType<typeof createStore>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Calls `onChange` each time the selected value changes. Returns the unsubscribe function. */
export function observeStore<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  onChange: (value: Value, previousValue: Value) => void,
): () => void {
  let currentValue = select(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = select(store.getState());
    if (currentValue !== previousValue) onChange(currentValue, previousValue);
  });
}
