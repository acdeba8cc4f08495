import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useRevertPayout } from '../../hooks/payouts/usePayouts';
import { useFeedback } from '../feedback/FeedbackContext';
import { MenuButton } from '../layout/MenuButton';

type Props = { payout: Schemas['Payout'] };

export function PayoutMenu({ payout }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, runAction } = useFeedback();
  const revertPayout = useRevertPayout(payout.id);

  async function confirmRevert(verb: 'undo-payment' | 'cancel'): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`payouts.revert.${verb}.title`),
      message: t(`payouts.revert.${verb}.message`),
      confirmLabel: t(`payouts.revert.${verb}.action`),
      destructive: true,
    });
    if (isConfirmed)
      await runAction(() => revertPayout.mutateAsync(verb), t(`payouts.revert.${verb}.done`));
  }

  return (
    <MenuButton
      title={payout.member_name}
      actions={[
        payout.status === 'unpaid' && {
          label: t('payouts.adjustments.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('PayoutEditor', { id: payout.id }),
        },
        payout.status === 'unpaid' && {
          label: t('payouts.revert.cancel.action'),
          icon: Ban,
          destructive: true,
          onPress: () => confirmRevert('cancel'),
        },
        payout.status === 'paid' && {
          label: t('payouts.revert.undo-payment.action'),
          icon: Undo2,
          onPress: () => confirmRevert('undo-payment'),
        },
      ]}
    />
  );
}
