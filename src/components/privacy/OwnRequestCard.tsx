import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useWithdrawDeletionRequest } from '../../hooks/privacy/useDeletionRequests';
import { useTimeZone } from '../../hooks/session/useMe';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatFullDate, formatInstant } from '../../utils/dateFormats';
import { useFeedback } from '../feedback/FeedbackContext';
import { OfflineHint } from '../feedback/OfflineHint';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';

type Props = { request: Schemas['DeletionRequest'] };

export function OwnRequestCard({ request }: Props) {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const withdrawRequest = useWithdrawDeletionRequest();
  return (
    <HeroCard>
      <Row>
        <StatusPill tone="warning" label={t('privacy.own.status')} />
      </Row>
      <Column gap="none">
        <AppText variant="secondary">{t('privacy.own.dueOn')}</AppText>
        <AppText variant="title">{formatFullDate(request.due_on)}</AppText>
      </Column>
      <AppText color="textSecondary">
        {t('privacy.own.withdrawableUntil', {
          instant: formatInstant(request.withdrawable_until, timeZone),
        })}
      </AppText>
      <Button
        label={t('privacy.own.withdraw')}
        icon={Undo2}
        variant="secondary"
        compact
        loading={withdrawRequest.isPending}
        disabled={!isOnline}
        onPress={() => runAction(() => withdrawRequest.mutateAsync(), t('privacy.own.withdrawn'))}
      />
      <OfflineHint />
    </HeroCard>
  );
}
