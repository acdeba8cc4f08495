import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useChangeContractStatus } from '../../hooks/contracts/useContracts';
import { useFeedback } from '../feedback/FeedbackContext';
import { MenuButton } from '../layout/MenuButton';

type Props = { contract: Schemas['Contract'] };

export function ContractMenu({ contract }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, runAction } = useFeedback();
  const changeStatus = useChangeContractStatus(contract.id);

  async function closeContract(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('contracts.close.title'),
      message: t('contracts.close.message'),
      confirmLabel: t('contracts.close.action'),
    });
    if (isConfirmed)
      await runAction(() => changeStatus.mutateAsync('close'), t('contracts.close.done'));
  }

  async function reopenContract(): Promise<void> {
    await runAction(() => changeStatus.mutateAsync('reopen'), t('contracts.reopen.done'));
  }

  return (
    <MenuButton
      title={contract.customer}
      actions={[
        {
          label: t('contracts.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('ContractEditor', { id: contract.id }),
        },
        contract.status === 'open'
          ? { label: t('contracts.close.action'), icon: Archive, onPress: closeContract }
          : { label: t('contracts.reopen.action'), icon: ArchiveRestore, onPress: reopenContract },
      ]}
    />
  );
}
