import {
  buildEditPrefill,
  buildInitialValues,
  buildRepeatPrefill,
  timeEntrySchema,
  type TimeEntryFormValues,
} from '../../src/utils/timeEntryForm';
import { setLanguage } from '../support/language';
import { buildEntry } from './entries';

const DEFAULTS = { memberId: 'diego', today: '2026-03-10' };

beforeAll(() => setLanguage('pt-BR'));

function parseForm(values: Partial<TimeEntryFormValues>) {
  return timeEntrySchema.safeParse({ ...buildInitialValues({}, DEFAULTS), ...values });
}

test.each<[Partial<TimeEntryFormValues>, string[]]>([
  [{ start: '23:00', end: '01:00' }, ['end']],
  [{ start: '23:00', end: '01:00', ends_next_day: true }, []],
  [{ break_min: 240 }, ['break_min']],
  [{ start: '06:00', end: '22:00' }, []],
  [{ start: '06:00', end: '22:01' }, ['end']],
  [{ kind: 'piecework', quantity: '0' }, ['quantity', 'contract_id']],
])('%j has errors at %j', (values, expectedFields) => {
  const issues = parseForm(values).error?.issues ?? [];

  expect(issues.map((issue) => issue.path[0])).toEqual(expectedFields);
});

test('a quantity with a decimal comma is sent as a decimal string', () => {
  const { data } = parseForm({ kind: 'piecework', quantity: '2,5', contract_id: 'aurora' });

  expect(data?.quantity).toBe('2.50');
});

test('a quantity left over from piecework is not sent', () => {
  expect(parseForm({ kind: 'hourly', quantity: 'x' }).data?.quantity).toBeNull();
});

test.each([
  [true, null],
  [false, 'daily'],
])('an edit with kind_is_automatic %s starts with the kind %s', (isAutomatic, expectedKind) => {
  const entry = buildEntry({ kind: 'daily', kind_is_automatic: isAutomatic });

  expect(buildInitialValues(buildEditPrefill(entry), DEFAULTS).kind).toBe(expectedKind);
});

test('a repetition keeps the times and is dated today', () => {
  const prefill = buildRepeatPrefill(buildEntry({ start: '07:00', notes: 'Bloco B' }));

  expect(buildInitialValues(prefill, DEFAULTS)).toMatchObject({
    date: '2026-03-10',
    start: '07:00',
    notes: '',
  });
});
