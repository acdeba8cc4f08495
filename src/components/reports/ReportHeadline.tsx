import type { ColorName } from '../../theme/theme';
import { AmountHeadline } from '../ui/AmountHeadline';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Card';
import { FigureRow } from '../ui/FigureRow';
import { HeroCard } from '../ui/HeroCard';
import { Column } from '../ui/Stack';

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
      <FigureRow>
        {figures.map(({ label, value, color }) => (
          <Column key={label} gap="none">
            <AppText variant="secondary">{label}</AppText>
            <AppText variant="strong" color={color}>
              {value}
            </AppText>
          </Column>
        ))}
      </FigureRow>
    </HeroCard>
  );
}
