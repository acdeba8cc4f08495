import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { SPACING } from '../../theme/tokens';
import { describeRates, getMemberStatus } from '../../utils/members';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stack';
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
      onPress={() => navigation.navigate('PersonDetail', { id: member.id })}
    >
      {status && (
        <Row style={styles.status}>
          <StatusPill {...status} />
        </Row>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({ status: { marginTop: SPACING.xs } });
