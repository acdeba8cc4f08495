import type { Page } from '@playwright/test';

import { fillField, findText, openScreen, openTab, pressButton } from './support/actions';
import { callApi, getDate } from './support/api';
import { expect, test, type Company } from './support/fixtures';

const LOCATION = { name: 'Bloco B', address: 'Rua das Acácias, 420' };

async function createScheduledOrder({ staff, provider }: Company) {
  const location = await callApi(staff, 'POST', '/locations', LOCATION);
  const order = await callApi(staff, 'POST', '/service-orders', {
    customer: 'Condomínio Aurora',
    location_id: location.id,
  });
  await callApi(staff, 'POST', '/shifts', {
    member_id: provider.id,
    location_id: location.id,
    order_id: order.id,
    starts_at: `${getDate(2)}T08:00:00-03:00`,
    ends_at: `${getDate(2)}T12:00:00-03:00`,
  });
  return `/service-orders/${order.id}`;
}

async function openOrderOffline(page: Page) {
  await expect(findText(page, 'Suas ordens')).toBeVisible();
  await page.context().setOffline(true);
  await openTab(page, 'Ordens');
  await pressButton(page, /^Condomínio Aurora/);
}

test('a start, a comment and a completion made offline arrive on reconnect', async ({
  company,
  openApp,
}) => {
  const orderPath = await createScheduledOrder(company);
  const page = await openApp(company.provider);
  await openOrderOffline(page);
  await pressButton(page, 'Iniciar ordem');
  await pressButton(page, 'Comentar');
  await fillField(page, 'Comentário', 'Quadro religado.');
  await pressButton(page, 'Enviar');
  await pressButton(page, 'Concluir ordem');
  await pressButton(page, 'Concluir');
  await expect(page.getByText('Na fila de envio')).toHaveCount(3);

  await page.context().setOffline(false);

  await expect(page.getByText('Na fila de envio')).toHaveCount(0);
  expect(await callApi(company.staff, 'GET', `${orderPath}/activity`)).toMatchObject({
    timeline: [{ status: 'scheduled' }, { status: 'in_progress' }, { status: 'done' }],
    comments: [{ text: 'Quadro religado.' }],
  });
});

test('a refused start stays on the order until it is discarded', async ({ company, openApp }) => {
  const orderPath = await createScheduledOrder(company);
  const page = await openApp(company.provider);
  await openOrderOffline(page);
  await pressButton(page, 'Iniciar ordem');
  await callApi(company.staff, 'POST', `${orderPath}/cancel`);

  await page.context().setOffline(false);
  await expect(findText(page, 'Esta ordem foi cancelada.')).toBeVisible();
  await pressButton(page, 'Descartar');
  await page.getByRole('dialog').getByRole('button', { name: 'Descartar' }).click();

  await expect(findText(page, 'Esta ordem foi cancelada.')).toBeHidden();
});

test('the future shifts of a completed order are removed from its menu', async ({
  company,
  openApp,
}) => {
  const orderPath = await createScheduledOrder(company);
  await callApi(company.staff, 'POST', `${orderPath}/start`);
  const { order_id } = await callApi(company.staff, 'POST', `${orderPath}/complete`);
  const page = await openApp(company.staff);
  await openScreen(page, 'OrderDetail', { id: order_id });

  await findText(page, '0h 00').waitFor();
  await pressButton(page, 'Mais ações');
  await pressButton(page, 'Remover o turno futuro');
  await pressButton(page, 'Remover');

  await expect(findText(page, 'Turnos futuros removidos')).toBeVisible();
  expect((await callApi(company.staff, 'GET', '/shifts')).results).toEqual([]);
});
