import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { location } from '../../src/services/device/location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const getPermission = getForegroundPermissionsAsync as jest.Mock;
const requestPermission = requestForegroundPermissionsAsync as jest.Mock;
const readPosition = getCurrentPositionAsync as jest.Mock;

beforeEach(() => {
  jest.useFakeTimers();
  getPermission.mockResolvedValue({ granted: false });
  requestPermission.mockClear().mockResolvedValue({ granted: true });
});

test('a granted permission returns the coordinates', async () => {
  readPosition.mockResolvedValue({ coords: { latitude: -23.5, longitude: -46.6 } });

  expect(await location.getPosition()).toEqual({
    status: 'granted',
    coordinates: { lat: -23.5, lng: -46.6 },
  });
});

test('a granted permission is not requested again', async () => {
  getPermission.mockResolvedValue({ granted: true });
  readPosition.mockResolvedValue({ coords: { latitude: -23.5, longitude: -46.6 } });

  await location.getPosition();

  expect(requestPermission).not.toHaveBeenCalled();
});

test.each([
  [true, 'denied'],
  [false, 'blocked'],
])('a refusal with canAskAgain=%s is %s', async (canAskAgain, status) => {
  requestPermission.mockResolvedValue({ granted: false, canAskAgain });

  expect(await location.getPosition()).toEqual({ status });
});

test('disabled location services are unavailable', async () => {
  readPosition.mockRejectedValue(new Error('Location services are disabled.'));

  expect(await location.getPosition()).toEqual({ status: 'unavailable' });
});

test('a position request that times out is unavailable', async () => {
  readPosition.mockReturnValue(new Promise(() => {}));

  const result = location.getPosition();
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ status: 'unavailable' });
});
