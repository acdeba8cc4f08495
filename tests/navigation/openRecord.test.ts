import { StackActions } from '@react-navigation/native';

import { navigationRef } from '../../src/navigation/navigationRef';
import {
  openAssistantReference,
  openNotificationTarget,
  openRecord,
} from '../../src/navigation/openRecord';

jest.mock('../../src/navigation/navigationRef', () => ({
  navigationRef: { navigate: jest.fn(), dispatch: jest.fn(), getCurrentRoute: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['time_entry', null, 'provider', ['TimeEntries']],
  ['service_order', null, 'admin', ['Orders']],
  ['payout', null, 'staff', ['Payouts']],
  ['member', 'id', 'provider', ['Profile']],
  ['finance_settings', 'id', 'admin', ['FinanceSettings']],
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

describe("an assistant's reference to a list", () => {
  const period = { date_from: '2026-02-01', date_to: '2026-02-28' };
  const filters = { ...period, member_id: null, contract_id: null, order_id: null, status: null };

  test.each([
    ['time_entry', 'TimeEntries'],
    ['transaction', 'Transactions'],
  ] as const)('of %s opens %s with the filters that are set', (type, expectedRoute) => {
    openAssistantReference({ type, id: null, filters }, 'admin');

    expect(navigationRef.navigate).toHaveBeenCalledWith(expectedRoute, period);
  });

  test('of shifts opens the calendar at the first date', () => {
    openAssistantReference({ type: 'shift', id: null, filters }, 'admin');

    expect(navigationRef.dispatch).toHaveBeenCalledWith(
      StackActions.popTo('Tabs', { screen: 'CalendarTab', params: { date: period.date_from } }),
    );
  });
});
