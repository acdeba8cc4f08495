import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useShiftsAroundToday } from '../../hooks/scheduling/useShifts';
import { useToday } from '../../hooks/session/useMe';
import { useTimer } from '../../hooks/timer/useTimer';
import { useNow } from '../../hooks/useNow';
import { formatDayHeading } from '../../utils/dateFormats';
import { formatOrderNumber } from '../../utils/orders';
import { buildShiftPrefill, getShiftPhase, isShiftStartable } from '../../utils/shifts';
import { joinDetails } from '../../utils/text';
import { StartTimerButton } from '../timer/StartTimerButton';
import { TimerCard } from '../timer/TimerCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';

/** The provider's lead Home card: the timer if there is one, or else the next shift. */
export function WorkCard() {
  return useTimer() === null ? <NextShiftCard /> : <TimerCard />;
}

function NextShiftCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const now = useNow();
  const shift = useShiftsAroundToday().data?.find((row) => getShiftPhase(row, now) !== 'past');
  const isCurrent = shift !== undefined && getShiftPhase(shift, now) === 'current';

  function describeTime(): string {
    if (!shift) return formatDayHeading(today, today);
    if (isCurrent) return t('calendar.home.currentShift', { end: shift.end });
    const day = shift.date !== today && formatDayHeading(shift.date, today);
    return joinDetails(t('calendar.home.nextShift'), day, shift.start);
  }

  return (
    <HeroCard>
      <Column gap="xs">
        <AppText variant="secondary">{describeTime()}</AppText>
        <AppText variant="figure" numberOfLines={2}>
          {shift?.location.name ?? t('calendar.home.idleTitle')}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {shift
            ? joinDetails(
                shift.location.address,
                shift.order && formatOrderNumber(shift.order.number),
              )
            : t('calendar.home.idleMessage')}
        </AppText>
      </Column>
      <Row gap="sm" wrap>
        <Button
          label={t('timesheets.logActivity')}
          icon={Plus}
          grow
          onPress={() =>
            navigation.navigate(
              'TimeEntryEditor',
              isCurrent ? { prefill: buildShiftPrefill(shift) } : undefined,
            )
          }
        />
        <StartTimerButton
          label={t('timer.start')}
          shift={shift && isShiftStartable(shift, now, today) ? shift : undefined}
          grow
        />
      </Row>
    </HeroCard>
  );
}
