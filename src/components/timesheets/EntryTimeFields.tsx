import Moon from 'lucide-react-native/icons/moon';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useToday } from '../../hooks/session/useMe';
import type { FieldBinding } from '../../hooks/useForm';
import { useRuntime } from '../../runtime';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { formatDay } from '../../utils/dateFormats';
import { addDays } from '../../utils/dates';
import { FieldError } from '../form/Field';
import { SwitchRow } from '../form/SwitchRow';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

type Props = {
  date: string;
  start: string;
  end: string;
  endsNextDay: boolean;
  startError: string | undefined;
  endError: string | undefined;
  onStartChange: (time: string) => void;
  onEndChange: (time: string) => void;
  onEndsNextDayChange: (endsNextDay: boolean) => void;
};

/** The start and the end. An end at or before the start offers to move it to the next day. */
export const EntryTimeFields = memo(function EntryTimeFields({
  date,
  start,
  end,
  endsNextDay,
  startError,
  endError,
  onStartChange,
  onEndChange,
  onEndsNextDayChange,
}: Props) {
  const { t } = useTranslation();
  const today = useToday();

  function handleStartChange(time: string): void {
    onStartChange(time);
    if (time < end) onEndsNextDayChange(false);
  }

  function handleEndChange(time: string): void {
    onEndChange(time);
    if (time > start) onEndsNextDayChange(false);
  }

  return (
    <>
      <Row>
        <TimeTile
          label={t('timesheets.fields.start')}
          value={start}
          error={startError}
          onChange={handleStartChange}
        />
        <TimeTile
          label={t('timesheets.fields.end')}
          value={end}
          error={endError ?? startError}
          onChange={handleEndChange}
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
            value={endsNextDay}
            onChange={onEndsNextDayChange}
          />
        </ListCard>
      )}
    </>
  );
});

function TimeTile({ label, value, error, onChange }: FieldBinding<string> & { label: string }) {
  const styles = useStyles();
  const { DateTimePicker } = useRuntime().services;
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={openPicker}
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
}));
