import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { appearance } from '../../src/services/device/appearance';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the scheme %s is set as %s', (scheme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setScheme(scheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test("the background color is set on the app's window", () => {
  appearance.setBackgroundColor('#050816');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#050816');
});
