import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Marker } from 'react-native-maps';

import { GoogleMapView } from '../../src/services/device/GoogleMapView';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const PIN = { lat: -23.5, lng: -46.6 };
const MOVE_EVENT = { nativeEvent: { coordinate: { latitude: -22.9, longitude: -43.2 } } };

test.each([
  ['press', MapView],
  ['dragEnd', Marker],
])('a %s event moves the pin', (eventName, component) => {
  const handlePinChange = jest.fn();
  render(<GoogleMapView pin={PIN} onPinChange={handlePinChange} onLoad={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType<object>(component as never), eventName, MOVE_EVENT);

  expect(handlePinChange).toHaveBeenCalledWith({ lat: -22.9, lng: -43.2 });
});

test("a read-only map does not capture the page's scroll gesture", () => {
  render(<GoogleMapView pin={PIN} onLoad={jest.fn()} />);

  expect(screen.UNSAFE_getByType(MapView).props.scrollEnabled).toBe(false);
});

test('rendered tiles call onLoad', () => {
  const handleLoad = jest.fn();
  render(<GoogleMapView pin={PIN} onLoad={handleLoad} />);

  fireEvent(screen.UNSAFE_getByType(MapView), 'mapLoaded');

  expect(handleLoad).toHaveBeenCalled();
});
