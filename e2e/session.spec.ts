import type { Page } from '@playwright/test';
import { text } from 'node:stream/consumers';

import { fillField, findText, openMoreTile, pickDateTime, pressButton } from './support/actions';
import { callApi, type Member } from './support/api';
import { expect, test } from './support/fixtures';
import { launchWithLink, openLink } from './support/links';
import { receiveMail } from './support/mail';

const NO_ACCESS = 'Sem acesso a esta empresa';

async function signIn(page: Page, member: Member) {
  await fillField(page, 'E-mail', member.email);
  await fillField(page, 'Senha', member.password);
  await pressButton(page, 'Entrar');
}

test('acceptance 10: a user of one company has no access on the domain of another', async ({
  company,
  createCompany,
  openApp,
}) => {
  const otherCompany = await createCompany();
  const page = await openApp();
  await fillField(page, 'Domínio ou código da empresa', `https://${otherCompany.domain}/`);
  await pressButton(page, 'Continuar');
  await signIn(page, company.provider);

  await expect(findText(page, NO_ACCESS)).toBeVisible();
});

test("another company's link shows no access and keeps the session", async ({
  company,
  createCompany,
  openApp,
}) => {
  const otherCompany = await createCompany();
  const page = await openApp(company.provider);
  await openLink(page, `company=${otherCompany.domain}`);
  await expect(findText(page, NO_ACCESS)).toBeVisible();
  await pressButton(page, 'Voltar para Volt Serviços');

  await expect(findText(page, /, Diego$/)).toBeVisible();
});

test('a mailed code resets the password and signs in', async ({ company, openApp }) => {
  const page = await openApp();
  await launchWithLink(page, `company=${company.code}`);
  await fillField(page, 'E-mail', company.provider.email);
  await pressButton(page, 'Esqueci minha senha');
  await pressButton(page, 'Enviar código');
  await fillField(page, 'Código', (await receiveMail(company.provider.email)).code);
  await fillField(page, 'Nova senha', 'nivel-de-bolha-31');
  await pressButton(page, 'Salvar nova senha');

  await expect(findText(page, /, Diego$/)).toBeVisible();
});

test('a member of two companies switches between them', async ({
  company,
  createCompany,
  openApp,
}) => {
  const { admin: otherAdmin } = await createCompany();
  const { email, password } = company.provider;
  await callApi(otherAdmin, 'PATCH', '/company', { name: 'Clima Norte' });
  await callApi(otherAdmin, 'POST', '/members', { name: 'Diego Souza', email, role: 'staff' });
  const { code } = await receiveMail(email);
  await callApi(otherAdmin, 'POST', '/auth/invitation/accept', { code, password });
  const page = await openApp(company.provider);
  await openMoreTile(page, 'Diego Souza');
  await pressButton(page, 'Trocar de empresa');
  await pressButton(page, /^Clima Norte/);
  await fillField(page, 'Senha', password);
  await pressButton(page, 'Entrar');

  await expect(findText(page, /, Diego$/)).toBeVisible();
  await expect(findText(page, 'Clima Norte')).toBeVisible();
});

async function logEntryOffline(page: Page) {
  await pressButton(page, 'Registrar atividade');
  await page.context().setOffline(true);
  await pickDateTime(page, 'Início', '08:00');
  await pickDateTime(page, 'Fim', '12:00');
  await pressButton(page, 'Salvar');
  await expect(findText(page, /, Diego$/)).toBeVisible();
}

test('signing out offline warns of an unsent entry and keeps it', async ({ company, openApp }) => {
  const page = await openApp(company.provider);
  await logEntryOffline(page);
  await openMoreTile(page, 'Diego Souza');
  await pressButton(page, 'Sair');
  await expect(findText(page, '1 registro ainda não foi enviado')).toBeVisible();
  await pressButton(page, 'Sair');
  await page.context().setOffline(false);
  await signIn(page, company.provider);

  await expect
    .poll(async () => (await callApi(company.admin, 'GET', '/time-entries')).results)
    .toHaveLength(1);
});

test('a deactivated provider can share an unsent entry', async ({ company, openApp }) => {
  const page = await openApp(company.provider);
  await logEntryOffline(page);
  await callApi(company.admin, 'PATCH', `/members/${company.provider.id}`, { active: false });
  await page.context().setOffline(false);
  await expect(findText(page, NO_ACCESS)).toBeVisible();
  await pressButton(page, /^1 registro não enviado/);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Compartilhar');

  expect(await text(await (await download).createReadStream())).toContain('08:00');
});
