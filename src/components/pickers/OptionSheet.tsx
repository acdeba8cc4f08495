import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { joinDetails, matchesSearch } from '../../utils/text';
import { SearchField } from '../form/SearchField';
import { Sheet } from '../layout/Sheet';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

export type Option = {
  id: string;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export type OptionSheetProps = {
  title: string;
  isVisible: boolean;
  options: Option[];
  selectedIds: (string | null | undefined)[];
  /** Adds a first row that selects null. */
  noneLabel?: string;
  /** Shown instead of the rows, while the options load or after they failed to. */
  fallback?: ReactElement | false;
  footer?: ReactNode;
  onSelect: (id: string | null) => void;
  onClose: () => void;
};

const MIN_SEARCHABLE_COUNT = 7;

/** A searchable sheet of options. It stays open on select, so it also serves multiple choice. */
export function OptionSheet({ title, isVisible, onClose, ...listProps }: OptionSheetProps) {
  return (
    <Sheet title={title} isVisible={isVisible} scrollable={false} onClose={onClose}>
      <OptionList {...listProps} />
    </Sheet>
  );
}

function OptionList({
  options,
  selectedIds,
  noneLabel,
  fallback,
  footer,
  onSelect,
}: Omit<OptionSheetProps, 'title' | 'isVisible' | 'onClose'>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_COUNT;
  const matches = options.filter((option) =>
    matchesSearch(joinDetails(option.title, option.subtitle), search),
  );
  const rows = noneLabel && !search ? [{ id: '', title: noneLabel }, ...matches] : matches;

  function renderOption({ item: { id, ...rowProps } }: { item: Option }): ReactElement {
    const isSelected = selectedIds.some((selectedId) => (selectedId ?? '') === id);
    return (
      <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect(id || null)}>
        <ListRow
          {...rowProps}
          trailing={isSelected ? <Icon icon={Check} color="brandText" /> : rowProps.trailing}
        />
      </Touchable>
    );
  }

  if (fallback) return fallback;
  return (
    <>
      {isSearchable && (
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      )}
      <FlatList
        data={rows}
        renderItem={renderOption}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.empty}>
            {t('common.states.noMatch.title')}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        style={[styles.list, isSearchable && styles.searchableList]}
      />
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  // Yoga would stretch the sheet to the whole screen for a list that grows.
  list: { flexGrow: 0 },
  searchableList: { height: 420 },
  empty: { paddingVertical: 32 },
});
