import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { memo, useState } from 'react';

import { useToday } from '../../hooks/session/useMe';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNativeModal } from '../../hooks/useNativeModal';
import { useRuntime } from '../../runtime';
import { formatFullDate } from '../../utils/dateFormats';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

type Props = FieldProps & { mode: 'date' | 'time'; value: string | null } & (
    | { optional: true; onChange: (value: string | null) => void }
    | { optional?: false; onChange: (value: string) => void }
  );

const DEFAULT_TIME = '08:00';

export const DateTimeField = memo(function DateTimeField(props: Props) {
  const { mode, value, onChange, ...fieldProps } = props;
  const { DateTimePicker } = useRuntime().services;
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  // On a narrow screen, half a row cannot hold both a date and its icon.
  const dateIcon = useIsNarrow() && props.grow ? undefined : Calendar;

  const closePicker = () => setIsOpen(false);
  useNativeModal(isOpen, closePicker);

  function handleConfirm(pickedValue: string): void {
    closePicker();
    onChange(pickedValue);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={mode === 'date' ? dateIcon : Clock}
        valueLabel={value && mode === 'date' ? formatFullDate(value) : (value ?? undefined)}
        onPress={() => setIsOpen(true)}
        onClear={props.optional ? () => props.onChange(null) : undefined}
      />
      <DateTimePicker
        mode={mode}
        label={props.label}
        isVisible={isOpen}
        value={value ?? (mode === 'date' ? today : DEFAULT_TIME)}
        onConfirm={handleConfirm}
        onCancel={closePicker}
      />
    </>
  );
});
