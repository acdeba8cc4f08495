import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler, type ComponentProps } from 'react';

import { TimeEntryForm } from '../../src/components/timesheets/TimeEntryForm';
import type { AppText } from '../../src/components/ui/AppText';
import { TimeEntriesScreen } from '../../src/screens/timesheets/TimeEntriesScreen';
import { addDays } from '../../src/utils/dates';
import { setLanguage } from '../support/language';
import { advanceTime, renderSignedIn } from '../support/renderSignedIn';
import { buildEntry } from './entries';

const mockOnRender = jest.fn();

// Every field and row shows text, so profiling AppText shows which of them rendered.
function MockProfiledText(props: ComponentProps<typeof AppText>) {
  const { AppText: ActualText } = jest.requireActual('../../src/components/ui/AppText');
  return (
    <Profiler id={String([props.children].flat()[0])} onRender={mockOnRender}>
      <ActualText {...props} />
    </Profiler>
  );
}

jest.mock('../../src/components/ui/AppText', () => ({ AppText: MockProfiledText }));

// FormScreen's title and button render with the form's state.
const FRAME_TEXTS = ['Log activity', 'Save'];

function listRenderedTexts(): string[] {
  const texts = new Set<string>(mockOnRender.mock.calls.map(([id]) => id));
  return [...texts].filter((text) => /\w/.test(text) && !FRAME_TEXTS.includes(text));
}

async function typeText(label: string, text: string) {
  mockOnRender.mockClear();
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

beforeAll(() => setLanguage('en'));

beforeEach(() => {
  jest.useFakeTimers();
  mockOnRender.mockClear();
});

test.each(['provider', 'admin'] as const)(
  'typing notes as %s re-renders no other field',
  async (role) => {
    await renderSignedIn(() => <TimeEntryForm prefill={{ date: '2026-03-04' }} />, { role });

    await typeText('Notes', 'Replaced the breakers');

    expect(listRenderedTexts()).toEqual(['Notes']);
  },
);

test('typing a break re-renders the value, but not the times or the notes', async () => {
  await renderSignedIn(() => <TimeEntryForm prefill={{ date: '2026-03-04', break_min: 15 }} />);

  await typeText('Break minutes', '45');

  const renderedTexts = listRenderedTexts();
  expect(renderedTexts).toContainEqual(expect.stringContaining('162.50'));
  expect(renderedTexts.filter((text) => ['Start', 'End', 'Notes'].includes(text))).toEqual([]);
});

test('a list of 10,000 entries mounts only the rows near the viewport', async () => {
  const results = Array.from({ length: 10_000 }, (_, index) =>
    buildEntry({
      id: `${index}`,
      member_name: `Person ${index}`,
      date: addDays('2026-03-04', -Math.floor(index / 100)),
    }),
  );
  const routes = {
    '/time-entries': () => ({ results, next_cursor: null }),
    '/time-entries/summary': () => ({ pending: { count: results.length } }),
  };

  await renderSignedIn(TimeEntriesScreen, { role: 'admin', routes });

  // The viewport holds 9 rows (tests/support/setup.js).
  const renderedNames = listRenderedTexts().filter((text) => /^Person \d/.test(text));
  expect(renderedNames).toContain('Person 0');
  expect(renderedNames.length).toBeLessThan(25);
});
