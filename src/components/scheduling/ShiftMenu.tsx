import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useDeleteShift } from '../../hooks/scheduling/useShifts';
import type { Shift } from '../../utils/shifts';
import { useFeedback } from '../feedback/FeedbackContext';
import { MenuButton } from '../layout/MenuButton';

export function ShiftMenu({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, runAction } = useFeedback();
  const { mutateAsync: deleteShift } = useDeleteShift(shift.id);

  async function removeShifts(scope: Schemas['ShiftScope']): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`calendar.remove.${scope}.title`),
      message: t('calendar.remove.message', { name: shift.member_name }),
      confirmLabel: t('calendar.remove.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const isRemoved = await runAction(() => deleteShift(scope), t(`calendar.remove.${scope}.done`));
    if (isRemoved) navigation.goBack();
  }

  return (
    <MenuButton
      title={shift.location.name}
      actions={[
        {
          label: t('calendar.remove.single.action'),
          icon: Trash,
          destructive: true,
          onPress: () => removeShifts('single'),
        },
        shift.series_id !== null && {
          label: t('calendar.remove.following.action'),
          icon: CalendarX,
          destructive: true,
          onPress: () => removeShifts('following'),
        },
      ]}
    />
  );
}
