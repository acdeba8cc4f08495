import { findContactLinks } from '../../src/utils/contactLinks';

const MOBILE_URLS = ['tel:+5511987654321', 'https://wa.me/5511987654321'];

test.each([
  ['(11) 98765-4321', MOBILE_URLS],
  ['Dona Rita, 011 98765-4321', MOBILE_URLS],
  ['+55 11 98765 4321', MOBILE_URLS],
  ['(55) 99876-5432', ['tel:+5555998765432', 'https://wa.me/5555998765432']],
  ['3456-7890', ['tel:34567890']],
  ['0800 123 4567', ['tel:08001234567']],
  ['rita12345678@example.com', ['mailto:rita12345678@example.com']],
  ['rita@example.com / 11987654321', [...MOBILE_URLS, 'mailto:rita@example.com']],
  ['Portaria, bloco 2', []],
])('the contact %s has the links %j', (contact, expectedUrls) => {
  expect(findContactLinks(contact).map(({ url }) => url)).toEqual(expectedUrls);
});
