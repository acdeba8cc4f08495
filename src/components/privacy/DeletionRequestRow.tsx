import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { useTimeZone } from '../../hooks/session/useMe';
import { SPACING } from '../../theme/tokens';
import { formatInstant } from '../../utils/dateFormats';
import { OfflineHint } from '../feedback/OfflineHint';
import { UnpaidWorkRows } from '../people/UnpaidWorkRows';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { RecordExports } from './RecordExports';

type Props = { request: Schemas['DeletionRequest'] };

export function DeletionRequestRow({ request }: Props) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const instant = formatInstant(request.completed_at ?? request.requested_at, timeZone);
  const state = request.status === 'open' ? 'open' : 'completed';
  return (
    <>
      <ListRow
        title={request.member_name}
        subtitle={t(`privacy.requests.${state}.subtitle`, { instant })}
        leading={<Avatar name={request.member_name} />}
      />
      {state === 'open' && (
        <Column gap="sm" style={styles.actions}>
          <AppText variant="secondary">
            {t('privacy.requests.exportBy', {
              instant: formatInstant(request.withdrawable_until, timeZone),
            })}
          </AppText>
          <RecordExports memberId={request.member_id} memberName={request.member_name} />
          <OfflineHint />
          <UnpaidWorkRows memberId={request.member_id} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { paddingBottom: SPACING.xs } });
