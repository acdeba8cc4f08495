import {
  Canvas,
  Circle,
  DashPathEffect,
  Line,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';
import tinycolor from 'tinycolor2';

import { useTheme } from '../../theme/ThemeProvider';
import {
  buildLinePath,
  getHorizontalFraction,
  getVerticalFraction,
  type ValueScale,
} from '../../utils/chartScale';

type Props = {
  width: number;
  height: number;
  scale: ValueScale;
  values: number[];
  forecastValues: number[];
  markedIndex: number;
  showsGrid: boolean;
};

/** Keeps the marker inside the canvas. */
export const PLOT_INSET = 7;
const DASH_INTERVALS = [3, 6];

export function LinePlot({
  width,
  height,
  scale,
  values,
  forecastValues,
  markedIndex,
  showsGrid,
}: Props) {
  const { colors } = useTheme();
  const allValues = [...values, ...forecastValues];
  const getY = (value: number) =>
    PLOT_INSET + getVerticalFraction(scale, value) * (height - 2 * PLOT_INSET);
  const points = allValues.map((value, index) => ({
    x: PLOT_INSET + getHorizontalFraction(index, allValues.length) * (width - 2 * PLOT_INSET),
    y: getY(value),
  }));
  const solidPoints = points.slice(0, values.length);
  const dashedPoints = points.slice(Math.max(values.length - 1, 0));
  const marker = points[markedIndex];
  const stroke = { style: 'stroke', strokeCap: 'round', strokeJoin: 'round' } as const;
  const fillColors = [0.32, 0].map((alpha) =>
    tinycolor(colors.brandText).setAlpha(alpha).toRgbString(),
  );

  return (
    <Canvas style={{ width, height }}>
      {showsGrid &&
        scale.ticks.map((tick) => (
          <Line
            key={tick}
            p1={{ x: 0, y: getY(tick) }}
            p2={{ x: width, y: getY(tick) }}
            color={tick === 0 && scale.min < 0 ? colors.textSecondary : colors.border}
            strokeWidth={1}
          />
        ))}
      {solidPoints.length > 1 && (
        <>
          <Path path={`${buildLinePath(solidPoints)} V${height} H${PLOT_INSET} Z`}>
            <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 0, y: height }} colors={fillColors} />
          </Path>
          <Path
            path={buildLinePath(solidPoints)}
            color={colors.brandText}
            strokeWidth={2.5}
            {...stroke}
          />
        </>
      )}
      {dashedPoints.length > 1 && (
        <Path
          path={buildLinePath(dashedPoints)}
          color={colors.brandText}
          strokeWidth={2}
          {...stroke}
        >
          <DashPathEffect intervals={DASH_INTERVALS} />
        </Path>
      )}
      {marker && (
        <>
          <Circle c={marker} r={PLOT_INSET} color={colors.surface} />
          <Circle c={marker} r={PLOT_INSET - 2} color={colors.brandText} />
        </>
      )}
    </Canvas>
  );
}
