import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import type { SystemAppearance } from '../services/types';
import { useAppSelector } from '../state/store';
import { createTheme, DEFAULT_BRAND_COLOR, type Theme } from './theme';

export const ThemeContext = createContext<Theme>(createTheme('dark', DEFAULT_BRAND_COLOR));

type Props = { appearance: SystemAppearance; children: ReactNode };

export function ThemeProvider({ appearance, children }: Props) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const preference = useAppSelector((state) => state.preferences.theme);
  const tenantColor = useAppSelector((state) => state.tenant?.primary_color ?? DEFAULT_BRAND_COLOR);
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(() => createTheme(scheme, tenantColor), [scheme, tenantColor]);

  useEffect(() => appearance.setScheme(preference), [appearance, preference]);
  useEffect(() => appearance.setBackgroundColor(theme.colors.background), [appearance, theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a StyleSheet that is built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
