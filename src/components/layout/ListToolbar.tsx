import type { ListFilters } from '../../hooks/useListFilters';
import { appendCount } from '../../utils/appendCount';
import { SearchField } from '../form/SearchField';
import { Chip, ChipRow } from '../ui/Chip';

type Props<Filter extends string> = {
  searchLabel: string;
  /** A `count` is hidden during a search, which it does not reflect. */
  options: { value: Filter; label: string; count?: number }[];
  filters: ListFilters<Filter>;
};

/** A search field above a row of filter chips. */
export function ListToolbar<Filter extends string>(props: Props<Filter>) {
  const { searchLabel, options, filters } = props;
  return (
    <>
      <SearchField
        label={searchLabel}
        value={filters.searchInput}
        onChange={filters.setSearchInput}
      />
      <ChipRow>
        {options.map(({ value, label, count }) => (
          <Chip
            key={value}
            label={filters.search ? label : appendCount(label, count)}
            selected={value === filters.filter}
            onPress={() => filters.setFilter(value)}
          />
        ))}
      </ChipRow>
    </>
  );
}
