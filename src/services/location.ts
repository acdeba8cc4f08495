export type Coordinates = { lat: number; lng: number };

/** `blocked` means that only the phone's settings can grant the permission. */
export type PositionResult =
  | { status: 'granted'; coordinates: Coordinates }
  | { status: 'denied' | 'blocked' | 'unavailable' };

export type LocationService = {
  /** Asks for the foreground permission if needed, and reads the position once. */
  getPosition: () => Promise<PositionResult>;
};

/** The map fills its parent. */
export type MapViewProps = {
  pin: Coordinates;
  /** Makes the pin draggable. */
  onPinChange?: (pin: Coordinates) => void;
  /** Called when the tiles have rendered. */
  onLoad: () => void;
};
