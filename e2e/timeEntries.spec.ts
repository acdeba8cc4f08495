import type { Page } from '@playwright/test';

import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openMoreTile,
  openTab,
  pickDateTime,
  pickOption,
  pressButton,
} from './support/actions';
import { callApi, getDate, type Member } from './support/api';
import { expect, test } from './support/fixtures';

function createEntry(member: Member, values: object = {}) {
  const body = { date: getDate(-1), start: '08:00', end: '12:00', ...values };
  return callApi(member, 'POST', '/time-entries', body);
}

async function listEntries(member: Member) {
  return (await callApi(member, 'GET', '/time-entries')).results;
}

async function openEntryForm(page: Page, start: string, end: string) {
  await openTab(page, 'Horas');
  // An empty list replaces the floating button with its own once it has loaded.
  await expect(findButton(page, /^(Situação|Pendentes)/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await pressButton(page, 'Registrar atividade');
  await chooseOption(page, 'Ontem');
  await pickDateTime(page, 'Início', start);
  await pickDateTime(page, 'Fim', end);
}

test('08:00 to 12:30 with a 30-minute break is pending at 200.00', async ({ company, openApp }) => {
  const page = await openApp(company.provider);
  await openEntryForm(page, '08:00', '12:30');
  await chooseOption(page, '30 min');
  await pressButton(page, 'Salvar');

  await expect(findButton(page, /08:00–12:30.*4h\s00.*R\$\s200,00.*Pendente/)).toBeVisible();
});

test('08:00 to 15:00 switches to the daily rate', async ({ company, openApp }) => {
  const page = await openApp(company.provider);
  await openEntryForm(page, '08:00', '15:00');

  await expect(page.getByRole('radio', { name: 'Diária' })).toBeChecked();
  await expect(findText(page, 'R$ 300,00')).toBeVisible();
  await pressButton(page, 'Salvar');
  await expect(findButton(page, /Diária.*R\$\s300,00.*Pendente/)).toBeVisible();
});

test('an overlapping entry is refused and not saved', async ({ company, openApp }) => {
  await createEntry(company.provider, { start: '09:00', end: '11:00' });
  const page = await openApp(company.provider);
  await openEntryForm(page, '10:00', '12:00');
  await pressButton(page, 'Salvar');

  await expect(findText(page, /Coincide com o apontamento .* das 09:00 às 11:00/)).toBeVisible();
  expect(await listEntries(company.provider)).toHaveLength(1);
});

test('an approval notifies the provider, is audited and locks the entry', async ({
  company,
  openApp,
}) => {
  const entry = await createEntry(company.provider);
  const adminPage = await openApp(company.admin);
  await pressButton(adminPage, 'Revisar');
  await adminPage.getByRole('checkbox', { name: /Diego Souza/ }).click();
  await pressButton(adminPage, 'Aprovar');
  await expect(findText(adminPage, 'Novos apontamentos da equipe')).toBeVisible();

  const page = await openApp(company.provider);
  await pressButton(page, /^Notificações/);
  await pressButton(page, /Apontamento aprovado/);
  await expect(findText(page, 'Só pode ser alterado se um administrador reabrir.')).toBeVisible();
  await expect(findText(page, /^Marina Alves · /)).toBeVisible();
  await expect(findButton(page, 'Editar')).toBeHidden();
  const edit = callApi(company.provider, 'PATCH', `/time-entries/${entry.id}`, { end: '13:00' });
  await expect(edit).rejects.toThrow('time_entry_locked');
});

test('approved piecework of 3 and 5 at 12.50 consumes 100.00', async ({ company, openApp }) => {
  const contract = await callApi(company.admin, 'POST', '/contracts', {
    customer: 'Torre Sul',
    start_date: getDate(-30),
    piece_rate: '12.50',
  });
  await createEntry(company.provider, {
    kind: 'piecework',
    quantity: '3',
    contract_id: contract.id,
  });
  const page = await openApp(company.admin);
  await openEntryForm(page, '13:00', '17:00');
  await pickOption(page, 'Pessoa', /Ana Lima/);
  await chooseOption(page, 'Empreitada');
  await fillField(page, 'Quantidade', '5');
  await pickOption(page, 'Contrato', /Torre Sul/);
  await pressButton(page, 'Salvar');
  await expect(findText(page, 'Pendentes 2')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(2);

  await pressButton(page, 'Selecionar sem alertas');
  await pressButton(page, 'Aprovar');
  await expect(findText(page, '2 apontamentos aprovados')).toBeVisible();
  await openMoreTile(page, 'Contratos');
  await pressButton(page, /Torre Sul/);

  await expect(findText(page, /^R\$\s100,00$/)).toBeVisible();
});

test('an entry logged offline reaches the admin after reconnecting', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.provider);
  await openTab(page, 'Horas');
  await expect(findText(page, 'Nenhuma hora registrada')).toBeVisible();
  await page.context().setOffline(true);
  await openEntryForm(page, '08:00', '12:00');
  await pressButton(page, 'Salvar');
  await expect(findText(page, /^Na fila$/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(findText(page, /^Pendente$/)).toBeVisible();

  const adminPage = await openApp(company.admin);
  await openTab(adminPage, 'Horas');
  await expect(findButton(adminPage, /Diego Souza.*R\$\s200,00/)).toBeVisible();
});

test('a queued entry that the server refuses can be fixed', async ({ company, openApp }) => {
  await createEntry(company.provider);
  const page = await openApp(company.provider);
  await openEntryForm(page, '11:00', '14:00');
  await page.context().setOffline(true);
  await expect(findText(page, 'Sem conexão.')).toBeVisible();
  await pressButton(page, 'Salvar');
  await expect(findText(page, /^Na fila$/)).toBeVisible();
  await page.context().setOffline(false);

  await pressButton(page, 'Corrigir');
  await pickDateTime(page, 'Início', '12:00');
  await pressButton(page, 'Salvar');

  await expect(findButton(page, /12:00–14:00.*Pendente/)).toBeVisible();
});

test('a rejected entry shows its reason and is resubmitted', async ({ company, openApp }) => {
  await createEntry(company.provider);
  const staffPage = await openApp(company.staff);
  await openTab(staffPage, 'Horas');
  await pressButton(staffPage, /Diego Souza.*R\$\s200,00/);
  await pressButton(staffPage, 'Rejeitar');
  await fillField(staffPage, 'Motivo', 'Saiu às 11h');
  await pressButton(staffPage, 'Confirmar rejeição');
  await expect(findText(staffPage, 'Motivo da rejeição: Saiu às 11h')).toBeVisible();

  const page = await openApp(company.provider);
  await openTab(page, 'Horas');
  await pressButton(page, /Saiu às 11h/);
  await pressButton(page, 'Corrigir');
  await pickDateTime(page, 'Fim', '11:00');
  await pressButton(page, 'Reenviar');

  await expect(findText(page, 'Fim: 12:00 → 11:00')).toBeVisible();
  expect(await listEntries(company.provider)).toMatchObject([{ status: 'pending' }]);
});

for (const timezoneId of ['America/Lima', 'Asia/Tokyo']) {
  test(`1 March is shown as 1 March on a phone in ${timezoneId}`, async ({ company, openApp }) => {
    await createEntry(company.provider, { date: '2026-03-01' });
    const page = await openApp(company.provider, { timezoneId });
    await openTab(page, 'Horas');

    await expect(findText(page, /, 1 mar/)).toBeVisible();
  });
}
