import { useTranslation } from 'react-i18next';

import type { useBillableWork } from '../../hooks/invoices/useInvoices';
import type { Period } from '../../utils/dates';
import { formatCurrency, formatDecimal } from '../../utils/numbers';
import { describeWork } from '../../utils/payouts';
import { Notice } from '../feedback/Notice';
import { QueryFallback } from '../feedback/QueryView';
import { PeriodPicker } from '../pickers/PeriodPicker';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';

type Props = ReturnType<typeof useBillableWork> & { onChangePeriod: (period: Period) => void };

export function BillableWorkCard({ period, work, query, onChangePeriod }: Props) {
  const { t } = useTranslation();
  if (query.data === undefined) return <QueryFallback query={query} />;
  if (!work) return <Notice message={t('invoices.work.none')} />;
  return (
    <HeroCard>
      <Row justify="space-between" wrap>
        <AppText variant="heading" role="heading">
          {t('invoices.work.title')}
        </AppText>
        <PeriodPicker value={period} onChange={onChangePeriod} />
      </Row>
      <Column gap="none">
        <AppText variant="figure">{formatCurrency(work.value)}</AppText>
        <AppText variant="secondary">{describeWork(work)}</AppText>
        {work.markup_percent && (
          <AppText variant="secondary">
            {t('invoices.work.withMarkup', { percent: formatDecimal(work.markup_percent) })}{' '}
            <AppText variant="label">{formatCurrency(work.suggested_amount)}</AppText>
          </AppText>
        )}
      </Column>
      {work.pending_count > 0 && (
        <Notice
          tone="warning"
          message={t('invoices.work.pending', { count: work.pending_count })}
        />
      )}
    </HeroCard>
  );
}
