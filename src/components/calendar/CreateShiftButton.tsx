import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ShiftPrefill } from '../../navigation/types';
import { Fab } from '../ui/Fab';

export function CreateShiftButton(prefill: ShiftPrefill) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Fab label={t('calendar.create')} onPress={() => navigation.navigate('ShiftEditor', prefill)} />
  );
}
