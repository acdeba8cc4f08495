import { assert, double, property } from 'fast-check';

import { buildMapUrl, formatCoordinates, parseCoordinates } from '../../src/utils/coordinates';

test.each([
  '-23.5505, -46.6333',
  '-23.5505,-46.6333',
  ' (−23.5505, −46.6333) ',
  '-23,5505, -46,6333',
  '-23,5505; -46,6333',
  '-23.5505 -46.6333',
  '23,5505° S, 46,6333° O',
  `23°33'01.8"S 46°37'59.9"W`,
  'https://www.google.com/maps/@-23.5505,-46.6333,17z',
  'https://www.google.com/maps/place/Torre/@-20.1,-40.2,17z/data=!3d-23.5505!4d-46.6333',
  'https://maps.apple.com/?ll=-23.5505%2C-46.6333&q=Torre',
  'geo:-23.5505,-46.6333',
])('%s is read as a pin', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(-23.5505, 4),
    lng: expect.closeTo(-46.6333, 4),
  });
});

test.each(['', '-23.5505', '-23,5505', '-23,55', '91, 0', '0, 181', 'Rua 7, 120', 'geo:1.2.3,4'])(
  '"%s" is refused',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

test('formatted coordinates are read back', () => {
  const createAngle = (limit: number) => double({ min: -limit, max: limit, noNaN: true });
  assert(
    property(createAngle(90), createAngle(180), (lat, lng) => {
      expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({
        lat: expect.closeTo(lat, 5),
        lng: expect.closeTo(lng, 5),
      });
    }),
    { seed: 1 },
  );
});

test.each([
  ['android', null, 'geo:0,0?q=Rua%20A%20%26%20B'],
  ['android', 1.5, 'geo:0,0?q=1.5,1.5'],
  ['ios', 1.5, 'maps://?q=Rua%20A%20%26%20B&ll=1.5,1.5'],
])('on %s, the map link for coordinate %s is %s', (platform, angle, expectedUrl) => {
  expect(buildMapUrl({ address: 'Rua A & B', lat: angle, lng: angle }, platform)).toBe(expectedUrl);
});
