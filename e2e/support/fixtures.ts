import { test as base, type BrowserContextOptions, type Page } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { API_URL, callApi, type Member } from './api';

/** Marina Alves, Júlia Prado, Diego Souza and Ana Lima. Providers earn 50.00 and 300.00. */
export type Company = { code: string; domain: string } & Record<
  'admin' | 'staff' | 'provider' | 'secondProvider',
  Member
>;

type TestFixtures = {
  /** A new company with no other data. */
  company: Company;
  /** Opens the app in a new browser context: signed in as `member`, or on a first launch. */
  openApp: (member?: Member, options?: BrowserContextOptions) => Promise<Page>;
};
type WorkerFixtures = { createCompany: () => Promise<Company> };

async function buildSessionStorage(member: Member) {
  const me = await callApi(member, 'GET', '/me');
  return Object.entries({
    'preview.token': { token: member.token, memberId: me.member_id },
    '@prumo/session:v1': { me, ended: null },
    '@prumo/tenant:v1': me.tenant,
  }).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  createCompany: [
    async ({}, use) => {
      const factory = spawn('dev/scripts/python.sh', ['-m', 'devtools.company_factory'], {
        stdio: ['pipe', 'pipe', 'inherit'],
      });
      const lines = createInterface({ input: factory.stdout });
      await use(async () => {
        factory.stdin.write('\n');
        const [line] = await once(lines, 'line');
        return JSON.parse(line);
      });
      factory.stdin.end();
    },
    { scope: 'worker' },
  ],
  company: async ({ createCompany }, use) => use(await createCompany()),
  openApp: async ({ browser, baseURL }, use) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await use(async (member, options) => {
      const origins = member
        ? [{ origin: baseURL!, localStorage: await buildSessionStorage(member) }]
        : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins },
        ...options,
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      pages.push(page);
      await page.goto(`/?api=${API_URL}`);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});

export const { expect } = test;
