import type { Page } from '@playwright/test';

import { chooseOption, findText, openMoreTile, pressButton } from './support/actions';
import { callApi, getDate } from './support/api';
import { expect, test, type Company } from './support/fixtures';

const HEADER = 'email,date,start,end,break_min,kind,contract';

function buildRow(email: string, date: string): string {
  return `${email},${date},08:00,12:30,30,,`;
}

function buildRows({ provider }: Company, rowCount: number): string[] {
  return Array.from({ length: rowCount }, (_, index) => buildRow(provider.email, getDate(-index)));
}

async function pickFile(page: Page, rows: string[]) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Escolher arquivo');
  const buffer = Buffer.from([HEADER, ...rows].join('\n'));
  await (await chooser).setFiles({ name: 'horas.csv', mimeType: 'text/csv', buffer });
}

async function countPendingEntries({ admin }: Company): Promise<number> {
  return (await callApi(admin, 'GET', '/time-entries?status=pending')).results.length;
}

test('acceptance 6: valid rows are imported once, and unknown emails are errors', async ({
  company,
  openApp,
}) => {
  const unknownRows = ['bruno', 'rafel'].map((name) => buildRow(`${name}@example.com`, getDate()));
  const rows = [...unknownRows, ...buildRows(company, 8)];
  const page = await openApp(company.admin);
  await openMoreTile(page, 'Importar planilha');

  await pickFile(page, rows);
  await chooseOption(page, 'Com erro');
  await expect(page.getByText('Ninguém na equipe usa este e-mail.')).toHaveCount(2);
  await pressButton(page, 'Importar 8 apontamentos');
  await expect(findText(page, '8 apontamentos importados')).toBeVisible();
  expect(await countPendingEntries(company)).toBe(8);

  await pressButton(page, 'Voltar');
  await pickFile(page, rows);
  await pressButton(page, 'Separar as linhas com erro');
  await expect(findText(page, 'Nenhum apontamento novo')).toBeVisible();
  expect(await countPendingEntries(company)).toBe(8);
});

test('undoing an import removes its entries', async ({ company, openApp }) => {
  const page = await openApp(company.admin);
  await openMoreTile(page, 'Importar planilha');
  await pickFile(page, buildRows(company, 2));
  await pressButton(page, 'Importar 2 apontamentos');

  await pressButton(page, 'Desfazer');
  await pressButton(page, 'Desfazer importação');

  await expect(findText(page, '2 apontamentos removidos')).toBeVisible();
  expect(await countPendingEntries(company)).toBe(0);
});
