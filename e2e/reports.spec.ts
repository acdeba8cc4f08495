import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { findText, openMoreTile, pressButton } from './support/actions';
import { callApi, getDate } from './support/api';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ company }) => {
  await callApi(company.provider, 'POST', '/time-entries', {
    client_id: randomUUID(),
    date: getDate(),
    start: '08:00',
    end: '12:00',
  });
});

test("a report row opens that person's entries", async ({ company, openApp }) => {
  const page = await openApp(company.admin);
  await openMoreTile(page, 'Relatórios');
  await pressButton(page, /^Horas por pessoa/);

  await pressButton(page, /^Diego Souza/);

  await expect(findText(page, '08:00–12:00')).toBeVisible();
});

test('a report exports as a file for Excel in Portuguese', async ({ company, openApp }) => {
  const page = await openApp(company.admin);
  await openMoreTile(page, 'Relatórios');
  await pressButton(page, /^Horas por pessoa/);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Exportar CSV');

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toContain('Diego Souza;0,00;0,00;4,00;200,00');
});
