import { act, renderHook } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';

import type { Me } from '../../src/api/types';
import { useToday } from '../../src/hooks/session/useMe';
import { MeProvider } from '../../src/navigation/MeProvider';
import { createStore } from '../../src/state/store';

test("useToday changes at midnight in the company's time zone", () => {
  jest.useFakeTimers({ now: Date.parse('2026-03-04T23:59:50-03:00') });
  const me = { tenant: { time_zone: 'America/Sao_Paulo' } } as Me;
  const store = createStore({ session: { token: 'token', me, ended: null } });
  const { result } = renderHook(useToday, {
    wrapper: ({ children }) => (
      <StoreProvider store={store}>
        <MeProvider>{children}</MeProvider>
      </StoreProvider>
    ),
  });

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2026-03-05');
});
