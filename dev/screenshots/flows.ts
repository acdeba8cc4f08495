import type { Page } from '@playwright/test';

import { callApi, type Member } from '../../e2e/support/api';
import { expect, test, type Company } from '../../e2e/support/fixtures';
import * as english from '../../src/i18n/en';
import * as portuguese from '../../src/i18n/pt-BR';
import { listSeriousViolations } from './accessibility';
import { RENDER_DELAY_MS, VARIANTS } from './variants';

type Flow = {
  /** A new company, which the flow may change. */
  company: Company;
  texts: typeof portuguese;
  openApp: (member?: Member) => Promise<Page>;
  capture: (page: Page, name: string) => Promise<void>;
};

/** Defines a walk through screens that the sample data cannot show, in each variant of the look. */
export function defineFlow(title: string, run: (flow: Flow) => Promise<void>): void {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    if (variant.state || variant.hasLargeAmounts) continue;
    test(`${variantName} company ${title}`, async ({ company, openApp }) => {
      async function openAppInVariant(member?: Member): Promise<Page> {
        const page = await openApp(member, variant.context);
        if (!variant.language) return page;
        await page.addInitScript(
          (value) => localStorage.setItem('@prumo/preferences:v1', value),
          JSON.stringify({ language: variant.language }),
        );
        await page.reload();
        return page;
      }

      async function capture(page: Page, name: string): Promise<void> {
        await page.waitForTimeout(RENDER_DELAY_MS);
        await page.screenshot({ path: `screenshots/${variantName}/company/${name}.png` });
        if (variant.checksAccessibility)
          expect.soft(await listSeriousViolations(page), name).toEqual([]);
      }

      if (variant.tenantColor)
        await callApi(company.admin, 'PATCH', '/company', { primary_color: variant.tenantColor });
      const texts = variant.language ? english : portuguese;
      await run({ company, texts, openApp: openAppInVariant, capture });
    });
  }
}
