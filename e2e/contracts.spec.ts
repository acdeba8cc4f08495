import { fillField, findText, openMoreTile, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a new contract appears in the list with its budget', async ({ company, openApp }) => {
  const page = await openApp(company.admin);
  await openMoreTile(page, 'Contratos');
  await pressButton(page, 'Novo contrato');
  await fillField(page, 'Cliente', 'Condomínio Aurora');
  await fillField(page, 'Valor orçado', '30.000,00');
  await pressButton(page, 'Salvar');

  await expect(findText(page, 'R$ 0,00 de R$ 30.000,00')).toBeVisible();
});

test('leaving a changed form asks first', async ({ company, openApp }) => {
  const page = await openApp(company.admin);
  await openMoreTile(page, 'Contratos');
  await pressButton(page, 'Novo contrato');
  await fillField(page, 'Cliente', 'Torre Sul');
  await pressButton(page, 'Fechar');

  await expect(findText(page, 'Descartar as alterações?')).toBeVisible();
});
