import dayjs from 'dayjs';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import type { useShiftForm } from '../../hooks/scheduling/useShiftForm';
import { useToday } from '../../hooks/session/useMe';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { formatDayHeading, formatPeriod } from '../../utils/dateFormats';
import { getWeekPeriod, listDates } from '../../utils/dates';
import { buildRepeatDefaults } from '../../utils/shiftForm';
import { formatTimeRange, formatWeekday } from '../../utils/shifts';
import { joinDetails } from '../../utils/text';
import { Notice } from '../feedback/Notice';
import { DateTimeField } from '../form/DateTimeField';
import { Field } from '../form/Field';
import { SwitchRow } from '../form/SwitchRow';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

type Props = Pick<ReturnType<typeof useShiftForm>, 'form' | 'occurrencesQuery'>;

export function RepeatFields({ form, occurrencesQuery }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { date, repeats } = form.values;
  const { value: weekdays, onChange: setWeekdays, error } = form.bind('repeat_weekdays');

  function renderWeekday(weekDate: string, index: number) {
    const isSelected = weekdays.includes(index);
    return (
      <Touchable
        key={weekDate}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={dayjs(weekDate).format('dddd')}
        onPress={() =>
          setWeekdays(isSelected ? weekdays.filter((day) => day !== index) : [...weekdays, index])
        }
        style={[styles.weekday, isSelected && styles.selectedWeekday]}
      >
        <AppText
          variant="chip"
          color={isSelected ? 'onBrand' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
        >
          {formatWeekday(weekDate)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ListCard>
      <SwitchRow
        label={t('calendar.repeat.label')}
        leading={<IconBadge icon={Repeat} />}
        value={repeats}
        onChange={(value) => form.setValues({ repeats: value, ...buildRepeatDefaults(date) })}
      />
      {repeats && (
        <Column style={styles.fields}>
          <Field label={t('calendar.repeat.weekdays')} error={error}>
            <Row gap="xs">{listDates(getWeekPeriod(date)).map(renderWeekday)}</Row>
          </Field>
          <DateTimeField
            mode="date"
            label={t('calendar.repeat.until')}
            {...form.bind('repeat_until')}
          />
          <SeriesPreview query={occurrencesQuery} />
        </Column>
      )}
    </ListCard>
  );
}

function SeriesPreview({ query }: { query: Props['occurrencesQuery'] }) {
  const { t } = useTranslation();
  const today = useToday();
  if (query.error) return <Notice tone="warning" message={query.error.message} />;
  const occurrences = query.data?.occurrences ?? [];
  const freeDates = occurrences.filter(({ conflict }) => !conflict).map(({ date }) => date);
  const [date_from, date_to] = [freeDates[0], freeDates.at(-1)];
  const conflictCount = occurrences.length - freeDates.length;
  return (
    <>
      {date_from && date_to && (
        <Notice
          tone="success"
          icon={Repeat}
          message={joinDetails(
            t('calendar.shiftCount', { count: freeDates.length }),
            formatPeriod({ date_from, date_to }, today),
          )}
        />
      )}
      {conflictCount > 0 && (
        <Notice tone="warning" message={t('calendar.repeat.skipped', { count: conflictCount })} />
      )}
      {occurrences.map(
        ({ date, conflict }) =>
          conflict && (
            <Column key={date} gap="none">
              <AppText variant="label">{formatDayHeading(date, today)}</AppText>
              <AppText variant="secondary">
                {joinDetails(formatTimeRange(conflict), conflict.location.name)}
              </AppText>
            </Column>
          ),
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fields: { paddingVertical: SPACING.md },
  weekday: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceRaised,
  },
  selectedWeekday: { backgroundColor: colors.brand },
}));
