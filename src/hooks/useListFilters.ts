import { useState } from 'react';

import { useDebouncedValue } from './useDebouncedValue';

type Options<Filter> = {
  defaultFilter: Filter;
  initialFilter?: Filter;
  /** Replaces `defaultFilter` during a search, until the user chooses a filter. */
  searchFilter?: Filter;
};

export type ListFilters<Filter extends string> = ReturnType<typeof useListFilters<Filter>>;

/** The state of a ListToolbar. `search` is `searchInput`, debounced. */
export function useListFilters<Filter extends string>(options: Options<Filter>) {
  const { defaultFilter, initialFilter, searchFilter = defaultFilter } = options;
  const [searchInput, setSearchInput] = useState('');
  const [chosenFilter, setFilter] = useState(initialFilter);
  const search = useDebouncedValue(searchInput);
  const filter = chosenFilter ?? (search ? searchFilter : defaultFilter);

  function clearFilters(): void {
    setSearchInput('');
    setFilter(undefined);
  }

  const isFiltered = search !== '' || filter !== defaultFilter;
  return {
    search,
    searchInput,
    setSearchInput,
    filter,
    setFilter,
    onClearFilters: isFiltered ? clearFilters : undefined,
  };
}
