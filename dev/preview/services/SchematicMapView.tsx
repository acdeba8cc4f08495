import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, type PointerEvent } from 'react';

import type { MapViewProps } from '../../../src/services/location';
import { useTheme } from '../../../src/theme/ThemeProvider';

const DEGREES_PER_PIXEL = 0.00002;

/** A grid with the pin at its center. Releasing the pointer moves the pin there. */
export function SchematicMapView({ pin, onPinChange, onLoad }: MapViewProps) {
  const { colors } = useTheme();
  useEffect(() => onLoad(), [onLoad]);

  function handlePointerUp(event: PointerEvent<HTMLDivElement>): void {
    const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
    onPinChange?.({
      lat: pin.lat - (event.clientY - top - height / 2) * DEGREES_PER_PIXEL,
      lng: pin.lng + (event.clientX - left - width / 2) * DEGREES_PER_PIXEL,
    });
  }

  const createStreets = (angle: number, spacing: number) =>
    `repeating-linear-gradient(${angle}deg, ${colors.border} 0 5px, transparent 5px ${spacing}px)`;
  const background = `${createStreets(20, 52)}, ${createStreets(110, 78)}, ${colors.surfaceRaised}`;
  return (
    <div
      data-testid="map"
      onPointerUp={handlePointerUp}
      style={{ position: 'absolute', inset: 0, display: 'grid', placeItems: 'center', background }}
    >
      <MapPin size={34} color={colors.onBrand} fill={colors.brand} aria-hidden />
    </div>
  );
}
