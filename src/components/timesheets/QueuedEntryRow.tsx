import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMemberOptions } from '../../hooks/members/useMemberOptions';
import { useMe, useToday } from '../../hooks/session/useMe';
import { useEntryPrice } from '../../hooks/timesheets/useEntryPrice';
import type { QueueItem } from '../../offline/queueItem';
import { useQueueActions } from '../../offline/useQueue';
import { SPACING } from '../../theme/tokens';
import { formatDayHeading } from '../../utils/dateFormats';
import { formatDuration } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import type { EntryDraft } from '../../utils/timeEntryForm';
import { formatEntryAmount, formatEntryTimeRange } from '../../utils/timeEntryLabels';
import { calculateWorkedMinutes } from '../../utils/timeEntryValue';
import { useFeedback } from '../feedback/FeedbackContext';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';
import { DatedEntryRow } from './DatedEntryRow';

type Props = { item: QueueItem<EntryDraft> };

export function QueuedEntryRow({ item }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { confirm, runAction, showMenu } = useFeedback();
  const { discardItem } = useQueueActions();
  const { body, clientId, state, error } = item;
  const price = useEntryPrice(body, clientId);
  const ownId = useMe().member_id;
  const isForOther = (body.member_id ?? ownId) !== ownId;
  const member = useMemberOptions(isForOther).data?.find(({ id }) => id === body.member_id);

  const minutes = calculateWorkedMinutes(body);
  const timeRange = formatEntryTimeRange(body);
  const amount = price
    ? formatEntryAmount({ ...body, ...price, minutes })
    : formatDuration(minutes);
  const tone = error ? 'danger' : 'neutral';
  const editEntry = () =>
    navigation.navigate('TimeEntryEditor', { prefill: { ...body, client_id: clientId } });

  async function discardEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('timesheets.queue.discardTitle'),
      message: t('timesheets.queue.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) await runAction(() => discardItem(clientId), t('timesheets.queue.discarded'));
  }

  function showActions(): void {
    showMenu(joinDetails(formatDayHeading(body.date, today), timeRange), [
      { label: t('common.edit'), icon: Pencil, worksOffline: true, onPress: editEntry },
      {
        label: t('common.discard'),
        icon: Trash,
        destructive: true,
        worksOffline: true,
        onPress: discardEntry,
      },
    ]);
  }

  return (
    <View>
      <DatedEntryRow
        date={body.date}
        details={joinDetails(isForOther && member?.name, timeRange, amount)}
        value={price?.value}
        badge={{ icon: error ? CircleAlert : CloudUpload, tone }}
        statusPill={<StatusPill label={t(`timesheets.queue.states.${state}`)} tone={tone} />}
        onPress={state === 'queued' ? showActions : undefined}
      >
        {state === 'sending' && (
          <AppText variant="secondary">{t('timesheets.queue.awaitingAnswer')}</AppText>
        )}
      </DatedEntryRow>
      {error && (
        <Column gap="sm" style={styles.failure}>
          <AppText variant="secondary" color="danger">
            {Object.values(error.fields)[0]?.[0] ?? error.message}
          </AppText>
          <Row gap="sm" wrap>
            <Button compact label={t('timesheets.fix')} onPress={editEntry} />
            <Button
              compact
              variant="secondary"
              label={t('common.discard')}
              onPress={discardEntry}
            />
          </Row>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { marginTop: -SPACING.xs, paddingBottom: SPACING.md },
});
