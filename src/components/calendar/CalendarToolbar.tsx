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

type Props = { calendar: Calendar };

export function CalendarToolbar({ calendar }: Props) {
  const { t } = useTranslation();
  const { isManager } = useRole();
  const { view, date, update } = calendar;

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
      {isManager && <DispatchChips calendar={calendar} />}
    </ChipRow>
  );
}

/** A filter in use comes first, since the end of the row is off screen on a phone. */
function DispatchChips({ calendar: { grouping, member_id, location_id, update } }: Props) {
  const { t } = useTranslation();
  const groupingChip = (
    <Chip
      key="grouping"
      label={t(`calendar.groupings.${grouping}`)}
      icon={ArrowLeftRight}
      onPress={() => update({ grouping: grouping === 'member' ? 'location' : 'member' })}
    />
  );
  const memberChip = (
    <MemberPicker
      key="member"
      variant="chip"
      label={t('calendar.technician')}
      value={member_id}
      onChange={(id) => update({ member_id: id })}
    />
  );
  const locationChip = (
    <LocationPicker
      key="location"
      variant="chip"
      value={location_id}
      onChange={(id) => update({ location_id: id })}
    />
  );
  if (member_id) return [memberChip, locationChip, groupingChip];
  if (location_id) return [locationChip, memberChip, groupingChip];
  return [groupingChip, memberChip, locationChip];
}

const styles = StyleSheet.create({
  stepper: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
});
