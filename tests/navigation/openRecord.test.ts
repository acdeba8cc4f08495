import { StackActions } from '@react-navigation/native';

import { navigationRef } from '../../src/navigation/navigationRef';
import { openNotificationTarget, openRecord } from '../../src/navigation/openRecord';

jest.mock('../../src/navigation/navigationRef', () => ({
  navigationRef: { navigate: jest.fn(), dispatch: jest.fn(), getCurrentRoute: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['time_entry', null, 'provider', ['TimeEntries']],
  ['service_order', null, 'admin', ['Orders']],
  ['payout', null, 'staff', ['Payouts']],
  ['member', 'id', 'provider', ['Profile']],
] as const)('%s with id %s for %s opens %j', (entity, id, role, expectedRoute) => {
  openRecord({ entity, id }, role);

  expect(navigationRef.navigate).toHaveBeenCalledWith(...expectedRoute);
});

test.each([
  ['another', [[StackActions.push('OrderDetail', { id: 'another' })]]],
  ['open', []],
])('over an open order, the order "%s" dispatches %j', (id, expectedCalls) => {
  const route = { key: 'key', name: 'OrderDetail', params: { id: 'open' } } as const;
  jest.mocked(navigationRef.getCurrentRoute).mockReturnValueOnce(route);

  openRecord({ entity: 'service_order', id }, 'provider');

  expect(jest.mocked(navigationRef.dispatch).mock.calls).toEqual(expectedCalls);
});

test('a list that is a tab of the role returns to the existing tabs', () => {
  openRecord({ entity: 'service_order', id: null }, 'provider');

  expect(navigationRef.dispatch).toHaveBeenCalledWith(
    StackActions.popTo('Tabs', { screen: 'OrdersTab' }),
  );
});

test('a notification of hours to approve opens the pending entries', () => {
  openNotificationTarget(
    { kind: 'approval_pending', ref_type: 'time_entry', ref_id: null },
    'admin',
  );

  expect(navigationRef.navigate).toHaveBeenCalledWith('TimeEntries', { status: 'pending' });
});
