import type { BrowserContextOptions } from '@playwright/test';

export type Variant = {
  context: BrowserContextOptions;
  language?: 'en';
  tenantColor?: string;
  /** `empty` uses a new company; the others change how the API answers. */
  state?: 'empty' | 'loading' | 'error' | 'offline';
  hasLargeAmounts?: boolean;
  checksAccessibility?: boolean;
  checksRequestChains?: boolean;
};

export const RENDER_DELAY_MS = 500;

const PHONE = { width: 390, height: 844 };

export const VARIANTS: Record<string, Variant> = {
  dark: { context: { viewport: PHONE }, checksAccessibility: true },
  // Shows what a phone reaches by scrolling.
  tall: { context: { viewport: { width: 390, height: 1800 } } },
  'light-english': {
    context: { viewport: PHONE, colorScheme: 'light' },
    language: 'en',
    checksAccessibility: true,
  },
  'narrow-yellow': {
    context: { viewport: { width: 320, height: 640 }, colorScheme: 'light' },
    tenantColor: '#FACC15',
  },
  'narrow-large-amounts': {
    context: { viewport: { width: 320, height: 640 } },
    hasLargeAmounts: true,
  },
  tablet: { context: { viewport: { width: 820, height: 1180 } }, checksRequestChains: true },
  empty: { context: { viewport: PHONE }, state: 'empty' },
  loading: { context: { viewport: PHONE }, state: 'loading' },
  error: { context: { viewport: PHONE }, state: 'error' },
  offline: { context: { viewport: PHONE }, state: 'offline' },
};
