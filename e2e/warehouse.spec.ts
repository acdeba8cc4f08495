import { fillField, findText, openMoreTile, openTab, pressButton } from './support/actions';
import { callApi } from './support/api';
import { expect, test } from './support/fixtures';

test('acceptance 8: an overdraw is refused, and a withdrawal to the minimum alerts the admin', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.admin);
  await openMoreTile(page, 'Almoxarifado');
  await pressButton(page, 'Cadastrar item');
  await fillField(page, 'Nome', 'Disjuntor 63 A');
  await fillField(page, 'Código (SKU)', 'DJ-63');
  await fillField(page, 'Estoque mínimo', '2');
  await pressButton(page, 'Salvar');
  await pressButton(page, 'Entrada');
  await fillField(page, 'Quantidade', '2');
  await pressButton(page, 'Registrar entrada');

  await pressButton(page, 'Saída');
  await fillField(page, 'Quantidade', '3');
  await pressButton(page, 'Registrar saída');
  await expect(findText(page, 'Estoque insuficiente: há apenas 2 un.')).toBeVisible();

  await fillField(page, 'Quantidade', '1');
  await pressButton(page, 'Registrar saída');
  await expect(findText(page, 'saldo 1')).toBeVisible();
  expect((await callApi(company.admin, 'GET', '/stock-items')).results[0].on_hand).toBe('1.00');

  await pressButton(page, 'Voltar');
  await pressButton(page, 'Voltar');
  await openTab(page, 'Início');
  await pressButton(page, /^Notificações/);
  await expect(findText(page, 'Estoque baixo: Disjuntor 63 A')).toBeVisible();
});
