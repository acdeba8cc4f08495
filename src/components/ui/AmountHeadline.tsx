import type { ColorName } from '../../theme/theme';
import { AppText } from './AppText';

type Props = { text: string; color?: ColorName };

const MAX_HEADLINE_LENGTH = 14;

/** A card's main amount, in a smaller size when it is long. */
export function AmountHeadline({ text, color }: Props) {
  return (
    <AppText
      variant={text.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </AppText>
  );
}
