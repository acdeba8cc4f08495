import type { Page } from '@playwright/test';

import { API_URL } from '../../e2e/support/api';
import type { Variant } from './variants';

const AMOUNT_PATTERN =
  /("\w*(?:amount|amount_received|margin|value|balance|forecast|_in|_out|net)":"-?[1-9]\d*)\./g;
const LATENCY_MS = 400;

function isApiUrl(url: URL): boolean {
  return url.origin === API_URL;
}

function isDataUrl(url: URL): boolean {
  return isApiUrl(url) && !/events|logo/.test(url.pathname);
}

export async function applyVariant(
  page: Page,
  { language, tenantColor, hasLargeAmounts, state }: Variant,
): Promise<void> {
  if (language) {
    await page.addInitScript(
      (value) => localStorage.setItem('@prumo/preferences:v1', value),
      JSON.stringify({ language }),
    );
  }
  if (tenantColor) {
    await page.route(`${API_URL}/me`, async (route) => {
      const me = await (await route.fetch()).json();
      await route.fulfill({
        json: { ...me, tenant: { ...me.tenant, primary_color: tenantColor } },
      });
    });
  }
  if (hasLargeAmounts) {
    await page.route(isDataUrl, async (route) => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        body: (await response.text()).replace(AMOUNT_PATTERN, (_, digits) => `${digits}000.`),
      });
    });
  }
  if (state === 'loading') await page.route(isApiUrl, () => {});
  if (state === 'offline') await page.route(isApiUrl, (route) => route.abort());
  if (state === 'error') {
    const json = {
      code: 'server_error',
      message: 'Algo deu errado do nosso lado. Tente de novo.',
      fields: {},
    };
    await page.route(isApiUrl, (route) => route.fulfill({ status: 500, json }));
  }
  await page.reload();
  await page.getByRole('tablist').waitFor();
}

/**
 * Delays every response, so that a request that starts after another ended depends on it. The
 * returned function waits for the requests to end, and gives their longest chain since its last call.
 */
export async function trackRequestChains(page: Page): Promise<() => Promise<number>> {
  let chainLength = 0;
  let openCount = 0;
  await page.route(isDataUrl, async (route) => {
    const position = chainLength + 1;
    openCount += 1;
    await page.waitForTimeout(LATENCY_MS);
    await route.continue();
    chainLength = Math.max(chainLength, position);
    openCount -= 1;
  });
  return async () => {
    do await page.waitForTimeout(LATENCY_MS);
    while (openCount > 0);
    const result = chainLength;
    chainLength = 0;
    return result;
  };
}
