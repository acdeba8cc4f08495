import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { FeedbackProvider } from '../../src/components/feedback/FeedbackProvider';
import { RuntimeContext, type Runtime } from '../../src/runtime';

type Props = { runtime: Runtime; children: ReactNode };

export function TestProviders({ runtime, children }: Props) {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <FeedbackProvider>{children}</FeedbackProvider>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
