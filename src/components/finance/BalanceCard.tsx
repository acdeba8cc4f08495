import { useState } from 'react';

import type { Schemas } from '../../api/types';
import {
  describePointDate,
  describeReference,
  findCurrentIndex,
  listBalancePoints,
  splitChartValues,
  summarizeBalance,
} from '../../utils/balanceSeries';
import { formatDay } from '../../utils/dateFormats';
import { formatCurrency } from '../../utils/numbers';
import { hasTransactions } from '../../utils/transactions';
import { LineChart } from '../charts/LineChart';
import { AmountHeadline } from '../ui/AmountHeadline';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { CashFlowFigures } from './CashFlowFigures';
import { FinanceSettingsButton } from './FinanceSettingsButton';

type Props = { history: Schemas['BalanceHistory'] };

/** The balance chart. Its headline shows the day that was touched, at first the current one. */
export function BalanceCard({ history }: Props) {
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const points = listBalancePoints(history);
  const markedIndex = touchedIndex ?? findCurrentIndex(history);
  const markedPoint = points[markedIndex];
  if (!markedPoint) return null;

  const reference = describeReference(history, markedPoint);
  return (
    <Card>
      <Column gap="none">
        <Row>
          <Column grow>
            <AppText variant="secondary">{describePointDate(markedPoint, history.today)}</AppText>
          </Column>
          <FinanceSettingsButton inset />
        </Row>
        <AmountHeadline text={formatCurrency(markedPoint.amount)} />
        <AppText variant="secondary">
          {reference.label}: <AppText variant="label">{formatCurrency(reference.amount)}</AppText>
        </AppText>
      </Column>
      <LineChart
        summary={summarizeBalance(history)}
        labels={points.map(({ date }) => formatDay(date, date))}
        markedIndex={markedIndex}
        onSelect={setTouchedIndex}
        {...splitChartValues(points)}
      />
      {hasTransactions(history.totals) && <CashFlowFigures totals={history.totals} />}
    </Card>
  );
}
