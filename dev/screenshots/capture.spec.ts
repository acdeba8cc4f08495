import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { API_URL, callApi, type Member } from '../../e2e/support/api';
import { expect, test } from '../../e2e/support/fixtures';
import type { Role } from '../../src/api/types';
import logins from '../logins.json';
import { SCREENS, type ScreenSpec } from './screens';
import { VARIANTS, type Variant } from './variants';

const RENDER_DELAY_MS = 500;

async function signInToSample(role: Role): Promise<Member> {
  const login = logins.find((candidate) => candidate.role === role);
  return { ...login, ...(await callApi({ token: '' }, 'POST', '/auth/login', login)) };
}

async function applyVariant(page: Page, { language, tenantColor, state }: Variant): Promise<void> {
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
  const isApiUrl = (url: URL) => url.origin === API_URL;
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

/** Returns false when the company has no record for the screen. */
async function showScreen(
  page: Page,
  member: Member,
  { route, params, listPath }: ScreenSpec,
): Promise<boolean> {
  const record = listPath ? (await callApi(member, 'GET', listPath)).results[0] : null;
  if (record === undefined) return false;
  const routes = route.endsWith('Tab')
    ? [{ name: 'Tabs', params: { screen: route, params } }]
    : [{ name: route, params: record ? { id: record.id } : params }];
  await page.evaluate(`navigationRef.reset(${JSON.stringify({ routes })})`);
  await page.waitForTimeout(RENDER_DELAY_MS);
  return true;
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 160)}`);
}

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  for (const [role, screens] of Object.entries(SCREENS) as [Role, ScreenSpec[]][]) {
    test(`${variantName} ${role}`, async ({ company, openApp }) => {
      const member = variant.state === 'empty' ? company[role] : await signInToSample(role);
      const page = await openApp(member, variant.context);
      await applyVariant(page, variant);
      for (const screen of screens) {
        if (!(await showScreen(page, member, screen))) continue;
        if (variant.state !== 'loading') {
          await expect(
            page.getByRole('progressbar', { name: /^(Carregando|Loading)$/ }),
          ).toHaveCount(0);
        }
        const name = [role, screen.route, ...Object.values(screen.params ?? {})].join('-');
        await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
        if (variant.checksAccessibility)
          expect.soft(await listSeriousViolations(page), name).toEqual([]);
      }
    });
  }
}
