import type { ColorName } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { FigureRow } from '../ui/FigureRow';
import { Column } from '../ui/Stack';

export type Figure = { label: string; value: string; color?: ColorName; detail?: string };

type Props = { figures: Figure[] };

export function FigureGrid({ figures }: Props) {
  return (
    <FigureRow>
      {figures.map(({ label, value, color, detail }) => (
        <Column key={label} gap="none">
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="strong" color={color}>
            {value}
          </AppText>
          {detail ? <AppText variant="secondary">{detail}</AppText> : null}
        </Column>
      ))}
    </FigureRow>
  );
}
