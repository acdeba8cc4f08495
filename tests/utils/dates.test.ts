import { convertToInstant, convertToZone, getWeekPeriod } from '../../src/utils/dates';

test('convertToZone keeps a late evening on its local date', () => {
  expect(convertToZone('2026-03-05T00:30:00Z', 'America/Sao_Paulo')).toEqual({
    date: '2026-03-04',
    time: '21:30',
  });
});

test('convertToInstant uses the offset after a daylight-saving change', () => {
  expect(convertToInstant({ date: '2026-03-08', time: '04:00' }, 'America/New_York')).toBe(
    '2026-03-08T08:00:00.000Z',
  );
});

test('a Sunday belongs to the week that started on Monday', () => {
  expect(getWeekPeriod('2027-01-10')).toEqual({ date_from: '2027-01-04', date_to: '2027-01-10' });
});

test.each([
  ['03/05/2026, 02:30\u202FPM', '14:30'],
  ['03/05/2026, 12:30 AM', '00:30'],
  ['03/05/2026, 12:30 PM', '12:30'],
  ['03/05/2026, 24:30', '00:30'],
])("convertToZone reads the OS's output %s as %s", (text, expectedTime) => {
  const formatGetter = jest.spyOn(
    Intl.DateTimeFormat.prototype as { format: unknown },
    'format',
    'get',
  );
  formatGetter.mockReturnValueOnce(() => text);

  expect(convertToZone(0, 'America/Sao_Paulo').time).toBe(expectedTime);
});
