import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';

type Props = { icon: LucideIcon; size?: number; color?: ColorName };

export function Icon({ icon: Glyph, size = 18, color = 'textSecondary' }: Props) {
  return <Glyph size={size} color={useTheme().colors[color]} aria-hidden />;
}
