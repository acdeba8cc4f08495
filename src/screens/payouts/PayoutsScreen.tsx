import HandCoins from 'lucide-react-native/icons/hand-coins';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { CardFallback } from '../../components/feedback/CardFallback';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { OwedSummaryCard } from '../../components/payouts/OwedSummaryCard';
import { PayoutRow } from '../../components/payouts/PayoutRow';
import { ListCard } from '../../components/ui/Card';
import { IconBadge } from '../../components/ui/IconBadge';
import { ListRow } from '../../components/ui/ListRow';
import { useOwedWork, usePayouts } from '../../hooks/payouts/usePayouts';
import { usePixKey } from '../../hooks/payouts/usePix';
import { useMe } from '../../hooks/session/useMe';
import type { ScreenProps } from '../../navigation/types';
import { formatPixKey } from '../../utils/pixKeys';

type Props = ScreenProps<'Payouts'>;

export function PayoutsScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const { member_id } = useMe();
  const payoutsQuery = usePayouts({ member_id });
  const owedQuery = useOwedWork({ member_id });
  const { data: pixKey } = usePixKey();

  const header = (
    <>
      {owedQuery.data ? (
        <OwedSummaryCard summary={owedQuery.data} />
      ) : (
        <CardFallback title={t('payouts.summary.receivable')} query={owedQuery} />
      )}
      {pixKey && (
        <ListCard>
          <ListRow
            title={pixKey.key ? t('payouts.pixKey.title') : t('payouts.pixKey.register')}
            subtitle={pixKey.key ? formatPixKey(pixKey.key) : t('payouts.pixKey.registerHint')}
            leading={<IconBadge icon={KeyRound} tone={pixKey.key ? 'brand' : 'warning'} />}
            onPress={() => navigation.navigate('PixKey')}
          />
        </ListCard>
      )}
    </>
  );
  return (
    <Screen title={t('payouts.title')}>
      <PagedList
        query={payoutsQuery}
        header={header}
        renderRow={(payout) => <PayoutRow payout={payout} />}
        empty={{
          icon: HandCoins,
          title: t('payouts.empty.own.title'),
          message: t('payouts.empty.own.message'),
        }}
      />
    </Screen>
  );
}
