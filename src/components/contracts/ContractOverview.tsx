import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { describeHoursProgress, describeValueProgress } from '../../utils/contractProgress';
import { formatFullDate } from '../../utils/dateFormats';
import { formatCurrency } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { AmountHeadline } from '../ui/AmountHeadline';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Card';
import { HeroCard } from '../ui/HeroCard';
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
      <HeroCard>
        <Column gap="none">
          <AppText variant="secondary">{t('contracts.consumed')}</AppText>
          <AmountHeadline text={formatCurrency(contract.consumed_value ?? 0)} />
        </Column>
        <BudgetProgress
          title={t('contracts.value')}
          percent={contract.value_percent}
          caption={describeValueProgress(contract)}
        />
        <Divider />
        <BudgetProgress
          title={t('contracts.hours')}
          percent={contract.hours_percent}
          caption={describeHoursProgress(contract)}
        />
      </HeroCard>
    </>
  );
}
