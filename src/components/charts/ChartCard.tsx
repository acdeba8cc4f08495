import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';

export type Series = { label: string; color: ColorName; isFaded?: boolean };

type Props = { title: string; series: Series[]; children: ReactNode };

/** A chart between its title and its legend. */
export function ChartCard({ title, series, children }: Props) {
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {children}
      <Row wrap>
        {series.map((item) => (
          <Row key={item.label} gap="xs">
            <SeriesMark series={item} style={styles.swatch} />
            <AppText variant="secondary">{item.label}</AppText>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

/** A bar or a swatch in the color of `series`. */
export function SeriesMark({ series, style }: { series: Series; style: StyleProp<ViewStyle> }) {
  const backgroundColor = useTheme().colors[series.color];
  return <View style={[style, series.isFaded && styles.faded, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  faded: { opacity: 0.4 },
  swatch: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
