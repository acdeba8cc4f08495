import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { formatAxisValue } from '../../utils/axisLabels';
import {
  buildValueScale,
  pickLabelIndexes,
  sumValues,
  type ValueScale,
} from '../../utils/chartScale';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';
import { ChartCard, SeriesMark, type Series } from './ChartCard';

type Props = {
  title: string;
  series: Series[];
  /** Each column has one value per series. */
  columns: { label: string; values: number[] }[];
  /** Draws a column's values beside each other, for values that do not add up. */
  sideBySide?: boolean;
};

const PLOT_HEIGHT = 120;
const AXIS_LABEL_HEIGHT = 14;
const MIN_BAR_HEIGHT = 2;
const MAX_FULLY_LABELED_COUNT = 5;
const SPREAD_LABEL_COUNT = 3;

/** The rows under the chart give the exact figures, also to a screen reader. */
export function ColumnChart(props: Props) {
  const { title, series, columns, sideBySide } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const heights = columns.map(({ values }) =>
    sideBySide ? Math.max(...values) : sumValues(values),
  );
  const scale = buildValueScale([0, ...heights]);
  const peakLabel = columns[heights.indexOf(Math.max(...heights))]?.label;
  return (
    <ChartCard title={title} series={series}>
      <Row
        accessible
        role="img"
        aria-label={t('reports.chartSummary', { title, peak: peakLabel })}
        align="flex-start"
        gap="sm"
        style={styles.chart}
      >
        <Column gap="xs" grow style={styles.plotColumn}>
          <Plot {...props} scale={scale} />
          <ColumnLabels columns={columns} />
        </Column>
        <View style={styles.valueAxis}>
          {scale.ticks.map((tick) => (
            <AppText key={tick} variant="caption" tabular maxFontSizeMultiplier={1.3}>
              {formatAxisValue(tick)}
            </AppText>
          ))}
        </View>
      </Row>
    </ChartCard>
  );
}

function Plot({ series, columns, sideBySide, scale }: Props & { scale: ValueScale }) {
  const styles = useStyles();
  const getBarHeight = (value = 0) =>
    value > 0 ? Math.max((value / scale.max) * PLOT_HEIGHT, MIN_BAR_HEIGHT) : 0;
  return (
    <View style={styles.plot}>
      <View style={styles.grid}>
        {scale.ticks.map((tick) => (
          <View key={tick} style={styles.gridLine} />
        ))}
      </View>
      {columns.map(({ values }, columnIndex) => (
        <View key={columnIndex} style={styles.slot}>
          <View style={[styles.bars, sideBySide ? styles.sideBySide : styles.stacked]}>
            {series.map((item, index) => (
              <SeriesMark
                key={item.label}
                series={item}
                style={[sideBySide && styles.separateBar, { height: getBarHeight(values[index]) }]}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

function ColumnLabels({ columns }: Pick<Props, 'columns'>) {
  const styles = useStyles();
  const labelsEveryColumn = columns.length <= MAX_FULLY_LABELED_COUNT;
  const labelCount = labelsEveryColumn ? columns.length : SPREAD_LABEL_COUNT;
  return (
    <Row gap="xs" align="flex-start" justify="space-between">
      {pickLabelIndexes(columns.length, labelCount).map((index) => (
        <AppText
          key={index}
          variant="caption"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={labelsEveryColumn && styles.columnLabel}
        >
          {columns[index]?.label}
        </AppText>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { paddingTop: SPACING.xs },
  plotColumn: { minWidth: 0 },
  plot: { height: PLOT_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  grid: { ...StyleSheet.absoluteFill, justifyContent: 'space-between' },
  gridLine: { height: 1, backgroundColor: colors.border },
  slot: { flex: 1, alignItems: 'center' },
  bars: { width: '72%', maxWidth: 36 },
  stacked: {
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end' },
  separateBar: { flex: 1, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  columnLabel: { flex: 1 },
  valueAxis: {
    height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT,
    marginTop: -AXIS_LABEL_HEIGHT / 2,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
}));
