import fc from 'fast-check';
import tinycolor from 'tinycolor2';

import { createTheme } from '../../src/theme/theme';

const hexColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

test.each(['dark', 'light'] as const)(
  'any tenant color gives a text contrast of 4.5 in the %s theme',
  (scheme) => {
    fc.assert(
      fc.property(hexColor, (tenantColor) => {
        const { colors, tones } = createTheme(scheme, tenantColor);
        const pairs = [
          [colors.onBrand, colors.brand],
          ...[colors.background, colors.surface, colors.surfaceRaised].map((background) => [
            colors.brandText,
            background,
          ]),
          ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
        ];
        for (const [text, background] of pairs)
          expect(tinycolor.readability(text, background)).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 1, examples: [['#FFFF00'], ['#000000'], ['#FFFFFF']] },
    );
  },
);
