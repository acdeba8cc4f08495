import Calendar from 'lucide-react-native/icons/calendar';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useToday } from '../../hooks/session/useMe';
import type { FieldBinding } from '../../hooks/useForm';
import { useRuntime } from '../../runtime';
import { formatDayHeading } from '../../utils/dateFormats';
import { addDays } from '../../utils/dates';
import { FieldError } from '../form/Field';
import { Chip, ChipRow } from '../ui/Chip';

export const EntryDateChips = memo(function EntryDateChips({
  value,
  error,
  onChange,
}: FieldBinding<string>) {
  const { t } = useTranslation();
  const { DateTimePicker } = useRuntime().services;
  const today = useToday();
  const yesterday = addDays(today, -1);
  const [isOpen, setIsOpen] = useState(false);
  const isOtherDate = value !== today && value !== yesterday;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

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
          onPress={openPicker}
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
});
