import type { Services } from '../../../src/services/types';

export function createReportingServices(): Pick<
  Services,
  'notifier' | 'pushGateway' | 'crashReporter'
> {
  return {
    notifier: {
      requestPermission: async () => true,
      schedule: async (notification) => console.info('Scheduled notification', notification),
      cancel: async (id) => console.info('Cancelled notification', id),
    },
    pushGateway: { register: async () => {}, onMessage: () => () => {} },
    crashReporter: { recordError: console.error },
  };
}
