import tinycolor from 'tinycolor2';

export type Scheme = 'dark' | 'light';
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'neutral';

/** `foreground` is readable on `background`, and on the page's surfaces. */
export type ColorPair = { foreground: string; background: string };

export const DEFAULT_BRAND_COLOR = '#2563EB';
const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MIN_TEXT_CONTRAST = 4.6;
// Thin text on a near-black page needs more than the WCAG minimum to read outdoors.
const DARK_SCHEME_TEXT_CONTRAST = 7;

const PALETTES = {
  dark: {
    background: '#050816',
    surface: '#0B1020',
    surfaceRaised: '#111827',
    border: '#1F2937',
    textPrimary: '#F9FAFB',
    textSecondary: '#9CA3AF',
    success: '#4ADE80',
    warning: '#FBBF24',
    danger: '#F97373',
  },
  light: {
    background: '#F3F5F9',
    surface: '#FFFFFF',
    surfaceRaised: '#EBEEF4',
    border: '#DDE2EA',
    textPrimary: '#0B1020',
    textSecondary: '#556070',
    success: '#15803D',
    warning: '#92600A',
    danger: '#B91C1C',
  },
};
const FIXED_COLORS = {
  scrim: '#00000099',
  badge: '#DC2626',
  onBadge: WHITE,
  paper: WHITE,
  ink: BLACK,
};
const ACCENT_COLORS = ['#60A5FA', '#C084FC', '#2DD4BF', '#F472B6', '#FB923C', '#A3E635'];

type Colors = (typeof PALETTES)[Scheme] &
  typeof FIXED_COLORS & { brand: string; onBrand: string; brandText: string; brandBorder: string };

export type ColorName = keyof Colors;
export type Theme = {
  scheme: Scheme;
  colors: Colors;
  tones: Record<Tone, ColorPair>;
  accents: ColorPair[];
};

/** Moves `color` away from the scheme's page color until it has `contrast` on all `backgrounds`. */
function ensureContrast(
  color: string,
  backgrounds: string[],
  contrast: number,
  scheme: Scheme,
): string {
  const adjustedColor = tinycolor(color);
  while (
    backgrounds.some(
      (background) => tinycolor.readability(adjustedColor.toHexString(), background) < contrast,
    )
  ) {
    if (scheme === 'dark') adjustedColor.lighten(1);
    else adjustedColor.darken(1);
  }
  return adjustedColor.toHexString();
}

function createColorPair(color: string, scheme: Scheme): ColorPair {
  const { surface, surfaceRaised } = PALETTES[scheme];
  const background = tinycolor.mix(surface, color, 16).toHexString();
  return {
    background,
    foreground: ensureContrast(color, [background, surfaceRaised], MIN_TEXT_CONTRAST, scheme),
  };
}

export function createTheme(scheme: Scheme, tenantColor: string): Theme {
  const palette = PALETTES[scheme];
  // A button in a color close to the page's, such as black on the dark theme, would have no shape.
  const brand = ensureContrast(
    tenantColor,
    [palette.background],
    scheme === 'dark' ? 2 : 1.25,
    scheme,
  );
  const brandTone = createColorPair(
    scheme === 'dark'
      ? ensureContrast(brand, [palette.surfaceRaised], DARK_SCHEME_TEXT_CONTRAST, scheme)
      : brand,
    scheme,
  );
  const tones = {
    brand: brandTone,
    success: createColorPair(palette.success, scheme),
    warning: createColorPair(palette.warning, scheme),
    danger: createColorPair(palette.danger, scheme),
    neutral: createColorPair(palette.textSecondary, scheme),
  };
  return {
    scheme,
    colors: {
      ...palette,
      ...FIXED_COLORS,
      success: tones.success.foreground,
      warning: tones.warning.foreground,
      brand,
      onBrand: tinycolor.readability(brand, WHITE) >= 4.5 ? WHITE : BLACK,
      brandText: brandTone.foreground,
      brandBorder: tinycolor.mix(palette.border, brand, 40).toHexString(),
    },
    tones,
    accents: ACCENT_COLORS.map((color) => createColorPair(color, scheme)),
  };
}

/** A stable color for a person or a location. */
export function getAccent(theme: Theme, key: string): ColorPair {
  const hash = [...key].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973, 0);
  return theme.accents[hash % theme.accents.length] ?? theme.tones.brand;
}
