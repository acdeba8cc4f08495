import type { Page } from '@playwright/test';

import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openTab,
  pickOption,
  pressButton,
} from './support/actions';
import { callApi, getDate, type Member } from './support/api';
import { expect, test } from './support/fixtures';

function createContract(admin: Member) {
  return callApi(admin, 'POST', '/contracts', {
    customer: 'Condomínio Aurora',
    start_date: getDate(-30),
    markup_percent: '25.00',
  });
}

function findChart(page: Page) {
  return page.getByRole('img', { name: /^Gráfico do saldo/ });
}

async function openInvoiceEditor(page: Page) {
  await openTab(page, 'Financeiro');
  await chooseOption(page, 'Faturas');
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
  const { id, version } = await callApi(company.provider, 'POST', '/time-entries', {
    client_id: crypto.randomUUID(),
    contract_id: contract.id,
    date: getDate(-1),
    start: '08:00',
    end: '12:00',
  });
  await callApi(company.admin, 'POST', '/time-entries/approve', { entries: [{ id, version }] });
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
  await pressButton(page, 'Novo lançamento');
  await fillField(page, 'Valor', '684,90');
  await chooseOption(page, 'Material');
  await page.getByRole('switch', { name: 'Pago' }).click();
  await pressButton(page, 'Salvar');
  await pressButton(page, /^Material.*A pagar/);
  await pressButton(page, 'Marcar como pago hoje');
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
