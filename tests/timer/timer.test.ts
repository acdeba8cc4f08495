import {
  buildTimerPrefill,
  createTimer,
  exceedsEntryLimit,
  findEndError,
  formatElapsed,
  getReminderAt,
  getWorkedMs,
  pauseTimer,
  resumeTimer,
  stopTimer,
} from '../../src/utils/timer';

const TIME_ZONE = 'America/Sao_Paulo';
const HOUR_MS = 3_600_000;
const CONTEXT = { label: '', orderId: null, contractId: null, plannedEndAt: null };

const getInstant = (time: string, day = 4) => Date.parse(`2026-03-0${day}T${time}-03:00`);
const createTimerAt = (time: string) => createTimer('timer-id', CONTEXT, getInstant(time));
const pausedAtNoon = pauseTimer(createTimerAt('08:00'), getInstant('12:00'));
const resumedAtOne = resumeTimer(pausedAtNoon, getInstant('13:00'));

test('worked time does not increase during a break', () => {
  expect(getWorkedMs(pausedAtNoon, getInstant('12:45'))).toBe(4 * HOUR_MS);
});

test('a finished break becomes break_min', () => {
  expect(buildTimerPrefill(resumedAtOne, getInstant('17:00'), TIME_ZONE)).toMatchObject({
    start: '08:00',
    end: '17:00',
    break_min: 60,
  });
});

test('stopping during a break ends the work where the break began', () => {
  const timer = stopTimer(pausedAtNoon, getInstant('15:00'));

  expect(buildTimerPrefill(timer, getInstant('15:00'), TIME_ZONE)).toMatchObject({
    end: '12:00',
    break_min: 0,
  });
});

test('resuming a stopped timer counts the gap as a break', () => {
  const timer = resumeTimer(
    stopTimer(createTimerAt('08:00'), getInstant('10:00')),
    getInstant('11:00'),
  );

  expect(getWorkedMs(timer, getInstant('12:00'))).toBe(3 * HOUR_MS);
});

test('a timer that passes midnight ends the next day', () => {
  expect(
    buildTimerPrefill(createTimerAt('23:00'), getInstant('01:00', 5), TIME_ZONE),
  ).toMatchObject({
    date: '2026-03-04',
    end: '01:00',
    ends_next_day: true,
  });
});

test('a timer of a few seconds gives one minute', () => {
  expect(
    buildTimerPrefill(createTimerAt('08:00:10'), getInstant('08:00:20'), TIME_ZONE),
  ).toMatchObject({
    start: '08:00',
    end: '08:01',
  });
});

test.each([
  ['00:00', false],
  ['00:01', true],
])('from 08:00, exceeding 16 hours at %s the next day is %s', (time, expected) => {
  expect(exceedsEntryLimit(createTimerAt('08:00'), getInstant(time, 5))).toBe(expected);
});

test('a span of 24 hours exceeds the limit whatever its breaks', () => {
  const timer = resumeTimer(pausedAtNoon, getInstant('07:00', 5));

  expect(exceedsEntryLimit(timer, getInstant('08:00', 5))).toBe(true);
});

test('an entered end before a break leaves that break out', () => {
  const timer = stopTimer(resumedAtOne, getInstant('11:00'));

  expect(buildTimerPrefill(timer, getInstant('09:00', 5), TIME_ZONE).break_min).toBe(0);
});

test.each([
  [getInstant('08:00'), 'beforeStart'],
  [getInstant('17:00'), undefined],
  [getInstant('07:00', 5), 'tooLong'],
])('the entered end %d gives the error %s', (endAt, expected) => {
  expect(findEndError(createTimerAt('08:00'), endAt)).toBe(expected);
});

test('the reminder is due 10 hours after the start', () => {
  expect(getReminderAt(createTimerAt('08:00'))).toBe(getInstant('18:00'));
});

test("the reminder of a shift is due 30 minutes after the shift's end", () => {
  const timer = { ...createTimerAt('08:00'), plannedEndAt: getInstant('12:00') };

  expect(getReminderAt(timer)).toBe(getInstant('12:30'));
});

test('elapsed hours continue past 24', () => {
  expect(formatElapsed(27 * HOUR_MS + 61_000)).toBe('27:01:01');
});
