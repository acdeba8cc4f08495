import { parseCompanyInput, parseCompanyLink } from '../../src/utils/companyLinks';

test.each([
  [' Volt ', 'volt'],
  ['App.Volt.com.br.', 'app.volt.com.br'],
  ['https://app.volt.com.br:443/entrar?from=mail#top', 'app.volt.com.br'],
  ['https://api.example.com/?company=volt', 'volt'],
  ['prumo://open?company=volt', 'volt'],
])('the input "%s" names the company %s', (input, expectedCompany) => {
  expect(parseCompanyInput(input).company).toBe(expectedCompany);
});

test('a link carries its invitation code', () => {
  expect(parseCompanyLink('prumo://open?company=volt&invitation=AAAA-BBBB')).toEqual({
    company: 'volt',
    invitation: 'AAAA-BBBB',
  });
});

test.each(['', 'prumo://', 'https://', 'http://localhost:8081/?api=x', '%%'])(
  '"%s" is not a company link',
  (url) => {
    expect(parseCompanyLink(url)).toBeNull();
  },
);
