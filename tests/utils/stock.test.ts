import { calculateLevelPercent, calculateOnHand, getStockLevel } from '../../src/utils/stock';
import { setLanguage } from '../support/language';

beforeEach(() => setLanguage('pt-BR'));

test.each([
  ['in', '0,1', '2.3'],
  ['out', '3', '-0.8'],
  ['adjust', '0', '0'],
  ['adjust', '', '2.2'],
  ['out', '-1', '2.2'],
] as const)('%s of "%s" turns 2.20 into %s', (type, quantityText, expected) => {
  expect(calculateOnHand('2.20', type, quantityText).toString()).toBe(expected);
});

test.each([
  ['0.00', 'empty'],
  ['2.00', 'low'],
  ['2.01', 'ok'],
])('%s on hand with a minimum of 2 is %s', (onHand, expected) => {
  expect(getStockLevel(onHand, '2.00')).toBe(expected);
});

test('the level bar is full for stock without a minimum', () => {
  expect(calculateLevelPercent({ on_hand: '1.00', min_level: '0.00' })).toBe(100);
});
