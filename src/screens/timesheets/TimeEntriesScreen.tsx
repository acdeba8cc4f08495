import { useNavigation, useRoute } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { StateViewProps } from '../../components/feedback/StateView';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useIsTabScreen } from '../../components/layout/ScreenHeader';
import { EntryFilterChips } from '../../components/timesheets/EntryFilterChips';
import { EntryListActions } from '../../components/timesheets/EntryListActions';
import { EntryTotalsCard } from '../../components/timesheets/EntryTotalsCard';
import { OwnEntryRow } from '../../components/timesheets/OwnEntryRow';
import { QueuedEntries } from '../../components/timesheets/QueuedEntries';
import { SelectableEntryRow } from '../../components/timesheets/SelectableEntryRow';
import { SelectionBar } from '../../components/timesheets/SelectionBar';
import { Fab } from '../../components/ui/Fab';
import { useRole, useToday } from '../../hooks/session/useMe';
import { useEntryGrouping } from '../../hooks/timesheets/useEntryGrouping';
import { useEntrySelection } from '../../hooks/timesheets/useEntrySelection';
import { useTimeEntries } from '../../hooks/timesheets/useTimeEntries';
import type { ScreenProps, TimeEntryFilters } from '../../navigation/types';
import { useQueueItems } from '../../offline/useQueue';
import { getMonthPeriod } from '../../utils/dates';
import type { EntryDraft } from '../../utils/timeEntryForm';

type Props = ScreenProps<'TimeEntries'>;

/** The Hours tab, and the same list on the stack. Its filters are the route's params. */
export function TimeEntriesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<Props['navigation']>();
  const { params } = useRoute<Props['route']>();
  const { isManager } = useRole();
  const isTab = useIsTabScreen();
  const today = useToday();

  const filters: TimeEntryFilters = params ?? (isManager && isTab ? { status: 'pending' } : {});
  const query = useTimeEntries(filters);
  const grouping = useEntryGrouping(query);
  const selectionState = useEntrySelection(query);
  const { selection, hasSelection } = selectionState;
  const queueItems = useQueueItems<EntryDraft>('time_entry');

  const {
    status,
    date_from: dateFrom,
    date_to: dateTo,
    invoice_id: invoiceId,
    ...references
  } = filters;
  const hasScopeFilter = [dateFrom, dateTo, invoiceId, ...Object.values(references)].some(Boolean);
  const isReviewList = isManager && status === 'pending';
  const isFiltered = hasScopeFilter || (status !== undefined && !isReviewList);
  const clearFilters = () => navigation.replaceParams({});
  const createAction = {
    label: t('timesheets.logActivity'),
    onPress: () =>
      navigation.navigate('TimeEntryEditor', {
        prefill: { ...references, date: dateFrom === dateTo ? dateFrom : undefined },
      }),
  };

  const emptyName = queueItems.length > 0 ? 'onlyQueued' : 'empty';
  const emptyState: StateViewProps = isReviewList
    ? {
        icon: CheckCheck,
        tone: 'success',
        title: t('timesheets.list.upToDate.title'),
        message: t('timesheets.list.upToDate.message'),
        action: { label: t('common.seeAll'), onPress: clearFilters },
      }
    : {
        icon: Clock,
        title: t(`timesheets.list.${emptyName}.title`),
        message: t(`timesheets.list.${emptyName}.message`),
        action: { ...createAction, icon: Plus },
      };
  const isCreateActionShown = query.data?.length === 0 && !isFiltered && !isReviewList;

  const totalsCard = hasScopeFilter ? (
    <EntryTotalsCard title={t('timesheets.totals.filtered')} filters={filters} />
  ) : (
    !isManager &&
    !status && (
      <EntryTotalsCard title={t('common.period.thisMonth')} filters={getMonthPeriod(today)} />
    )
  );
  const queueCard = queueItems.length > 0 && <QueuedEntries items={queueItems} />;
  return (
    <Screen
      title={t('timesheets.title')}
      actions={<EntryListActions {...selectionState} />}
      onBack={hasSelection ? () => selection.setEntries([]) : undefined}
      toolbar={
        <EntryFilterChips
          filters={filters}
          onChange={(changes) => navigation.replaceParams({ ...filters, ...changes })}
        />
      }
      footer={hasSelection && <SelectionBar selection={selection} />}
    >
      <PagedList
        query={query}
        header={
          totalsCard || queueCard ? (
            <>
              {queueCard}
              {totalsCard}
            </>
          ) : null
        }
        grouping={grouping}
        renderRow={(entry) =>
          isManager ? (
            <SelectableEntryRow entry={entry} selection={selection} showsStatus={!status} />
          ) : (
            <OwnEntryRow entry={entry} />
          )
        }
        empty={emptyState}
        onClearFilters={isFiltered ? clearFilters : undefined}
      />
      {!hasSelection && !isCreateActionShown && <Fab {...createAction} />}
    </Screen>
  );
}
