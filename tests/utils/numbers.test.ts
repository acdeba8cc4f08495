import fc from 'fast-check';

import {
  formatCurrency,
  formatDecimalInput,
  formatDuration,
  parseDecimalInput,
} from '../../src/utils/numbers';
import { setLanguage } from '../support/language';

beforeEach(() => setLanguage('pt-BR'));

test.each([
  ['1.234,50', '1234.5'],
  ['1234.5', '1234.5'],
  ['1,234.50', '1234.5'],
  ['R$ 12,5', '12.5'],
  ['1.234', '1234'],
  ['0.125', '0.125'],
])('parseDecimalInput reads %s as %s', (input, expected) => {
  expect(parseDecimalInput(input)?.toString()).toBe(expected);
});

test.each(['', 'abc', '1,2,3', '1e3', ','])('parseDecimalInput rejects "%s"', (input) => {
  expect(parseDecimalInput(input)).toBeNull();
});

test.each(['pt-BR', 'en'] as const)(
  'a formatted amount parses to the same value in %s',
  async (language) => {
    await setLanguage(language);
    fc.assert(
      fc.property(fc.nat(), (cents) => {
        const amount = (cents / 100).toFixed(2);
        expect(parseDecimalInput(formatDecimalInput(amount))?.toFixed(2)).toBe(amount);
      }),
      { seed: 1 },
    );
  },
);

test('formatCurrency keeps digits that a float would lose', () => {
  expect(formatCurrency('90071992547409.93')).toBe('R$\u00A090.071.992.547.409,93');
});

test('formatDuration does not wrap at 24 hours', () => {
  expect(formatDuration(27 * 60)).toBe('27h\u00A000');
});
