import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { useContractFinance } from '../../hooks/invoices/useInvoices';
import { SPACING } from '../../theme/tokens';
import { formatCurrency, formatDecimal } from '../../utils/numbers';
import { CardFallback } from '../feedback/CardFallback';
import { FigureGrid } from '../finance/FigureGrid';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardHeader, ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';

type Props = { contractId: string };

/** A contract's margin and unbilled work. Only admins may load it. */
export function ContractFinanceCard({ contractId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useContractFinance(contractId);
  const finance = query.data;
  const params = { contract_id: contractId };
  if (!finance) return <CardFallback title={t('finance.title')} query={query} />;
  return (
    <ListCard>
      <CardHeader
        title={t('finance.title')}
        action={{
          label: t('invoices.title'),
          onPress: () => navigation.navigate('Invoices', params),
        }}
      />
      <MarginFigures finance={finance} />
      {finance.unbilled_from && (
        <ListRow
          title={formatCurrency(finance.unbilled_value)}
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
      <ListRow
        title={t('finance.contract.transactions')}
        onPress={() => navigation.navigate('Transactions', params)}
      />
    </ListCard>
  );
}

function MarginFigures({ finance }: { finance: Schemas['ContractFinance'] }) {
  const { t } = useTranslation();
  const { invoiced, other_income, labor_cost, other_costs } = finance;
  if ([invoiced, other_income, labor_cost, other_costs].every((amount) => Big(amount).eq(0))) {
    return (
      <AppText variant="secondary" style={styles.margin}>
        {t('finance.contract.empty')}
      </AppText>
    );
  }
  const tone = Big(finance.margin).lt(0) ? 'danger' : 'success';
  return (
    <Column style={styles.margin}>
      <Column gap="none">
        <AppText variant="secondary">{t('finance.contract.margin')}</AppText>
        <Row gap="sm" wrap>
          <AppText variant="figure">{formatCurrency(finance.margin)}</AppText>
          {finance.margin_percent && (
            <StatusPill tone={tone} label={`${formatDecimal(finance.margin_percent, 1)}%`} />
          )}
        </Row>
      </Column>
      <FigureGrid
        figures={[
          {
            label: t('finance.contract.invoiced'),
            value: formatCurrency(invoiced),
            detail: t('finance.contract.received', { amount: formatCurrency(finance.received) }),
          },
          { label: t('finance.contract.otherIncome'), value: formatCurrency(other_income) },
          {
            label: t('finance.contract.labor'),
            value: formatCurrency(Big(labor_cost).neg()),
          },
          {
            label: t('finance.contract.otherCosts'),
            value: formatCurrency(Big(other_costs).neg()),
          },
        ]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ margin: { paddingVertical: SPACING.md } });
