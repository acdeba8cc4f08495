import type { ReactNode } from 'react';

import { AmountHeadline } from '../ui/AmountHeadline';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Column } from '../ui/Stack';
import { FigureGrid, type Figure } from './FigureGrid';

type Props = { headline: Figure; figures?: Figure[]; children?: ReactNode };

/** A screen's main figure, over the figures that explain it. */
export function SummaryCard({ headline, figures, children }: Props) {
  return (
    <HeroCard>
      <Column gap="none">
        <AppText variant="secondary">{headline.label}</AppText>
        <AmountHeadline text={headline.value} color={headline.color} />
        {headline.detail ? <AppText variant="secondary">{headline.detail}</AppText> : null}
      </Column>
      {figures && <FigureGrid figures={figures} />}
      {children}
    </HeroCard>
  );
}
