import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { Schemas } from '../../api/types';
import { describeRates, getMemberStatus } from '../../utils/members';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';

type Props = { member: Schemas['Member'] };

export const PersonRow = memo(function PersonRow({ member }: Props) {
  const navigation = useNavigation();
  const status = getMemberStatus(member);
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={describeRates(member) || (member.email ?? undefined)}
      trailing={status ? <StatusPill {...status} /> : undefined}
      onPress={() => navigation.navigate('PersonDetail', { id: member.id })}
    />
  );
});
