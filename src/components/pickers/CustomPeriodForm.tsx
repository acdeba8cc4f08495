import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Period } from '../../utils/dates';
import { DateTimeField } from '../form/DateTimeField';
import { FieldError } from '../form/Field';
import { Button } from '../ui/Button';
import { SectionHeading } from '../ui/SectionHeading';
import { Row } from '../ui/Stack';

type Props = { initialPeriod: Period; onApply: (period: Period) => void };

export function CustomPeriodForm({ initialPeriod, onApply }: Props) {
  const { t } = useTranslation();
  const [dateFrom, setDateFrom] = useState(initialPeriod.date_from);
  const [dateTo, setDateTo] = useState(initialPeriod.date_to);
  const isReversed = dateTo < dateFrom;
  return (
    <>
      <SectionHeading title={t('common.period.custom')} />
      <Row align="flex-start">
        <DateTimeField
          mode="date"
          label={t('common.period.from')}
          grow
          value={dateFrom}
          onChange={setDateFrom}
        />
        <DateTimeField
          mode="date"
          label={t('common.period.to')}
          grow
          value={dateTo}
          onChange={setDateTo}
        />
      </Row>
      <FieldError error={isReversed ? t('common.period.reversed') : undefined} />
      <Button
        label={t('common.period.apply')}
        disabled={isReversed}
        onPress={() => onApply({ date_from: dateFrom, date_to: dateTo })}
      />
    </>
  );
}
