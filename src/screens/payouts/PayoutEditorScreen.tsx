import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../components/feedback/StateView';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { AdjustmentsForm } from '../../components/payouts/AdjustmentsForm';
import { BatchPayoutForm } from '../../components/payouts/BatchPayoutForm';
import { MemberPayoutForm } from '../../components/payouts/MemberPayoutForm';
import { useOwedWork, usePayout } from '../../hooks/payouts/usePayouts';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'PayoutEditor'>;

export function PayoutEditorScreen({ route: { params } }: Props) {
  if (params && 'id' in params) return <StoredPayoutEditor id={params.id} />;
  return <NewPayoutEditor memberId={params?.member_id} />;
}

function StoredPayoutEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('payouts.adjustments.edit')} query={usePayout(id)}>
      {(payout) => <AdjustmentsForm payout={payout} />}
    </RecordLoader>
  );
}

function NewPayoutEditor({ memberId }: { memberId: string | undefined }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('payouts.create')} query={useOwedWork()}>
      {({ members }) => {
        if (!memberId) return <BatchPayoutForm owedWork={members} />;
        const owedWork = members.find((work) => work.member_id === memberId);
        if (owedWork) return <MemberPayoutForm owedWork={owedWork} />;
        return (
          <Screen title={t('payouts.create')} isEditor>
            <StateView
              icon={HandCoins}
              title={t('payouts.empty.member.title')}
              message={t('payouts.empty.member.message')}
            />
          </Screen>
        );
      }}
    </RecordLoader>
  );
}
