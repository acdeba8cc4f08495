import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { Role, Schemas } from '../../api/types';
import { StateView } from '../../components/feedback/StateView';
import { ListToolbar } from '../../components/layout/ListToolbar';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { PersonRow } from '../../components/people/PersonRow';
import { Fab } from '../../components/ui/Fab';
import { useMemberOptions } from '../../hooks/members/useMemberOptions';
import { useRole } from '../../hooks/session/useMe';
import { useListFilters } from '../../hooks/useListFilters';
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
  const filters = useListFilters<Filter>({ defaultFilter: 'active' });
  const { search, filter } = filters;
  const query = useMemberOptions();
  const filterNames: Filter[] = isAdmin
    ? ['active', 'invited', 'inactive']
    : ['active', 'inactive'];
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

  const toolbar = (
    <ListToolbar
      searchLabel={t('people.search')}
      options={filterNames.map((value) => ({
        value,
        label: t(`people.filters.${value}`),
        count: query.data?.filter(FILTERS[value]).length,
      }))}
      filters={filters}
    />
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
        onClearFilters={filters.onClearFilters}
      />
      {isAdmin && !isOnlyMember && query.data && <Fab {...inviteAction} />}
    </Screen>
  );
}
