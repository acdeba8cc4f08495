import * as en from '../../src/i18n/en';
import * as ptBR from '../../src/i18n/pt-BR';

function listKeys(node: object, prefix = ''): string[] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

test('Portuguese and English have the same keys', () => {
  expect(listKeys(en).sort()).toEqual(listKeys(ptBR).sort());
});
