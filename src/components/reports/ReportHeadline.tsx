import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/theme';
import { AmountHeadline } from '../ui/AmountHeadline';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Card';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';

type Figure = { label: string; value: string; color?: ColorName };
type Props = { headline: Figure; figures: Figure[] };

export function ReportHeadline({ headline, figures }: Props) {
  return (
    <HeroCard>
      <Column gap="none">
        <AppText variant="secondary">{headline.label}</AppText>
        <AmountHeadline text={headline.value} color={headline.color} />
      </Column>
      <Divider />
      <Row align="flex-start" wrap>
        {figures.map(({ label, value, color }) => (
          <Column key={label} gap="none" style={styles.figure}>
            <AppText variant="secondary">{label}</AppText>
            <AppText variant="strong" color={color}>
              {value}
            </AppText>
          </Column>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: '46%', maxWidth: '100%' } });
