import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { ApiClient } from '../../src/api/client';
import type { Me } from '../../src/api/types';
import { MeContext } from '../../src/hooks/session/useMe';
import { OfflineQueue } from '../../src/offline/OfflineQueue';
import type { QueueItem } from '../../src/offline/queueItem';
import type { Runtime } from '../../src/runtime';
import { createStore } from '../../src/state/store';
import { TestProviders } from './TestProviders';

const Stack = createNativeStackNavigator();
const EMPTY_PAGE = { results: [], next_cursor: null };

type Options = {
  role?: Me['role'];
  /** The response body of each path, given its query. Other paths return an empty page. */
  routes?: Record<string, (query: Record<string, unknown>) => unknown>;
  queueItems?: Partial<QueueItem>[];
  services?: Partial<Runtime['services']>;
  pushGateway?: Runtime['pushGateway'];
};

/** Lets pending queries and effects finish. Requires Jest's fake timers. */
export async function advanceTime(durationMs = 1_000) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders `component` as a screen of a signed-in member, and waits for its queries. */
export async function renderSignedIn(
  component: ComponentType,
  { role = 'provider', routes = {}, queueItems = [], services, pushGateway }: Options = {},
) {
  const me = {
    role,
    member_id: 'diego',
    name: 'Diego Souza',
    tenant: { time_zone: 'UTC' },
    rates: [{ effective_from: '2020-01-01', hourly_rate: '50.00', daily_rate: '300.00' }],
  } as Me;
  const request = async (_method: string, path: string, { query = {} } = {}) =>
    routes[path]?.(query) ?? EMPTY_PAGE;
  const runtime = {
    services: {
      haptics: { play: () => {} },
      location: { getPosition: async () => ({ status: 'unavailable' }) },
      DateTimePicker: () => null,
      ...services,
    },
    store: createStore({}),
    queryClient: new QueryClient(),
    api: { request } as ApiClient,
    queue: new OfflineQueue({
      readItems: async () => queueItems as QueueItem[],
      writeItems: async () => {},
      getSender: () => null,
    }),
    pushGateway,
  } as Runtime;
  render(
    <TestProviders runtime={runtime}>
      <MeContext value={me}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test" component={component} />
          </Stack.Navigator>
        </NavigationContainer>
      </MeContext>
    </TestProviders>,
  );
  await advanceTime();
}
