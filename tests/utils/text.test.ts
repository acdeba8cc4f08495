import { splitLinks } from '../../src/utils/text';

function listLinks(text: string) {
  return splitLinks(text).flatMap((part) => part.url ?? []);
}

test('a link ends before the punctuation of its sentence', () => {
  expect(listLinks('Inscrição (https://example.com/nr-10?turma=2).')).toEqual([
    'https://example.com/nr-10?turma=2',
  ]);
});

test.each([
  ['www.example.com/EPI', 'https://www.example.com/EPI'],
  ['Https://example.com/EPI', 'https://example.com/EPI'],
])('%s opens %s', (text, expectedUrl) => {
  expect(listLinks(text)).toEqual([expectedUrl]);
});

test('only web addresses become links', () => {
  expect(listLinks('Ligue para tel:123 ou abra prumo://volt')).toEqual([]);
});

test('the parts join to the original text', () => {
  const text = 'Veja http://example.com/a, depois\nhttps://example.com/b';

  expect(
    splitLinks(text)
      .map((part) => part.text)
      .join(''),
  ).toBe(text);
});
