import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/tokens';
import { sumValues } from '../../utils/chartScale';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';
import { ChartCard, SeriesMark, type Series } from './ChartCard';

type Props = {
  title: string;
  series: Series[];
  /** Each bar has one value per series, and `total` is the text of their sum. */
  bars: { label: string; values: number[]; total: string }[];
};

/** Horizontal stacked bars, which leave room for a full name. */
export function RankingChart({ title, series, bars }: Props) {
  const maxTotal = Math.max(...bars.map(({ values }) => sumValues(values)));
  return (
    <ChartCard title={title} series={series}>
      {bars.map(({ label, values, total }, barIndex) => (
        <Column key={barIndex} gap="xs">
          <Row>
            <AppText variant="secondary" numberOfLines={1} style={styles.label}>
              {label}
            </AppText>
            <AppText variant="label" tabular>
              {total}
            </AppText>
          </Row>
          <View style={[styles.bar, { width: `${(sumValues(values) / maxTotal) * 100}%` }]}>
            {series.map((item, index) => (
              <SeriesMark
                key={item.label}
                series={item}
                style={{ width: `${((values[index] ?? 0) / sumValues(values)) * 100}%` }}
              />
            ))}
          </View>
        </Column>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  bar: { height: 8, flexDirection: 'row', borderRadius: RADIUS.pill, overflow: 'hidden' },
});
