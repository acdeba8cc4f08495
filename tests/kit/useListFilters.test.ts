import { act, renderHook } from '@testing-library/react-native';

import { useListFilters } from '../../src/hooks/useListFilters';

function renderFilters(search: string) {
  const { result } = renderHook(() =>
    useListFilters<string>({ defaultFilter: 'open', searchFilter: 'all' }),
  );
  act(() => result.current.setSearchInput(search));
  act(() => jest.runOnlyPendingTimers());
  return result;
}

beforeEach(() => jest.useFakeTimers());

test('a search replaces the default filter', () => {
  expect(renderFilters('Aurora').current.filter).toBe('all');
});

test('a chosen filter narrows a search', () => {
  const result = renderFilters('Aurora');

  act(() => result.current.setFilter('open'));

  expect(result.current.filter).toBe('open');
});

test('the default filter without a search has nothing to clear', () => {
  expect(renderFilters('').current.onClearFilters).toBeUndefined();
});
