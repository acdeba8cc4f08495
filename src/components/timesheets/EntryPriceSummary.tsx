import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCurrency, formatDuration } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { formatEntryAmount } from '../../utils/timeEntryLabels';
import type { EntryPrice } from '../../utils/timeEntryValue';
import { AppText } from '../ui/AppText';

type Props = {
  /** Null while the times are invalid. */
  minutes: number | null;
  quantity: string | null;
  price: EntryPrice | null;
};

/** The value that saving will give, or only the worked time when the rate is unknown. */
export const EntryPriceSummary = memo(function EntryPriceSummary({
  minutes,
  quantity,
  price,
}: Props) {
  const { t } = useTranslation();
  if (minutes === null)
    return <AppText variant="secondary">{t('timesheets.form.checkTimes')}</AppText>;
  const duration = formatDuration(minutes);
  const amount =
    price && price.kind !== 'hourly' && formatEntryAmount({ kind: price.kind, minutes, quantity });
  return (
    <>
      <AppText variant="secondary">
        {price ? joinDetails(duration, amount) : t('timesheets.form.workedTime')}
      </AppText>
      <AppText variant="figure" aria-live="polite" numberOfLines={1} adjustsFontSizeToFit>
        {price ? formatCurrency(price.value) : duration}
      </AppText>
    </>
  );
});
