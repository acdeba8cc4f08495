import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { callApi, type Member } from '../../e2e/support/api';
import { expect, test } from '../../e2e/support/fixtures';
import type { Role } from '../../src/api/types';
import logins from '../logins.json';
import { applyVariant, trackRequestChains } from './network';
import { SCREENS, type ScreenSpec } from './screens';
import { VARIANTS } from './variants';

const RENDER_DELAY_MS = 500;
const MAX_SEQUENTIAL_REQUESTS = 2;

async function signInToSample(role: Role): Promise<Member> {
  const login = logins.find((candidate) => candidate.role === role);
  return { ...login, ...(await callApi({ token: '' }, 'POST', '/auth/login', login)) };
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
      const measureChain = variant.checksRequestChains ? await trackRequestChains(page) : null;
      await measureChain?.();
      for (const screen of screens) {
        if (!(await showScreen(page, member, screen))) continue;
        if (variant.state !== 'loading') {
          await expect(
            page.getByRole('progressbar', { name: /^(Carregando|Loading)$/ }),
          ).toHaveCount(0);
        }
        const name = [role, screen.route, ...Object.values(screen.params ?? {})].join('-');
        if (measureChain)
          expect.soft(await measureChain(), name).toBeLessThanOrEqual(MAX_SEQUENTIAL_REQUESTS);
        await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
        if (variant.checksAccessibility)
          expect.soft(await listSeriousViolations(page), name).toEqual([]);
      }
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    });
  }

  if (variant.state) continue;
  test(`${variantName} signed out`, async ({ openApp }) => {
    const page = await openApp(undefined, variant.context);
    const companyField = page.getByRole('textbox');
    await companyField.fill('volt');
    await page.screenshot({ path: `screenshots/${variantName}/public-TenantEntry.png` });
    await companyField.press('Enter');
    await expect(page.getByRole('textbox', { name: 'Senha' })).toBeVisible();
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `screenshots/${variantName}/public-SignIn.png` });
    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
