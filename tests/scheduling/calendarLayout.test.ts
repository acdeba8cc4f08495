import {
  findConflictingShift,
  findGridTarget,
  findStripTarget,
  getSlotTime,
  HOUR_HEIGHT,
  layoutBlocks,
  listMonthWeeks,
} from '../../src/utils/calendarLayout';
import { getMonthPeriod } from '../../src/utils/dates';
import type { Shift } from '../../src/utils/shifts';

const DATE = '2026-03-04';
const COLUMN_WIDTH = 100;
const COLUMNS = ['diego', 'ana'].map((member_id) => ({
  key: member_id,
  title: member_id,
  date: DATE,
  owner: { member_id },
  blocks: [],
}));

function createShift(start: string, end: string, date = DATE): Shift {
  return { id: start, member_id: 'diego', location_id: 'torre', date, start, end } as Shift;
}

function dragShift(shift: Shift, minutes: number, contentX = 0) {
  const drag = { shift, originDate: DATE, contentX, distanceY: (minutes / 60) * HOUR_HEIGHT };
  return findGridTarget(drag, COLUMNS, COLUMN_WIDTH);
}

function listLanes(...shifts: Shift[]): string[] {
  return layoutBlocks(shifts, DATE).map(({ lane, laneCount }) => `${lane + 1}/${laneCount}`);
}

test('adjacent shifts each take the full width', () => {
  expect(listLanes(createShift('08:10', '12:20'), createShift('12:20', '17:00'))).toEqual([
    '1/1',
    '1/1',
  ]);
});

test('overlapping shifts share the width and reuse a freed lane', () => {
  expect(
    listLanes(
      createShift('08:00', '10:00'),
      createShift('09:00', '13:00'),
      createShift('11:00', '12:00'),
    ),
  ).toEqual(['1/2', '2/2', '1/2']);
});

test.each([
  [DATE, { top: 22 * HOUR_HEIGHT, height: 2 * HOUR_HEIGHT }],
  ['2026-03-05', { top: 0, height: 6 * HOUR_HEIGHT }],
])('a night shift has a block on %s', (date, expectedBounds) => {
  expect(layoutBlocks([createShift('22:00', '06:00')], date)).toMatchObject([expectedBounds]);
});

test('a shift that ends at midnight has no block on the next date', () => {
  expect(layoutBlocks([createShift('22:00', '00:00')], '2026-03-05')).toEqual([]);
});

test('a tap picks the start of its half hour', () => {
  expect(getSlotTime(9.9 * HOUR_HEIGHT)).toBe('09:30');
});

test('a drag snaps to 15 minutes and keeps the duration', () => {
  expect(dragShift(createShift('08:00', '10:00'), 40)).toMatchObject({
    start: '08:45',
    end: '10:45',
  });
});

test('a sideways drag changes the technician and keeps an unsnapped start', () => {
  expect(dragShift(createShift('08:10', '10:00'), 2, 150)).toMatchObject({
    member_id: 'ana',
    start: '08:10',
  });
});

test('a drag stops at the top of the day', () => {
  expect(dragShift(createShift('01:00', '03:00'), -300)).toMatchObject({
    date: DATE,
    start: '00:00',
  });
});

test('dragging the tail of a night shift keeps its start on the previous date', () => {
  expect(dragShift(createShift('22:00', '06:00', '2026-03-03'), 60)).toMatchObject({
    date: '2026-03-03',
    start: '23:00',
    end: '07:00',
  });
});

test('the right end of the week strip is Sunday', () => {
  expect(findStripTarget(createShift('08:00', '10:00'), DATE, 385, 390).date).toBe('2026-03-08');
});

test("a target conflicts with the previous date's night shift", () => {
  const nightShift = createShift('22:00', '06:00', '2026-03-03');

  expect(findConflictingShift([nightShift], 'moved', createShift('05:00', '07:00'))).toBe(
    nightShift,
  );
});

test('a month that starts on a Sunday has six empty days first', () => {
  expect(listMonthWeeks(getMonthPeriod(DATE))[0]).toEqual([...Array(6).fill(null), '2026-03-01']);
});
