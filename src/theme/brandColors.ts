import { DEFAULT_BRAND_COLOR } from './theme';

export const BRAND_COLOR_PRESETS = [
  { name: 'blue', color: DEFAULT_BRAND_COLOR },
  { name: 'teal', color: '#0F766E' },
  { name: 'green', color: '#16A34A' },
  { name: 'yellow', color: '#FACC15' },
  { name: 'orange', color: '#C2410C' },
  { name: 'red', color: '#DC2626' },
  { name: 'purple', color: '#7C3AED' },
] as const;

/** Returns `#RRGGBB` for six hex digits with an optional `#`, or null. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
}
