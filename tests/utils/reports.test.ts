import type { Schemas } from '../../src/api/types';
import { createBucketFormatter, listActiveFirst, rankByHours } from '../../src/utils/reports';
import { setLanguage } from '../support/language';

const TODAY = '2026-06-10';

beforeAll(() => setLanguage('pt-BR'));

function buildRow(name: string, approvedMinutes: number, pendingMinutes: number) {
  const work = {
    approved_minutes: approvedMinutes,
    approved_count: Math.sign(approvedMinutes),
    pending_minutes: pendingMinutes,
    pending_count: Math.sign(pendingMinutes),
  } as Schemas['WorkTotals'];
  return { name, work };
}

test('the ranking puts the most hours first and leaves out rows without work', () => {
  const rows = [buildRow('Ana', 60, 0), buildRow('Bruno', 0, 0), buildRow('Diego', 30, 90)];

  expect(rankByHours(rows).map((row) => row.name)).toEqual(['Diego', 'Ana']);
});

test('rows without work come last', () => {
  const rows = [buildRow('Ana', 0, 0), buildRow('Bruno', 0, 30), buildRow('Diego', 60, 0)];

  expect(listActiveFirst(rows).map((row) => row.name)).toEqual(['Bruno', 'Diego', 'Ana']);
});

test.each([
  ['2026-04-01', '2026-04-01', '31 mar'],
  ['2026-04-01', '2026-04-30', 'mar 2026'],
  ['2027-01-01', '2027-12-31', '2026'],
])('a one-day bucket followed by %s to %s is labeled %s', (date_from, date_to, expectedLabel) => {
  const firstBucket = { date_from: '2026-03-31', date_to: '2026-03-31' };

  const formatBucket = createBucketFormatter([firstBucket, { date_from, date_to }], TODAY);

  expect(formatBucket(firstBucket).short).toBe(expectedLabel);
});
