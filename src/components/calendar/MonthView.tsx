import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarGrouping } from '../../hooks/calendar/useCalendarResources';
import { useShiftGrouping } from '../../hooks/scheduling/useShiftGrouping';
import { useShiftPages } from '../../hooks/scheduling/useShifts';
import { useToday } from '../../hooks/session/useMe';
import { formatDayHeading } from '../../utils/dateFormats';
import { formatOrderNumber } from '../../utils/orders';
import type { Shift } from '../../utils/shifts';
import { joinDetails } from '../../utils/text';
import { PagedList } from '../layout/PagedList';
import { ShiftRow } from '../scheduling/ShiftRow';
import { CreateShiftButton } from './CreateShiftButton';
import { MonthGrid } from './MonthGrid';

type Props = ComponentProps<typeof MonthGrid> & { grouping: CalendarGrouping };

/** The month's shift counts, above the shifts of the selected day. */
export function MonthView({ grouping, ...gridProps }: Props) {
  const { date, filters } = gridProps;
  const { t } = useTranslation();
  const today = useToday();

  function renderShift(shift: Shift) {
    const { member_name, location, order } = shift;
    const [title, detail] =
      grouping === 'member' ? [member_name, location.name] : [location.name, member_name];
    const subtitle = joinDetails(detail, order && formatOrderNumber(order.number));
    return <ShiftRow shift={shift} title={title} subtitle={subtitle} />;
  }

  return (
    <>
      <PagedList
        query={useShiftPages({ date_from: date, date_to: date, ...filters })}
        header={<MonthGrid {...gridProps} />}
        grouping={useShiftGrouping()}
        renderRow={renderShift}
        empty={{
          icon: CalendarDays,
          title: t('calendar.empty.title'),
          message: formatDayHeading(date, today),
        }}
      />
      <CreateShiftButton date={date} {...filters} />
    </>
  );
}
