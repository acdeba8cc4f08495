import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useDeleteTransaction } from '../../hooks/finance/useLedger';
import { describeTransaction } from '../../utils/transactions';
import { useFeedback } from '../feedback/FeedbackContext';
import { MenuButton } from '../layout/MenuButton';

type Props = { transaction: Schemas['Transaction'] };

export function TransactionMenu({ transaction }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, runAction } = useFeedback();
  const deleteTransaction = useDeleteTransaction(transaction.id);

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('finance.delete.title'),
      message: t('finance.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed && (await runAction(deleteTransaction.mutateAsync, t('finance.delete.done'))))
      navigation.goBack();
  }

  return (
    <MenuButton
      title={describeTransaction(transaction).title}
      actions={[
        {
          label: t('finance.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('TransactionEditor', { id: transaction.id }),
        },
        { label: t('common.delete'), icon: Trash2, destructive: true, onPress: handleDelete },
      ]}
    />
  );
}
