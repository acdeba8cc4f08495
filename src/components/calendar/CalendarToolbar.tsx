import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Calendar } from '../../hooks/calendar/useCalendarState';
import { useRole } from '../../hooks/session/useMe';
import { SPACING } from '../../theme/tokens';
import { addDays, addMonths } from '../../utils/dates';
import { LocationPicker } from '../pickers/LocationPicker';
import { MemberPicker } from '../pickers/MemberPicker';
import { Chip, ChipRow } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

export function CalendarToolbar({ calendar }: { calendar: Calendar }) {
  const { t } = useTranslation();
  const { isManager } = useRole();
  const { view, date, grouping, update } = calendar;

  function stepPeriod(direction: -1 | 1): void {
    update({ date: view === 'month' ? addMonths(date, direction) : addDays(date, 7 * direction) });
  }

  return (
    <ChipRow>
      <Row gap="none" style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          color="textPrimary"
          label={t('common.period.previous')}
          onPress={() => stepPeriod(-1)}
        />
        <Chip label={t('common.today')} onPress={() => update({ date: null })} />
        <IconButton
          icon={ChevronRight}
          color="textPrimary"
          label={t('common.period.next')}
          onPress={() => stepPeriod(1)}
        />
      </Row>
      {isManager && (
        <>
          <Chip
            label={t(`calendar.groupings.${grouping}`)}
            icon={ArrowLeftRight}
            onPress={() => update({ grouping: grouping === 'member' ? 'location' : 'member' })}
          />
          <MemberPicker
            variant="chip"
            label={t('calendar.technician')}
            value={calendar.member_id}
            onChange={(member_id) => update({ member_id })}
          />
          <LocationPicker
            variant="chip"
            value={calendar.location_id}
            onChange={(location_id) => update({ location_id })}
          />
        </>
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  stepper: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
});
