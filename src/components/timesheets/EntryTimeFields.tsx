import Calendar from 'lucide-react-native/icons/calendar';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/session/useMe';
import type { FieldBinding, Form } from '../../hooks/useForm';
import { useRuntime } from '../../runtime';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { formatDay, formatDayHeading } from '../../utils/dateFormats';
import { addDays } from '../../utils/dates';
import type { TimeEntryFormValues } from '../../utils/timeEntryForm';
import { FieldError } from '../form/Field';
import { SwitchRow } from '../form/SwitchRow';
import { TextField } from '../form/TextField';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { Chip, ChipRow } from '../ui/Chip';
import { IconBadge } from '../ui/IconBadge';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const BREAK_PRESETS = [
  { name: 'none', minutes: 0 },
  { name: 'halfHour', minutes: 30 },
  { name: 'hour', minutes: 60 },
] as const;

/** The date, the start, the end and the break. */
export function EntryTimeFields({ form }: { form: Form<TimeEntryFormValues> }) {
  const { t } = useTranslation();
  const today = useToday();
  const { date, start, end, ends_next_day: endsNextDay } = form.values;
  const startError = form.bind('start').error;
  const endError = form.bind('end').error;

  function setTimes(times: { start: string; end: string }): void {
    form.setValues({ ...times, ends_next_day: endsNextDay && times.end <= times.start });
  }

  return (
    <>
      <DateChips {...form.bind('date')} />
      <Row>
        <TimeTile
          label={t('timesheets.fields.start')}
          value={start}
          error={startError}
          onChange={(time) => setTimes({ start: time, end })}
        />
        <TimeTile
          label={t('timesheets.fields.end')}
          value={end}
          error={endError ?? startError}
          onChange={(time) => setTimes({ start, end: time })}
        />
      </Row>
      <FieldError error={startError ?? endError} />
      {(end <= start || endsNextDay) && (
        <ListCard>
          <SwitchRow
            label={t('timesheets.form.endsNextDay')}
            hint={t('timesheets.form.endsNextDayHint', {
              time: end,
              day: formatDay(addDays(date, 1), today),
            })}
            leading={<IconBadge icon={Moon} />}
            {...form.bind('ends_next_day')}
          />
        </ListCard>
      )}
      <BreakField {...form.bind('break_min')} />
    </>
  );
}

function DateChips({ value, error, onChange }: FieldBinding<string>) {
  const { t } = useTranslation();
  const { DateTimePicker } = useRuntime().services;
  const today = useToday();
  const yesterday = addDays(today, -1);
  const [isOpen, setIsOpen] = useState(false);
  const isOtherDate = value !== today && value !== yesterday;
  return (
    <>
      <ChipRow>
        <Chip
          label={value === today ? formatDayHeading(today, today) : t('common.today')}
          selected={value === today}
          onPress={() => onChange(today)}
        />
        <Chip
          label={value === yesterday ? formatDayHeading(yesterday, today) : t('common.yesterday')}
          selected={value === yesterday}
          onPress={() => onChange(yesterday)}
        />
        <Chip
          icon={Calendar}
          label={isOtherDate ? formatDayHeading(value, today) : t('timesheets.form.otherDate')}
          selected={isOtherDate}
          onPress={() => setIsOpen(true)}
        />
      </ChipRow>
      <FieldError error={error} />
      <DateTimePicker
        mode="date"
        label={t('timesheets.fields.date')}
        isVisible={isOpen}
        value={value}
        onConfirm={(date) => {
          setIsOpen(false);
          onChange(date);
        }}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}

function TimeTile({ label, value, error, onChange }: FieldBinding<string> & { label: string }) {
  const styles = useStyles();
  const { DateTimePicker } = useRuntime().services;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={() => setIsOpen(true)}
        style={[styles.tile, Boolean(error) && styles.invalidTile]}
      >
        <AppText variant="secondary">{label}</AppText>
        <AppText variant="title" tabular>
          {value}
        </AppText>
      </Touchable>
      <DateTimePicker
        mode="time"
        label={label}
        isVisible={isOpen}
        value={value}
        onConfirm={(time) => {
          setIsOpen(false);
          onChange(time);
        }}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}

function BreakField({ value, error, onChange }: FieldBinding<number>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isCustom, setIsCustom] = useState(BREAK_PRESETS.every(({ minutes }) => minutes !== value));

  function selectPreset(minutes: number): void {
    setIsCustom(false);
    onChange(minutes);
  }

  return (
    <>
      <Row gap="none" justify="space-between" wrap style={styles.breakRow}>
        <AppText variant="label" color="textSecondary">
          {t('timesheets.fields.break_min')}
        </AppText>
        <Row
          role="radiogroup"
          aria-label={t('timesheets.fields.break_min')}
          wrap
          style={styles.breakChips}
        >
          {BREAK_PRESETS.map(({ name, minutes }) => (
            <Chip
              key={name}
              label={t(`timesheets.form.breaks.${name}`)}
              selected={!isCustom && value === minutes}
              onPress={() => selectPreset(minutes)}
            />
          ))}
          <Chip
            label={t('timesheets.form.breaks.custom')}
            selected={isCustom}
            onPress={() => setIsCustom(true)}
          />
        </Row>
      </Row>
      {isCustom ? (
        <TextField
          label={t('timesheets.form.breakMinutes')}
          inputMode="numeric"
          maxLength={3}
          suffix="min"
          value={value ? String(value) : ''}
          error={error}
          onChange={(text) => onChange(Number(text.replace(/\D/g, '')))}
        />
      ) : (
        <FieldError error={error} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    gap: 2,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidTile: { borderColor: colors.danger },
  breakRow: { marginVertical: -SPACING.xs },
  breakChips: { flexShrink: 1, columnGap: SPACING.sm, rowGap: 0 },
}));
