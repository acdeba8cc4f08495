import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBalanceHistory } from '../../hooks/finance/useLedger';
import { useToday } from '../../hooks/session/useMe';
import { SPACING } from '../../theme/tokens';
import { listBalancePoints, splitChartValues, summarizeBalance } from '../../utils/balanceSeries';
import { getMonthPeriod } from '../../utils/dates';
import { formatCurrency } from '../../utils/numbers';
import { LineChart } from '../charts/LineChart';
import { CardFallback } from '../feedback/CardFallback';
import { AmountHeadline } from '../ui/AmountHeadline';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { LinkButton } from '../ui/LinkButton';
import { Column, Row } from '../ui/Stack';
import { CashFlowFigures } from './CashFlowFigures';

/** The admin's first Home card: what came in minus what went out this month. */
export function MonthBalanceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const query = useBalanceHistory(getMonthPeriod(today));

  function openLedger(): void {
    navigation.navigate('Tabs', { screen: 'FinanceTab', params: { section: 'ledger' } });
  }

  const history = query.data;
  const title = t('finance.balance.month', { month: dayjs(today).format('MMMM') });
  if (!history) return <CardFallback title={title} query={query} />;
  return (
    <HeroCard>
      <Column gap="none">
        <Row justify="space-between" style={styles.header}>
          <AppText variant="secondary">{title}</AppText>
          <LinkButton label={t('finance.title')} onPress={openLedger} />
        </Row>
        <AmountHeadline text={formatCurrency(history.totals.paid_net)} />
        <LineChart
          summary={summarizeBalance(history)}
          values={[
            Number(history.starting_balance),
            ...splitChartValues(listBalancePoints(history)).values,
          ]}
        />
      </Column>
      <CashFlowFigures totals={history.totals} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ header: { marginVertical: -SPACING.md } });
