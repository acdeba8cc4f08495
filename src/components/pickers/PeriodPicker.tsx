import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/session/useMe';
import { formatPeriod } from '../../utils/dateFormats';
import { addDays, addMonths, getMonthPeriod, getWeekPeriod, type Period } from '../../utils/dates';
import { Sheet } from '../layout/Sheet';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Stack';
import { CustomPeriodForm } from './CustomPeriodForm';

type Props = {
  value: Period | null;
  onChange: (period: Period) => void;
  /** Adds the "any date" choice. */
  onClear?: () => void;
};

function listPresets(today: string) {
  return [
    { name: 'thisWeek', period: getWeekPeriod(today) },
    { name: 'lastWeek', period: getWeekPeriod(addDays(today, -7)) },
    { name: 'thisMonth', period: getMonthPeriod(today) },
    { name: 'lastMonth', period: getMonthPeriod(addMonths(today, -1)) },
  ] as const;
}

/** A chip that opens the usual periods and a custom range. */
export function PeriodPicker({ value, onChange, onClear }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const presets = listPresets(today);
  const selectedPreset = presets.find(
    ({ period }) => period.date_from === value?.date_from && period.date_to === value.date_to,
  );
  const customLabel = value ? formatPeriod(value, today) : t('common.period.label');

  function handleSelect(period: Period | null): void {
    setIsOpen(false);
    if (period) onChange(period);
    else onClear?.();
  }

  return (
    <>
      <Chip
        label={selectedPreset ? t(`common.period.${selectedPreset.name}`) : customLabel}
        selected={value !== null}
        opensPicker
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('common.period.label')} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <Row gap="sm" wrap style={{ rowGap: 0 }}>
          {onClear && (
            <Chip
              label={t('common.period.any')}
              selected={value === null}
              onPress={() => handleSelect(null)}
            />
          )}
          {presets.map((preset) => (
            <Chip
              key={preset.name}
              label={t(`common.period.${preset.name}`)}
              selected={preset === selectedPreset}
              onPress={() => handleSelect(preset.period)}
            />
          ))}
        </Row>
        <CustomPeriodForm initialPeriod={value ?? getMonthPeriod(today)} onApply={handleSelect} />
      </Sheet>
    </>
  );
}
