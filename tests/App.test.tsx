import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { getInitialURL } from 'expo-linking';
import { getItemAsync } from 'expo-secure-store';
import { t } from 'i18next';
import { Appearance } from 'react-native';

import { App } from '../App';
import type { Me, Role } from '../src/api/types';
import { navigationRef } from '../src/navigation/navigationRef';
import { createRuntime, type Runtime } from '../src/runtime';
import { createDeviceServices } from '../src/services/device';
import { updatePreferences } from '../src/state/preferencesSlice';
import { endSession } from '../src/state/sessionSlice';
import { writeJson } from '../src/utils/storage';

// Only the native side is replaced: the adapters in src/services/device are the real ones.
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  cancelScheduledNotificationAsync: async () => {},
  dismissAllNotificationsAsync: async () => {},
}));
jest.mock('expo-secure-store');
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: async () => {} }));
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo/fetch', () => ({ fetch: () => new Promise(() => {}) }));
jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const ME: Me = {
  member_id: 'marina',
  name: 'Marina Alves',
  email: 'marina@example.com',
  role: 'admin',
  kind: 'employee',
  rates: [],
  tenant: {
    name: 'Alfa',
    code: 'alfa',
    domain: null,
    logo_url: null,
    primary_color: '#2563EB',
    time_zone: 'America/Sao_Paulo',
  },
};

async function launchApp(role: Role = 'admin') {
  await writeJson('@prumo/session:v1', { me: { ...ME, role }, ended: null });
  await writeJson('@prumo/tenant:v1', ME.tenant);
  const runtimePromise = createRuntime(createDeviceServices('https://api.invalid'));
  render(<App runtimePromise={runtimePromise} />);
  await act(() => jest.advanceTimersByTimeAsync(100));
  return runtimePromise;
}

async function recreateActivity(runtime: Runtime) {
  screen.unmount();
  render(<App runtimePromise={Promise.resolve(runtime)} />);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  // No request is answered, so each screen renders its loading state.
  axios.defaults.adapter = () => new Promise(() => {});
  jest
    .mocked(getItemAsync)
    .mockImplementation(async (key) =>
      key === 'prumo.token.v1' ? JSON.stringify({ token: 'token', memberId: 'marina' }) : null,
    );
  jest.mocked(getInitialURL).mockResolvedValue(null);
});

test.each<Role>(['admin', 'staff', 'provider'])('a stored %s session opens Home', async (role) => {
  await launchApp(role);

  expect(await screen.findByText(/, Marina$/)).toBeOnTheScreen();
});

test.each([
  ['Horas', 'HoursTab'],
  ['Agenda', 'CalendarTab'],
  ['Financeiro', 'FinanceTab'],
  ['Mais', 'MoreTab'],
])('the tab %s renders %s', async (label, expectedRoute) => {
  await launchApp();

  await act(async () => fireEvent.press(screen.getByText(label)));

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
});

test('an unreadable keychain opens the sign-in screen', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('Could not decrypt the value.'));

  await launchApp();

  expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
});

test('an invitation link that launches the app opens the invitation', async () => {
  jest.mocked(getInitialURL).mockResolvedValue('prumo://open?company=alfa&invitation=ABC123');

  await launchApp();

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'AcceptInvitation',
    params: { code: 'ABC123' },
  });
});

test('a recreated Android activity keeps the state of the process', async () => {
  const runtime = await launchApp();
  screen.unmount();
  runtime.store.dispatch(endSession('signed_out'));

  render(<App runtimePromise={Promise.resolve(runtime)} />);
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
});

test('a recreated Android activity does not reopen the launch link', async () => {
  jest.mocked(getInitialURL).mockResolvedValue('prumo://open?company=alfa&invitation=DEF456');
  const runtime = await launchApp();

  await recreateActivity(runtime);

  expect(navigationRef.getCurrentRoute()?.name).toBe('HomeTab');
});

test('a new Android activity opens another launch link', async () => {
  const runtime = await launchApp();
  jest.mocked(getInitialURL).mockResolvedValue('prumo://open?company=alfa&invitation=GHI789');

  await recreateActivity(runtime);

  expect(navigationRef.getCurrentRoute()?.name).toBe('AcceptInvitation');
});

test("the theme preference reaches the phone's own controls", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { store } = await launchApp();

  act(() => void store.dispatch(updatePreferences({ theme: 'dark' })));

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

describe('with a confirmation open', () => {
  async function openConfirmation() {
    const runtime = await launchApp();
    await act(async () => navigationRef.navigate('Profile'));
    fireEvent.press(screen.getByText(t('session.signOut.action')));
    screen.getByText(t('session.signOut.message'));
    return runtime;
  }

  test('a screen that a notification opens dismisses it', async () => {
    await openConfirmation();

    await act(async () => navigationRef.navigate('Notifications'));

    expect(screen.queryByText(t('session.signOut.message'))).toBeNull();
  });

  test('an expired session dismisses it', async () => {
    const { store } = await openConfirmation();

    await act(async () => void store.dispatch(endSession('expired')));

    expect(screen.queryByText(t('session.signOut.message'))).toBeNull();
  });
});
