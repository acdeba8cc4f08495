import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { createQueryClient } from '../../src/api/queryClient';
import { FeedbackProvider } from '../../src/components/feedback/FeedbackProvider';
import { RuntimeContext, type Runtime } from '../../src/runtime';
import { createStore } from '../../src/state/store';

/** Renders `element` under the providers that the kit reads. `request` answers the API calls. */
export function renderKit(element: ReactElement, request: jest.Mock = jest.fn()) {
  const store = createStore({});
  const queryClient = createQueryClient(store);
  const services = { haptics: { play: jest.fn() }, crashReporter: { recordError: jest.fn() } };
  const runtime = { store, queryClient, services, api: { request } } as unknown as Runtime;

  function Providers({ children }: { children: ReactNode }) {
    return (
      <RuntimeContext value={runtime}>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <FeedbackProvider>{children}</FeedbackProvider>
          </QueryClientProvider>
        </StoreProvider>
      </RuntimeContext>
    );
  }

  render(element, { wrapper: Providers });
  return { store, queryClient };
}
