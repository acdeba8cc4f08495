import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '../../src/api/types';
import { PreviewList } from '../../src/components/imports/PreviewList';
import { setLanguage } from '../support/language';
import { renderSignedIn } from '../support/renderSignedIn';

const ROW_COUNT = 2000;
// The test setup measures the list as 900 points high and each row as 100.
const VISIBLE_ROW_COUNT = 9;

function buildRow(rowNumber: number, status: Schemas['ImportRowStatus']) {
  const entry = { email: `row-${rowNumber}@example.com` } as Schemas['ImportEntry'];
  return { row_number: rowNumber, status, errors: [], entry };
}

/** Only the last row has an error. */
function renderPreview() {
  const rows = Array.from({ length: ROW_COUNT }, (_, index) =>
    buildRow(index + 1, index < ROW_COUNT - 1 ? 'valid' : 'error'),
  );
  const counts = { valid_count: ROW_COUNT - 1, error_count: 1, duplicate_count: 0 };
  const preview = { ...counts, rows } as Schemas['ImportPreview'];
  return renderSignedIn(
    () => <PreviewList preview={preview} fileCard={null} optionsCard={null} />,
    { role: 'admin' },
  );
}

beforeAll(() => setLanguage('en'));

beforeEach(() => {
  jest.useFakeTimers();
});

test('a preview of 2,000 rows mounts only those near the viewport', async () => {
  await renderPreview();

  const mountedRowCount = screen.getAllByText(/@example.com/).length;
  expect(mountedRowCount).toBeGreaterThanOrEqual(VISIBLE_ROW_COUNT);
  expect(mountedRowCount).toBeLessThan(VISIBLE_ROW_COUNT * 3);
});

test('the error filter reaches a row that was not mounted', async () => {
  await renderPreview();

  fireEvent.press(screen.getByRole('radio', { name: /error/i }));

  expect(screen.getByText('row-2000@example.com')).toBeOnTheScreen();
});
