import type { Page } from '@playwright/test';

import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openScreen,
  openTab,
  pickOption,
  pressButton,
} from './support/actions';
import { callApi, getDate, type Member } from './support/api';
import { expect, test, type Company } from './support/fixtures';

function createContract(admin: Member) {
  return callApi(admin, 'POST', '/contracts', {
    customer: 'Condomínio Aurora',
    start_date: getDate(-30),
    markup_percent: '25.00',
  });
}

async function createApprovedEntry({ admin, provider }: Company, values: object = {}) {
  const body = { date: getDate(-1), start: '08:00', end: '12:00', ...values };
  const { id, version } = await callApi(provider, 'POST', '/time-entries', body);
  await callApi(admin, 'POST', '/time-entries/approve', { entries: [{ id, version }] });
}

function findChart(page: Page) {
  return page.getByRole('img', { name: /^Gráfico do saldo/ });
}

async function openInvoiceEditor(page: Page) {
  await openTab(page, 'Financeiro');
  await chooseOption(page, 'Faturas');
  // The totals load apart from the list, and move its button down.
  await expect(findText(page, /^A vencer/)).toBeVisible();
  await pressButton(page, 'Nova fatura');
  await pickOption(page, 'Contrato', 'Condomínio Aurora');
}

test('paying an issued invoice adds an in transaction and updates the chart', async ({
  company,
  openApp,
}) => {
  await createContract(company.admin);
  const page = await openApp(company.admin);
  await openInvoiceEditor(page);
  await fillField(page, 'Valor da fatura', '1.000');
  await pressButton(page, 'Salvar rascunho');
  await pressButton(page, 'Emitir fatura');
  await pressButton(page, 'Marcar como paga');
  await pressButton(page, 'Confirmar recebimento');
  await expect(findButton(page, 'Compartilhar PDF')).toBeVisible();
  await pressButton(page, 'Voltar');
  await chooseOption(page, 'Extrato');

  await expect(findButton(page, /^Fatura \d{4}-001/)).toContainText('+ R$ 1.000,00');
  await expect(findChart(page).last()).toHaveAccessibleName(/Saldo em [^:]+: R\$\s1\.000,00/);
});

test('an invoice from approved work takes its value plus the markup', async ({
  company,
  openApp,
}) => {
  const contract = await createContract(company.admin);
  await createApprovedEntry(company, { contract_id: contract.id });
  const page = await openApp(company.admin);
  await openInvoiceEditor(page);
  await chooseOption(page, 'Trabalho aprovado');
  await expect(page.getByRole('textbox', { name: 'Valor da fatura' })).toHaveValue('250,00');
  await pressButton(page, 'Salvar rascunho');

  await expect(findButton(page, 'Emitir fatura')).toBeVisible();
  await expect(findText(page, 'R$ 250,00')).toBeVisible();
});

test('an unpaid expense reaches the balance when it is marked as paid', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.admin);
  await openTab(page, 'Financeiro');
  await expect(findChart(page).last()).toBeVisible();
  await pressButton(page, 'Novo lançamento');
  await fillField(page, 'Valor', '684,90');
  await chooseOption(page, 'Material');
  await page.getByRole('switch', { name: 'Pago' }).click();
  await pressButton(page, 'Salvar');
  await pressButton(page, /^Material.*A pagar/);
  await pressButton(page, 'Marcar como pago hoje');
  await expect(findButton(page, 'Marcar como pago hoje')).toBeHidden();
  await pressButton(page, 'Voltar');

  await expect(findChart(page).last()).toHaveAccessibleName(/Saldo em [^:]+: −\sR\$\s684,90/);
});

test("the ledger opens the month's later transactions from one row", async ({
  company,
  openApp,
}) => {
  test.skip(getDate(1).endsWith('-01'), 'The last day of a month has no later days.');
  await callApi(company.admin, 'POST', '/transactions', {
    type: 'out',
    category: 'Seguro',
    amount: '1150.00',
    date: getDate(1),
    paid: false,
  });
  const page = await openApp(company.admin);
  await openTab(page, 'Financeiro');

  await pressButton(page, /^Até o fim do mês.*1\.150,00 a pagar/);

  await expect(findButton(page, /^Seguro.*A pagar/)).toBeVisible();
});

test('the ledger totals the open invoices of its forecast', async ({ company, openApp }) => {
  test.skip(getDate(1).endsWith('-01'), 'The last day of a month has no forecast.');
  const contract = await createContract(company.admin);
  const { id } = await callApi(company.admin, 'POST', '/invoices', {
    contract_id: contract.id,
    amount: '900.00',
    issued_on: getDate(),
    due_on: getDate(1),
  });
  await callApi(company.admin, 'POST', `/invoices/${id}/issue`);
  const page = await openApp(company.admin);
  await openTab(page, 'Financeiro');

  await pressButton(page, /^Faturas até o fim do mês.*900,00 a receber/);

  await expect(findButton(page, /^Condomínio Aurora.*900,00/)).toBeVisible();
});

test('an invoice opens only the entries that it billed', async ({ company, openApp }) => {
  const { id: contract_id } = await createContract(company.admin);
  await createApprovedEntry(company, { contract_id });
  const { id } = await callApi(company.admin, 'POST', '/invoices/from-work', {
    contract_id,
    date_from: getDate(-7),
    date_to: getDate(),
    issued_on: getDate(),
    due_on: getDate(),
  });
  await createApprovedEntry(company, { contract_id, start: '13:00', end: '14:00' });
  const page = await openApp(company.admin);
  await openScreen(page, 'InvoiceDetail', { id });

  await pressButton(page, 'Trabalho: 1 apontamento');

  await expect(page.getByRole('button', { name: /Diego Souza/ })).toHaveText([/08:00–12:00/]);
});

test('invoice totals that failed to load offer a retry', async ({ company, openApp }) => {
  const page = await openApp(company.admin);
  await page.route('**/invoices/totals', (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openScreen(page, 'Tabs', { screen: 'FinanceTab', params: { section: 'invoices' } });

  await expect(findButton(page, 'Tentar de novo')).toBeVisible();
});

test('a payout whose work changed is refused, and shows the new amount', async ({
  company,
  openApp,
}) => {
  await createApprovedEntry(company);
  const page = await openApp(company.admin);
  await openScreen(page, 'PayoutEditor', { member_id: company.provider.id });
  await expect(findText(page, 'Trabalho aprovado')).toBeVisible();
  await page.route('**/payouts', async (route) => {
    await createApprovedEntry(company, { start: '13:00', end: '14:00' });
    await route.continue();
  });

  await pressButton(page, 'Gerar');

  await expect(findText(page, 'O trabalho a pagar mudou.')).toBeVisible();
  await expect(findText(page, /^R\$\s250,00$/)).toBeVisible();
});
