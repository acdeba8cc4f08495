import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/layout/RecordLoader';
import { ShiftDetail } from '../../components/scheduling/ShiftDetail';
import { useShift } from '../../hooks/scheduling/useShifts';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'ShiftDetail'>;

export function ShiftDetailScreen({ route }: Props) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('calendar.shift')} query={useShift(route.params.id)}>
      {(shift) => <ShiftDetail shift={shift} />}
    </RecordLoader>
  );
}
