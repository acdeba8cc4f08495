import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useMe, useRole, useToday } from '../../hooks/session/useMe';
import { formatDayHeading } from '../../utils/dateFormats';
import { canReviewEntry } from '../../utils/entrySelection';
import { formatCurrency, formatDuration } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { getCheckInCoordinates } from '../../utils/timeEntryForm';
import { formatEntryAmount, formatEntryTimeRange } from '../../utils/timeEntryLabels';
import { Notice } from '../feedback/Notice';
import { LocationMap } from '../locations/LocationMap';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card, Divider, ListCard } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { HeroCard } from '../ui/HeroCard';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';
import { EntryStatusPill } from './EntryStatus';
import { ReviewFlagsCard } from './ReviewFlags';

type Props = { entry: Schemas['TimeEntry'] };

export function EntryOverview({ entry }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const isOwnReviewBlocked =
    me.role === 'staff' && entry.status === 'pending' && !canReviewEntry(me, entry);
  return (
    <>
      <EntryHero entry={entry} />
      {entry.status === 'rejected' && (
        <Notice
          tone="danger"
          message={t('timesheets.detail.rejectedBecause', { reason: entry.reject_reason })}
        />
      )}
      {entry.status === 'approved' && (
        <Notice
          icon={Lock}
          message={t(entry.is_settled ? 'timesheets.detail.settled' : 'timesheets.detail.locked')}
        />
      )}
      {isOwnReviewBlocked && <Notice message={t('timesheets.detail.ownReview')} />}
      <ReviewFlagsCard flags={entry.flags} />
      <EntryLinks entry={entry} />
      {entry.notes ? (
        <Card>
          <AppText variant="heading" role="heading">
            {t('timesheets.fields.notes')}
          </AppText>
          <AppText selectable>{entry.notes}</AppText>
        </Card>
      ) : null}
      <EntryCheckIn entry={entry} />
    </>
  );
}

function EntryHero({ entry }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const facts = [
    { label: t('timesheets.detail.time'), value: formatEntryTimeRange(entry) },
    {
      label: t('timesheets.fields.break_min'),
      value: entry.break_min
        ? t('timesheets.minutes', { minutes: entry.break_min })
        : t('common.none'),
    },
    { label: t('timesheets.detail.worked'), value: formatDuration(entry.minutes) },
  ];
  return (
    <HeroCard>
      <Row>
        <Avatar name={entry.member_name} />
        <Column gap="none" grow>
          <AppText variant="strong" numberOfLines={2}>
            {entry.member_name}
          </AppText>
          <AppText variant="secondary">{formatDayHeading(entry.date, today)}</AppText>
        </Column>
        <EntryStatusPill status={entry.status} />
      </Row>
      <Column gap="none">
        <AppText variant="headline" numberOfLines={1} adjustsFontSizeToFit>
          {formatCurrency(entry.value)}
        </AppText>
        <AppText variant="secondary">
          {joinDetails(
            formatEntryAmount(entry),
            t(`timesheets.rates.${entry.kind}`, { rate: formatCurrency(entry.rate) }),
            entry.source === 'import' && t('timesheets.detail.imported'),
          )}
        </AppText>
      </Column>
      <Divider />
      <Row justify="space-between" wrap>
        {facts.map(({ label, value }) => (
          <Column key={label} gap="none">
            <AppText variant="secondary">{label}</AppText>
            <AppText variant="strong">{value}</AppText>
          </Column>
        ))}
      </Row>
    </HeroCard>
  );
}

function EntryLinks({ entry }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useRole();
  const { order_id: orderId, contract_id: contractId } = entry;
  if (!orderId && !contractId) return null;
  return (
    <ListCard>
      {orderId && (
        <DetailRow
          icon={ClipboardList}
          label={t('timesheets.fields.order_id')}
          value={t('common.orderNumber', { number: entry.order_number })}
          onPress={() => navigation.navigate('OrderDetail', { id: orderId })}
        />
      )}
      {contractId && (
        <DetailRow
          icon={FileText}
          label={t('common.contract')}
          value={entry.contract_name ?? ''}
          onPress={
            isManager ? () => navigation.navigate('ContractDetail', { id: contractId }) : undefined
          }
        />
      )}
    </ListCard>
  );
}

function EntryCheckIn({ entry }: Props) {
  const { t } = useTranslation();
  const coordinates = getCheckInCoordinates(entry);
  if (!coordinates) {
    return (
      <ListCard>
        <ListRow
          leading={<IconBadge icon={MapPinOff} tone="neutral" />}
          title={t('timesheets.checkIn.missing')}
        />
      </ListCard>
    );
  }
  const location = { name: t('timesheets.checkIn.recorded'), address: '', ...coordinates };
  return (
    <Card>
      <LocationMap location={location} />
    </Card>
  );
}
