import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { StateView } from '../feedback/StateView';

/** The calendar of a company that has no providers, or no locations, to lay out. */
export function NoResources({ date }: { date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView
      icon={CalendarDays}
      title={t('calendar.empty.title')}
      message={t('calendar.empty.noResources')}
      action={{
        label: t('calendar.create'),
        icon: Plus,
        onPress: () => navigation.navigate('ShiftEditor', { date }),
      }}
    />
  );
}
