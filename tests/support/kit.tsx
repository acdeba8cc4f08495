import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createQueryClient } from '../../src/api/queryClient';
import type { Runtime } from '../../src/runtime';
import { createStore } from '../../src/state/store';
import { TestProviders } from './TestProviders';

/** Renders `element` under the providers that the kit reads. `request` answers the API calls. */
export function renderKit(element: ReactElement, request: jest.Mock = jest.fn()) {
  const store = createStore({});
  const queryClient = createQueryClient(store);
  const services = { haptics: { play: jest.fn() }, crashReporter: { recordError: jest.fn() } };
  const runtime = { store, queryClient, services, api: { request } } as unknown as Runtime;

  render(element, {
    wrapper: ({ children }) => <TestProviders runtime={runtime}>{children}</TestProviders>,
  });
  return { store, queryClient };
}
