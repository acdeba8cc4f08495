import { detectPixKeyType, formatPixKey, preparePixKey } from '../../src/utils/pixKeys';

test.each([
  ['52998224725', 'taxId', '529.982.247-25'],
  ['12ABC34501DE35', 'taxId', '12.ABC.345/01DE-35'],
  ['+5511912345678', 'phone', '(11) 91234-5678'],
  ['diego@example.com', 'email', 'diego@example.com'],
  ['123e4567-e12b-12d1-a456-426655440000', 'random', '123e4567-e12b-12d1-a456-426655440000'],
])('key %s is a %s shown as %s', (key, expectedType, expectedText) => {
  expect([detectPixKeyType(key), formatPixKey(key)]).toEqual([expectedType, expectedText]);
});

test.each([
  ['phone', '+55 11912345678'],
  ['taxId', '11912345678'],
] as const)('11 digits of a %s key are sent as %s', (type, expectedKey) => {
  expect(preparePixKey('11912345678', type)).toBe(expectedKey);
});
