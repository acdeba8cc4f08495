import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { useShareDownload } from '../../hooks/api/useShareDownload';
import { useOwedWork } from '../../hooks/payouts/usePayouts';
import { useTimeZone } from '../../hooks/session/useMe';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SPACING } from '../../theme/tokens';
import { formatInstant } from '../../utils/dateFormats';
import { formatCurrency, sumDecimals } from '../../utils/numbers';
import { countPendingEntries } from '../../utils/payouts';
import { Notice } from '../feedback/Notice';
import { OfflineHint } from '../feedback/OfflineHint';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';

type Props = { request: Schemas['DeletionRequest'] };

const RECORD_TYPES = ['time-entries', 'payouts'] as const;

/** What an admin does before the anonymization: export the records, and pay what is owed. */
export function OpenRequestActions({ request }: Props) {
  const { t } = useTranslation();
  const instant = formatInstant(request.withdrawable_until, useTimeZone());
  return (
    <Column style={styles.actions}>
      <AppText variant="secondary">{t('privacy.requests.exportBy', { instant })}</AppText>
      <Row gap="sm" wrap>
        {RECORD_TYPES.map((recordType) => (
          <ExportButton key={recordType} request={request} recordType={recordType} />
        ))}
      </Row>
      <OfflineHint />
      <UnpaidWorkWarning memberId={request.member_id} />
    </Column>
  );
}

type ExportButtonProps = Props & { recordType: (typeof RECORD_TYPES)[number] };

function ExportButton({ request, recordType }: ExportButtonProps) {
  const { t } = useTranslation();
  const shareRecords = useShareDownload(`/deletion-requests/{id}/${recordType}`);
  const label = t(`privacy.requests.records.${recordType}`);
  return (
    <Button
      label={label}
      icon={Download}
      variant="secondary"
      compact
      grow
      loading={shareRecords.isPending}
      disabled={!useIsOnline()}
      onPress={() =>
        shareRecords.mutate({ id: request.id, fileName: `${label} ${request.member_name}.csv` })
      }
    />
  );
}

function UnpaidWorkWarning({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: summary, isPlaceholderData } = useOwedWork({ member_id: memberId });
  if (!summary || isPlaceholderData) return null;
  if (summary.members.length === 0 && summary.unpaid_payout_count === 0) return null;
  const hasOwedWork = summary.members.length > 0;

  function openPayouts(): void {
    if (hasOwedWork) navigation.navigate('PayoutEditor', { member_id: memberId });
    else
      navigation.navigate(
        'Tabs',
        { screen: 'FinanceTab', params: { section: 'payouts' } },
        { pop: true },
      );
  }

  return (
    <>
      <Notice
        tone="warning"
        message={t('privacy.requests.unpaid', {
          amount: formatCurrency(sumDecimals([summary.amount, summary.unpaid_payout_amount])),
          count: countPendingEntries(summary.members),
        })}
      />
      <Button label={t('privacy.requests.settle')} icon={HandCoins} compact onPress={openPayouts} />
    </>
  );
}

const styles = StyleSheet.create({ actions: { paddingBottom: SPACING.lg } });
