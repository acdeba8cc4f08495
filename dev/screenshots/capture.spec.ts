import type { Page } from '@playwright/test';

import { callApi, type Member } from '../../e2e/support/api';
import { expect, test } from '../../e2e/support/fixtures';
import type { Role } from '../../src/api/types';
import * as english from '../../src/i18n/en';
import * as portuguese from '../../src/i18n/pt-BR';
import logins from '../logins.json';
import { listSeriousViolations } from './accessibility';
import { applyVariant, trackRequestChains } from './network';
import { SCREEN_GROUPS } from './screens';
import type { Scene, ScreenSpec } from './screens/specs';
import { RENDER_DELAY_MS, VARIANTS, type Variant } from './variants';

const MAX_SEQUENTIAL_REQUESTS = 2;

async function signInToSample(role: Role): Promise<Member> {
  const login = logins.find((candidate) => candidate.role === role);
  return { ...login, ...(await callApi({ token: '' }, 'POST', '/auth/login', login)) };
}

/** Returns false when the company has no record for the screen. */
async function showScreen(
  { page, member }: Scene,
  { route, params, listPath }: ScreenSpec,
): Promise<boolean> {
  const record = listPath ? (await callApi(member, 'GET', listPath)).results[0] : null;
  if (record === undefined) return false;
  const routes = route.endsWith('Tab')
    ? [{ name: 'Tabs', params: { screen: route, params } }]
    : [{ name: route, params: record ? { id: record.id } : params }];
  await page.evaluate(`navigationRef.reset(${JSON.stringify({ routes })})`);
  return true;
}

async function waitForContent(page: Page, variant: Variant): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  if (variant.state === 'loading') return;
  await expect(page.getByRole('progressbar', { name: /^(Carregando|Loading)$/ })).toHaveCount(0);
}

function getScreenName(role: Role, { route, params = {}, step }: ScreenSpec): string {
  const paramNames = Object.values(params).filter((value) => typeof value === 'string');
  return [role, route, ...paramNames, ...(step ? [step.name] : [])].join('-');
}

function defineCapture(variantName: string, groupName: string, role: Role, screens: ScreenSpec[]) {
  const variant = VARIANTS[variantName]!;
  test(`${variantName} ${groupName} ${role}`, async ({ company, openApp }) => {
    const member = variant.state === 'empty' ? company[role] : await signInToSample(role);
    const page = await openApp(member, variant.context);
    const scene = { page, member, texts: variant.language ? english : portuguese };
    await applyVariant(page, variant);
    const measureChain = variant.checksRequestChains ? await trackRequestChains(page) : null;
    await measureChain?.();
    for (const screen of screens) {
      if ((screen.step && variant.state) || !(await showScreen(scene, screen))) continue;
      const name = getScreenName(role, screen);
      await waitForContent(page, variant);
      if (measureChain)
        expect.soft(await measureChain(), name).toBeLessThanOrEqual(MAX_SEQUENTIAL_REQUESTS);
      if (screen.step) {
        await screen.step.run(scene);
        await waitForContent(page, variant);
        await measureChain?.();
      }
      await page.screenshot({ path: `screenshots/${variantName}/${groupName}/${name}.png` });
      if (variant.checksAccessibility)
        expect.soft(await listSeriousViolations(page), name).toEqual([]);
    }
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}

for (const variantName of Object.keys(VARIANTS)) {
  for (const [groupName, screensByRole] of Object.entries(SCREEN_GROUPS)) {
    for (const [role, screens] of Object.entries(screensByRole)) {
      defineCapture(variantName, groupName, role as Role, screens);
    }
  }
}
