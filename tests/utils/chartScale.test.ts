import fc from 'fast-check';

import {
  buildValueScale,
  findNearestIndex,
  getHorizontalFraction,
  getVerticalFraction,
  pickLabelIndexes,
} from '../../src/utils/chartScale';

test.each([
  { values: [], expectedTicks: [0, 50, 100] },
  { values: [0, 0], expectedTicks: [0, 50, 100] },
  { values: [1000], expectedTicks: [0, 500, 1000] },
  { values: [-300], expectedTicks: [-300, -200, -100, 0] },
  { values: [-684.9, 1000], expectedTicks: [-1000, 0, 1000] },
  { values: [35_200, 61_480], expectedTicks: [30_000, 40_000, 50_000, 60_000, 70_000] },
])('the scale of $values has the ticks $expectedTicks', ({ values, expectedTicks }) => {
  expect(buildValueScale(values).ticks).toEqual(expectedTicks);
});

test('every value is drawn inside the plot', () => {
  const amounts = fc.integer({ min: -1e11, max: 1e11 }).map((cents) => cents / 100);
  fc.assert(
    fc.property(fc.array(amounts), (values) => {
      const scale = buildValueScale(values);
      const fractions = values.map((value) => getVerticalFraction(scale, value));
      return fractions.every((fraction) => fraction >= 0 && fraction <= 1);
    }),
    { seed: 1 },
  );
});

test('a single point is centered', () => {
  expect(getHorizontalFraction(0, 1)).toBe(0.5);
});

test('a touch outside the plot selects the nearest end', () => {
  expect([findNearestIndex(-0.2, 31), findNearestIndex(1.2, 31)]).toEqual([0, 30]);
});

test('labels spread from the first point to the last', () => {
  expect(pickLabelIndexes(31, 4)).toEqual([0, 10, 20, 30]);
});
