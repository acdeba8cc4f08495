import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role, Schemas } from '../../api/types';
import { StateView } from '../../components/feedback/StateView';
import { SearchField } from '../../components/form/SearchField';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { PersonRow } from '../../components/people/PersonRow';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Fab } from '../../components/ui/Fab';
import { useMemberOptions } from '../../hooks/members/useMemberOptions';
import { useRole } from '../../hooks/session/useMe';
import type { ScreenProps } from '../../navigation/types';
import { getOpenInvitationStatus, ROLES } from '../../utils/members';
import { joinDetails, matchesSearch } from '../../utils/text';

type Props = ScreenProps<'People'>;
type Member = Schemas['Member'];
type Filter = keyof typeof FILTERS;

const FILTERS = {
  active: (member: Member) => member.active,
  invited: (member: Member) => getOpenInvitationStatus(member) !== null,
  inactive: (member: Member) => !member.active,
};

export function PeopleScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const { isAdmin } = useRole();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('active');
  const query = useMemberOptions();
  const filters: Filter[] = isAdmin ? ['active', 'invited', 'inactive'] : ['active', 'inactive'];
  const matches =
    query.data?.filter((member) => matchesSearch(joinDetails(member.name, member.email), search)) ??
    [];
  const members = ROLES.flatMap((role) =>
    matches.filter((member) => member.role === role && FILTERS[filter](member)),
  );
  const inviteAction = {
    label: t('people.invite'),
    onPress: () => navigation.navigate('PersonEditor'),
  };
  const emptyState = {
    icon: Users,
    title: t('people.empty.title'),
    message: t('people.empty.message'),
    action: { ...inviteAction, icon: Plus },
  };
  const isOnlyMember = query.data?.length === 1;

  function clearFilters(): void {
    setSearch('');
    setFilter('active');
  }

  const toolbar = (
    <>
      <SearchField label={t('people.search')} value={search} onChange={setSearch} />
      <ChipRow>
        {filters.map((name) => (
          <Chip
            key={name}
            label={joinDetails(
              t(`people.filters.${name}`),
              query.data && String(matches.filter(FILTERS[name]).length),
            )}
            selected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <Screen title={t('people.title')} toolbar={!isOnlyMember && toolbar}>
      <PagedList
        query={{ ...query, data: query.data && members } as typeof query}
        header={isOnlyMember ? <StateView {...emptyState} /> : null}
        grouping={{
          getKey: (member) => member.role,
          describe: (role, rows) => ({
            title: t(`people.groups.${role as Role}`),
            detail: String(rows.length),
          }),
        }}
        renderRow={(member) => <PersonRow member={member} />}
        empty={emptyState}
        onClearFilters={clearFilters}
      />
      {isAdmin && !isOnlyMember && query.data && <Fab {...inviteAction} />}
    </Screen>
  );
}
