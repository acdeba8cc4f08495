import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { usePixPayment } from '../../hooks/payouts/usePix';
import { useTimeZone } from '../../hooks/session/useMe';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatInstant } from '../../utils/dateFormats';
import { formatPixKey } from '../../utils/pixKeys';
import { Notice } from '../feedback/Notice';
import { QueryFallback, QueryView } from '../feedback/QueryView';
import { PixCode } from '../finance/PixCode';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Column, Row } from '../ui/Stack';

type Props = { payout: Schemas['Payout'] };

export function PixPaymentCard({ payout }: Props) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const query = usePixPayment(payout.id);
  // A cached code may carry an old key or amount, so it is unusable until its refetch succeeds.
  if (!useIsOnline()) return <Notice message={t('payouts.pix.offline')} />;
  if (query.isError) return <QueryFallback query={query} />;
  return (
    <QueryView query={query}>
      {({ key, payload, key_changed_at }) =>
        key === null ? (
          <Notice icon={KeyRound} message={t('payouts.pix.noKey', { name: payout.member_name })} />
        ) : (
          <Card>
            <Row>
              <IconBadge icon={KeyRound} />
              <Column gap="none" grow>
                <AppText variant="secondary">{t('payouts.pixKey.title')}</AppText>
                <AppText variant="strong" selectable>
                  {formatPixKey(key)}
                </AppText>
              </Column>
            </Row>
            {key_changed_at && (
              <Notice
                tone="warning"
                message={t('payouts.pix.keyChanged', {
                  instant: formatInstant(key_changed_at, timeZone),
                })}
              />
            )}
            {payload && <PixCode payload={payload} disabled={query.isFetching} />}
          </Card>
        )
      }
    </QueryView>
  );
}
