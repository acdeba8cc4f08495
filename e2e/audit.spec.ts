import { findText, openMoreTile, pickOption, pressButton } from './support/actions';
import { callApi } from './support/api';
import { expect, test } from './support/fixtures';

test('an edit shows its before and after, and opens its record', async ({ company, openApp }) => {
  const body = { customer: 'Torre Sul', start_date: '2026-01-01', budget_amount: '1000.00' };
  const { id } = await callApi(company.admin, 'POST', '/contracts', body);
  await callApi(company.admin, 'PATCH', `/contracts/${id}`, { budget_amount: '2500.00' });
  const page = await openApp(company.admin);
  await openMoreTile(page, 'Auditoria');

  await pickOption(page, 'Tipo de registro', 'Contratos');
  await pressButton(page, /^Marina Alves alterou o contrato Torre Sul/);

  await expect(findText(page, /Antes\s*R\$\s1\.000,00\s*Depois\s*R\$\s2\.500,00/)).toBeVisible();
  await pressButton(page, 'Abrir registro');
  await expect(page.getByRole('heading', { name: 'Contrato', exact: true })).toBeVisible();
});
