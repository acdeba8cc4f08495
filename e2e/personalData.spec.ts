import { readFile } from 'node:fs/promises';

import { findButton, findText, openMoreTile, openScreen, pressButton } from './support/actions';
import { callApi } from './support/api';
import { expect, test } from './support/fixtures';

test('a deletion request is listed for the admin until it is withdrawn', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.provider);
  await openScreen(page, 'Profile');
  await pressButton(page, 'Meus dados');
  await pressButton(page, 'Pedir exclusão dos dados');
  await page.getByLabel('Confirme com a sua senha').fill(company.provider.password);
  await pressButton(page, 'Confirmar pedido');
  const adminPage = await openApp(company.admin);
  await openMoreTile(adminPage, 'Exclusão de dados');
  await expect(findButton(adminPage, 'Apontamentos')).toBeVisible();

  await pressButton(page, 'Desistir do pedido');

  await expect(findText(adminPage, 'Nenhum pedido de exclusão')).toBeVisible();
});

test('a person downloads their data', async ({ company, openApp }) => {
  const page = await openApp(company.provider);
  await openScreen(page, 'PersonalData');
  const download = page.waitForEvent('download');

  await pressButton(page, 'Baixar meus dados');

  const data = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(data.account.email).toBe(company.provider.email);
});

test('an admin deletes the data of a person without an account', async ({ company, openApp }) => {
  const body = { name: 'Bruno Reis', email: `bruno@${company.domain}`, role: 'provider' };
  const { id } = await callApi(company.admin, 'POST', '/members', body);
  const page = await openApp(company.admin);
  await openScreen(page, 'PersonDetail', { id });
  await pressButton(page, 'Mais ações');
  await findText(page, 'Excluir dados pessoais').click();
  await page.getByLabel('Confirme com a sua senha').fill(company.admin.password);

  await pressButton(page, 'Excluir agora');

  await expect(page.getByRole('heading', { name: 'Usuário removido' })).toBeVisible();
});
