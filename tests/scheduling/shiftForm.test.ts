import { buildShiftValues, shiftSchema } from '../../src/utils/shiftForm';
import { buildShiftPrefill, type Shift } from '../../src/utils/shifts';
import { setLanguage } from '../support/language';

const VALUES = buildShiftValues(
  { member_id: 'diego', location_id: 'torre' },
  { date: '2026-03-04', time: '07:00' },
);

function listInvalidFields(changes: Partial<typeof VALUES>) {
  return shiftSchema.safeParse({ ...VALUES, ...changes }).error?.issues.map(({ path }) => path[0]);
}

beforeAll(() => setLanguage('en'));

test('an unsaved new location blocks the submission', () => {
  expect(listInvalidFields({ has_location_draft: true })).toEqual(['has_location_draft']);
});

test('an end before the start is refused', () => {
  expect(listInvalidFields({ end: '06:00' })).toEqual(['end']);
});

test('an end before the start is accepted with ends_next_day', () => {
  expect(listInvalidFields({ end: '06:00', ends_next_day: true })).toBeUndefined();
});

test("a shift's entry prefill holds its order's number, which labels a closed order offline", () => {
  const shift = { order_id: 'order', order: { number: 12 } } as Shift;

  expect(buildShiftPrefill(shift)).toMatchObject({ order_id: 'order', order_number: 12 });
});
