import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { useTimeZone } from '../../hooks/session/useMe';
import { SPACING } from '../../theme/tokens';
import { convertToZone } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { AuditBadge } from './AuditBadge';

type Props = { row: Schemas['AuditLog'] };

export const AuditRow = memo(function AuditRow({ row }: Props) {
  const navigation = useNavigation();
  const { time } = convertToZone(row.at, useTimeZone());
  return (
    <Touchable onPress={() => navigation.navigate('AuditLogDetail', { id: row.id })}>
      <Row style={styles.row}>
        <AuditBadge row={row} />
        <Column gap="none" grow>
          <AppText numberOfLines={4}>{row.sentence}</AppText>
          {row.owner_name && <AppText variant="secondary">{row.owner_name}</AppText>}
        </Column>
        <AppText variant="secondary" tabular>
          {time}
        </AppText>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
