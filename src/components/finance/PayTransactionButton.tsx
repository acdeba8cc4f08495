import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { usePayTransaction } from '../../hooks/finance/useLedger';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFeedback } from '../feedback/FeedbackContext';
import { OfflineHint } from '../feedback/OfflineHint';
import { Button } from '../ui/Button';

type Props = { transaction: Schemas['Transaction'] };

export function PayTransactionButton({ transaction: { id, type } }: Props) {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const isOnline = useIsOnline();
  const payTransaction = usePayTransaction(id);
  return (
    <>
      <Button
        label={t(`finance.pay.action.${type}`)}
        icon={Check}
        loading={payTransaction.isPending}
        disabled={!isOnline}
        onPress={() => runAction(payTransaction.mutateAsync, t(`finance.pay.done.${type}`))}
      />
      <OfflineHint />
    </>
  );
}
