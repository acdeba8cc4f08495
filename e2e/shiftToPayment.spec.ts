import type { Page } from '@playwright/test';

import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openMoreTile,
  openTab,
  pressButton,
} from './support/actions';
import { callApi, getDate } from './support/api';
import { expect, test, type Company } from './support/fixtures';

async function bookContractShift({ admin, provider }: Company, date: string) {
  const contract = await callApi(admin, 'POST', '/contracts', {
    customer: 'Condomínio Aurora',
    start_date: getDate(-30),
    markup_percent: '25.00',
  });
  const location = await callApi(admin, 'POST', '/locations', {
    name: 'Torre Sul',
    address: 'Av. Brasil, 10',
  });
  const order = await callApi(admin, 'POST', '/service-orders', {
    customer: contract.customer,
    contract_id: contract.id,
    location_id: location.id,
  });
  await callApi(admin, 'POST', '/shifts', {
    member_id: provider.id,
    location_id: location.id,
    order_id: order.id,
    starts_at: `${date}T08:00-03:00`,
    ends_at: `${date}T13:00-03:00`,
  });
}

async function pressButtonAt(page: Page, name: string, date: string, time: string) {
  await findButton(page, name).waitFor();
  await page.clock.setFixedTime(`${date}T${time}-03:00`);
  await pressButton(page, name);
}

test('a shift becomes a paid payout and a paid invoice, right to the cent', async ({
  company,
  openApp,
}) => {
  test.slow();
  const date = getDate(-1);
  await bookContractShift(company, date);
  const providerPage = await openApp(company.provider);

  await test.step('the provider times 4h 11 of the shift', async () => {
    await expect(findButton(providerPage, /^Notificações/)).toBeVisible();
    await providerPage.clock.setFixedTime(`${date}T08:00-03:00`);
    await providerPage.reload();
    await pressButton(providerPage, /^08:00.*Torre Sul/);
    await pressButtonAt(providerPage, 'Iniciar cronômetro', date, '08:00');
    await pressButtonAt(providerPage, 'Pausa', date, '10:00');
    await pressButtonAt(providerPage, 'Retomar', date, '10:30');
    await pressButtonAt(providerPage, 'Encerrar', date, '12:41');
    await expect(findText(providerPage, 'R$ 209,17')).toBeVisible();
    await pressButton(providerPage, 'Salvar');
    await expect(findText(providerPage, /R\$\s209,17 pendente/)).toBeVisible();
  });

  const page = await openApp(company.admin);

  await test.step('the admin approves the entry', async () => {
    await pressButton(page, 'Revisar');
    await pressButton(page, 'Selecionar sem alertas');
    await pressButton(page, 'Aprovar');
    await expect(findText(page, 'Aprovações em dia')).toBeVisible();
  });

  await test.step('the admin pays it, with a fuel refund', async () => {
    await openTab(page, 'Financeiro');
    await chooseOption(page, 'Repasses');
    await pressButton(page, /Diego Souza.*R\$\s209,17/);
    await pressButton(page, 'Desconto ou acréscimo');
    await chooseOption(page, 'Acréscimo');
    await fillField(page, 'Descrição', 'Combustível');
    await fillField(page, 'Valor', '32,45');
    await pressButton(page, 'Adicionar');
    await pressButton(page, 'Gerar');
    await pressButton(page, 'Marcar como pago');
    await pressButton(page, 'Confirmar pagamento');
    await expect(findButton(page, 'Marcar como pago')).toBeHidden();
    await pressButton(page, 'Voltar');
  });

  await test.step('the admin bills it with the markup, and the customer pays', async () => {
    await openMoreTile(page, 'Contratos');
    await pressButton(page, /^Condomínio Aurora/);
    await pressButton(page, 'Faturar');
    await expect(page.getByRole('textbox', { name: 'Valor da fatura' })).toHaveValue('261,46');
    await pressButton(page, 'Salvar rascunho');
    await pressButton(page, 'Emitir fatura');
    await pressButton(page, 'Marcar como paga');
    await pressButton(page, 'Confirmar recebimento');
    await expect(findButton(page, 'Compartilhar PDF')).toBeVisible();
    await pressButton(page, 'Voltar');
  });

  await test.step('the margin counts the labor once', async () => {
    await expect(findText(page, /^R\$\s52,29$/)).toBeVisible();
    await expect(findText(page, '20,0%')).toBeVisible();
    await pressButton(page, 'Voltar');
    await pressButton(page, 'Voltar');
  });

  await test.step('the ledger holds both payments', async () => {
    await openTab(page, 'Financeiro');
    await chooseOption(page, 'Extrato');
    await expect(findButton(page, /^Fatura \d{4}-001/)).toContainText('+ R$ 261,46');
    await expect(findButton(page, /^Diego Souza.*Repasse/)).toContainText('− R$ 241,62');
    await expect(findText(page, /^R\$\s19,84$/)).toBeVisible();
  });

  await test.step('the provider opens the statement from the notification', async () => {
    await pressButton(providerPage, /^Notificações/);
    await pressButton(providerPage, /Repasse pago/);
    await expect(findText(providerPage, 'Combustível')).toBeVisible();
    await expect(findText(providerPage, /^R\$\s241,62$/)).toBeVisible();
  });
});
