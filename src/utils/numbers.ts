import Big from 'big.js';
import i18next from 'i18next';

const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';

function getSeparators(): { group: string; decimal: string } {
  return i18next.language === 'en' ? { group: ',', decimal: '.' } : { group: '.', decimal: ',' };
}

/** Without `decimalPlaces`, trailing zeros are dropped. Intl would convert the value to a float. */
export function formatDecimal(value: Big.BigSource, decimalPlaces?: number): string {
  const { group, decimal } = getSeparators();
  const [integerDigits = '', fractionDigits] = Big(value).abs().toFixed(decimalPlaces).split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, group);
  const sign = Big(value).lt(0) ? MINUS_SIGN : '';
  return sign + groupedDigits + (fractionDigits ? decimal + fractionDigits : '');
}

export function formatCurrency(value: Big.BigSource): string {
  const sign = Big(value).lt(0) ? MINUS_SIGN + NO_BREAK_SPACE : '';
  return `${sign}R$${NO_BREAK_SPACE}${formatDecimal(Big(value).abs(), 2)}`;
}

export function formatDuration(minutes: number): string {
  return `${formatDecimal(Math.floor(minutes / 60))}h${NO_BREAK_SPACE}${String(minutes % 60).padStart(2, '0')}`;
}

export function sumDecimals(values: Big.BigSource[]): string {
  return values.reduce<Big>((total, value) => total.plus(value), Big(0)).toFixed(2);
}

/** The text that a decimal field shows for a stored value. */
export function formatDecimalInput(
  value: string | null | undefined,
  decimalPlaces?: number,
): string {
  return value == null ? '' : formatDecimal(value, decimalPlaces);
}

function parseWithSeparators(text: string, group: string, decimal: string): Big | null {
  const pattern = new RegExp(`^-?([1-9]\\d{0,2}([${group}]\\d{3})+|\\d*)([${decimal}]\\d*)?$`);
  if (!/\d/.test(text) || !pattern.test(text)) return null;
  return Big(text.split(group).join('').replace(decimal, '.'));
}

/** Reads `1.234,50` and `1234.5`. The app's language decides the ambiguous `1.234`. */
export function parseDecimalInput(input: string): Big | null {
  const text = input.replace(/R\$|\s/g, '').replace(MINUS_SIGN, '-');
  const { group, decimal } = getSeparators();
  return parseWithSeparators(text, group, decimal) ?? parseWithSeparators(text, decimal, group);
}
