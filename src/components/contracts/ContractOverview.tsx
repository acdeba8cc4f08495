import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { describeHoursProgress, describeValueProgress } from '../../utils/contractProgress';
import { formatFullDate } from '../../utils/dateFormats';
import { formatCurrency, formatDuration } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { SummaryCard } from '../finance/SummaryCard';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';
import { BudgetProgress } from './BudgetProgress';

type Props = { contract: Schemas['Contract'] };

export function ContractOverview({ contract }: Props) {
  const { t } = useTranslation();
  const startDate = formatFullDate(contract.start_date);
  const term = contract.end_date
    ? `${startDate} – ${formatFullDate(contract.end_date)}`
    : t('contracts.since', { date: startDate });
  return (
    <>
      <Column gap="xs">
        <Row>
          <StatusPill
            label={t(`contracts.status.${contract.status}`)}
            tone={contract.status === 'open' ? 'success' : 'neutral'}
          />
        </Row>
        <AppText variant="title" role="heading">
          {contract.customer}
        </AppText>
        <AppText color="textSecondary">{joinDetails(contract.code, term)}</AppText>
      </Column>
      <ConsumptionCard contract={contract} />
    </>
  );
}

function ConsumptionCard({ contract }: Props) {
  const { t } = useTranslation();
  const { consumed_value, consumed_minutes, value_percent, hours_percent } = contract;
  if (consumed_value === null || consumed_minutes === null) return null;
  const detail = joinDetails(
    hours_percent === null && t('contracts.worked', { hours: formatDuration(consumed_minutes) }),
    contract.progress_percent === null && t('contracts.noBudget'),
  );
  return (
    <SummaryCard
      headline={{ label: t('contracts.consumed'), value: formatCurrency(consumed_value), detail }}
    >
      {value_percent !== null && (
        <BudgetProgress
          title={t('contracts.value')}
          percent={value_percent}
          caption={describeValueProgress(contract)}
        />
      )}
      {hours_percent !== null && (
        <BudgetProgress
          title={t('contracts.hours')}
          percent={hours_percent}
          caption={describeHoursProgress(contract)}
        />
      )}
    </SummaryCard>
  );
}
