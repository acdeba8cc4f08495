import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { useContractFinance } from '../../hooks/finance/useInvoices';
import { formatCurrency, formatDecimal } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { QueryView } from '../feedback/QueryView';
import { Button } from '../ui/Button';
import { CardHeader, ListCard } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { ListRow } from '../ui/ListRow';

type Props = { contractId: string };

/** A contract's revenue, costs and margin. Only admins may load it. */
export function ContractFinanceCard({ contractId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { contract_id: contractId };
  return (
    <QueryView query={useContractFinance(contractId)}>
      {(figures) => (
        <ListCard>
          <CardHeader
            title={t('finance.title')}
            action={{
              label: t('invoices.title'),
              onPress: () => navigation.navigate('Invoices', params),
            }}
          />
          <DetailRow
            label={t('finance.contract.invoiced')}
            value={formatCurrency(figures.invoiced)}
          />
          <DetailRow
            label={t('finance.contract.received')}
            value={formatCurrency(figures.received)}
          />
          {Big(figures.other_income).gt(0) && (
            <DetailRow
              label={t('finance.contract.otherIncome')}
              value={formatCurrency(figures.other_income)}
            />
          )}
          <DetailRow
            label={t('finance.labor')}
            value={formatCurrency(Big(figures.labor_cost).neg())}
          />
          <DetailRow
            label={t('finance.contract.otherCosts')}
            value={formatCurrency(Big(figures.other_costs).neg())}
            onPress={() => navigation.navigate('Transactions', { ...params, type: 'out' })}
          />
          <DetailRow
            label={t('finance.contract.margin')}
            value={joinDetails(
              formatCurrency(figures.margin),
              figures.margin_percent && `${formatDecimal(figures.margin_percent, 1)}%`,
            )}
            valueColor={Big(figures.margin).lt(0) ? 'danger' : 'success'}
          />
          {figures.unbilled_from && (
            <ListRow
              title={formatCurrency(figures.unbilled_value)}
              subtitle={t('finance.contract.unbilled')}
              trailing={
                <Button
                  compact
                  label={t('finance.contract.bill')}
                  onPress={() => navigation.navigate('InvoiceEditor', params)}
                />
              }
            />
          )}
        </ListCard>
      )}
    </QueryView>
  );
}
