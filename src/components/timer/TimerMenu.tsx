import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useChangeTimer } from '../../hooks/timer/useTimer';
import { useFeedback } from '../feedback/FeedbackContext';
import { MenuButton } from '../layout/MenuButton';

export function TimerMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const changeTimer = useChangeTimer();

  async function discardTimer(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('timer.discard.title'),
      message: t('timer.discard.message'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) await changeTimer(() => null);
  }

  return (
    <MenuButton
      title={t('timer.title')}
      actions={[
        {
          label: t('timer.logOtherActivity'),
          icon: Plus,
          worksOffline: true,
          onPress: () => navigation.navigate('TimeEntryEditor'),
        },
        {
          label: t('timer.discard.action'),
          icon: Trash,
          destructive: true,
          worksOffline: true,
          onPress: discardTimer,
        },
      ]}
    />
  );
}
