import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SPACING } from '../../theme/tokens';
import { formatAxisValue } from '../../utils/axisLabels';
import { buildValueScale, findNearestIndex, pickLabelIndexes } from '../../utils/chartScale';
import { AppText } from '../ui/AppText';
import { LinePlot, PLOT_INSET } from './LinePlot';

type Props = {
  /** What a screen reader says instead of the drawing. */
  summary: string;
  values: number[];
  /** Drawn dashed, after `values`. */
  forecastValues?: number[];
  /** One per value. Without them the chart is a sparkline, with no axes. */
  labels?: string[];
  /** Defaults to the last of `values`. */
  markedIndex?: number;
  /** Called with the index under a tap or a horizontal drag. */
  onSelect?: (index: number) => void;
};

const CHART_HEIGHT = 136;
const SPARKLINE_HEIGHT = 56;
const MIN_LABEL_WIDTH = 60;
const MAX_LABEL_COUNT = 4;
const DRAG_THRESHOLD = 8;

export function LineChart({
  summary,
  values,
  forecastValues = [],
  labels,
  markedIndex = values.length - 1,
  onSelect,
}: Props) {
  const [width, setWidth] = useState(0);
  const height = labels ? CHART_HEIGHT : SPARKLINE_HEIGHT;
  const allValues = [...values, ...forecastValues];
  const scale = buildValueScale(allValues);
  const labelCount = Math.min(Math.floor(width / MIN_LABEL_WIDTH), MAX_LABEL_COUNT);

  function handleTouch({ x }: { x: number }): void {
    onSelect?.(findNearestIndex((x - PLOT_INSET) / (width - 2 * PLOT_INSET), allValues.length));
  }

  const drag = Gesture.Pan()
    .enabled(Boolean(onSelect))
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(handleTouch);
  const tap = Gesture.Tap().enabled(Boolean(onSelect)).runOnJS(true).onStart(handleTouch);

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.plotColumn}>
        <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
          <View
            collapsable={false}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={{ height }}
          >
            {width > 0 && (
              <LinePlot
                width={width}
                height={height}
                scale={scale}
                values={values}
                forecastValues={forecastValues}
                markedIndex={markedIndex}
                showsGrid={Boolean(labels)}
              />
            )}
          </View>
        </GestureDetector>
        {labels && (
          <View style={[styles.horizontalAxis, labels.length === 1 && styles.centered]}>
            {pickLabelIndexes(labels.length, labelCount).map((index) => (
              <AxisLabel key={index} text={labels[index]} />
            ))}
          </View>
        )}
      </View>
      {labels && (
        <View style={styles.verticalAxis}>
          {scale.ticks.map((tick) => (
            <AxisLabel key={tick} text={formatAxisValue(tick)} />
          ))}
        </View>
      )}
    </View>
  );
}

function AxisLabel({ text }: { text: string | undefined }) {
  return (
    <AppText variant="caption" tabular maxFontSizeMultiplier={1.3}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  plotColumn: { flex: 1, minWidth: 0, gap: SPACING.xs },
  horizontalAxis: { minHeight: 14, flexDirection: 'row', justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
  verticalAxis: {
    height: CHART_HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
});
