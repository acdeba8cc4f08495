import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import type { Me } from '../../src/api/types';
import { SelectableEntryRow } from '../../src/components/timesheets/SelectableEntryRow';
import { canReviewEntry, EntrySelection } from '../../src/utils/entrySelection';
import { setLanguage } from '../support/language';
import { renderSignedIn } from '../support/renderSignedIn';
import { buildEntry } from './entries';

beforeAll(() => setLanguage('en'));

test('selecting a row re-renders no other row', async () => {
  jest.useFakeTimers();
  const selection = new EntrySelection();
  const onRender = jest.fn();
  const rows = ['Ana', 'Diego', 'Rafael'].map((name) => (
    <Profiler key={name} id={name} onRender={onRender}>
      <SelectableEntryRow
        entry={buildEntry({ id: name, member_name: name })}
        selection={selection}
        showsStatus={false}
      />
    </Profiler>
  ));
  await renderSignedIn(() => rows, { role: 'admin' });
  onRender.mockClear();

  fireEvent.press(screen.getByRole('checkbox', { name: /Diego/ }));

  expect(onRender.mock.calls.map(([id]) => id)).toEqual(['Diego']);
});

test('an entry that changed or left the list is deselected', () => {
  const selection = new EntrySelection();
  selection.setEntries(['kept', 'edited', 'removed'].map((id) => buildEntry({ id })));

  selection.retainUnchanged([buildEntry({ id: 'kept' }), buildEntry({ id: 'edited', version: 2 })]);

  expect(selection.getEntries().map(({ id }) => id)).toEqual(['kept']);
});

test('a selection holds at most 500 entries', () => {
  const selection = new EntrySelection();

  selection.setEntries(Array.from({ length: 501 }, (_, index) => buildEntry({ id: `${index}` })));

  expect(selection.getEntries()).toHaveLength(500);
});

test.each([
  ['admin', true],
  ['staff', false],
  ['provider', false],
] as const)('role %s can review its own entry: %s', (role, expected) => {
  const me = { role, member_id: 'marina' } as Me;

  expect(canReviewEntry(me, buildEntry({ member_id: 'marina' }))).toBe(expected);
});
