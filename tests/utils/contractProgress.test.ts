import type { Schemas } from '../../src/api/types';
import { describeContractProgress } from '../../src/utils/contractProgress';
import { setLanguage } from '../support/language';

beforeAll(() => setLanguage('en'));

function describeContract(values: Partial<Schemas['Contract']>): string {
  const contract = { progress_percent: null, value_percent: null, ...values };
  return describeContractProgress(contract as Schemas['Contract']).replace(/\s/g, ' ');
}

test('an unused contract without a budget shows no amount', () => {
  expect(describeContract({ consumed_value: '0.00' })).toBe('No budget');
});

test('a contract without a budget shows what it consumed', () => {
  expect(describeContract({ consumed_value: '200.00' })).toBe('R$ 200.00 used · No budget');
});

test('the budget that is closest to running out is described', () => {
  const hours = { consumed_minutes: 540, budget_hours: '10.00', progress_percent: 90 };

  expect(describeContract({ ...hours, value_percent: 20 })).toBe('9h 00 of 10h');
});
