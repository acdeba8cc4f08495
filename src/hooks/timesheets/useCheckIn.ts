import { useCallback, useEffect, useState } from 'react';

import { useRuntime } from '../../runtime';
import type { Coordinates, PositionResult } from '../../services/location';

type CheckInState = PositionResult | { status: 'none' | 'locating' };

export type CheckIn = {
  status: CheckInState['status'];
  coordinates: Coordinates | null;
  capture: () => void;
  remove: () => void;
};

type Options = {
  storedCoordinates: Coordinates | null;
  /** While true, the position is read without a tap. A choice of the user's overrides it. */
  isAutomatic: boolean;
};

/** Reads the position once, and only while the form that calls it is mounted. */
export function useCheckIn({ storedCoordinates, isAutomatic }: Options): CheckIn {
  const { location } = useRuntime().services;
  const [automaticState, setAutomaticState] = useState<CheckInState>({ status: 'locating' });
  const [chosenState, setChosenState] = useState<CheckInState | null>(
    storedCoordinates && { status: 'granted', coordinates: storedCoordinates },
  );

  const shouldLocate = isAutomatic && !chosenState && automaticState.status === 'locating';
  useEffect(() => {
    if (shouldLocate) void location.getPosition().then(setAutomaticState);
  }, [shouldLocate, location]);

  const capture = useCallback(() => {
    setChosenState({ status: 'locating' });
    void location.getPosition().then(setChosenState);
  }, [location]);
  const remove = useCallback(() => setChosenState({ status: 'none' }), []);

  const state: CheckInState = chosenState ?? (isAutomatic ? automaticState : { status: 'none' });
  return {
    status: state.status,
    coordinates: state.status === 'granted' ? state.coordinates : null,
    capture,
    remove,
  };
}
