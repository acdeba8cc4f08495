import { useMemo, type ReactNode } from 'react';

import { createTheme, type Scheme } from '../../theme/theme';
import { ThemeContext, useTheme } from '../../theme/ThemeProvider';

type Props = { color: string; scheme?: Scheme; children: ReactNode };

/** Shows `children` in another company's color, or in a color that is not saved yet. */
export function BrandTheme({ color, scheme, children }: Props) {
  const appScheme = useTheme().scheme;
  const theme = useMemo(() => createTheme(scheme ?? appScheme, color), [scheme, appScheme, color]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
