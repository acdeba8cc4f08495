import type { Page } from '@playwright/test';

import {
  fillField,
  findButton,
  findText,
  openScreen,
  openTab,
  pickOption,
  pressButton,
} from './support/actions';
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
  return { id: order.id, orderPath: `/service-orders/${order.id}` };
}

async function openOrderOffline(page: Page) {
  // Home prefetches the order and its activity after it has shown the list.
  for (const path of ['/service-orders/{id}', '/service-orders/{id}/activity'])
    await page.waitForFunction(`localStorage['@prumo/cache:v1']?.includes('"${path}"')`);
  await page.context().setOffline(true);
  await openTab(page, 'Ordens');
  await pressButton(page, /^Condomínio Aurora/);
}

test('a start, a comment and a completion made offline arrive on reconnect', async ({
  company,
  openApp,
}) => {
  const { orderPath } = await createScheduledOrder(company);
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
  const { orderPath } = await createScheduledOrder(company);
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
  const { id, orderPath } = await createScheduledOrder(company);
  await callApi(company.staff, 'POST', `${orderPath}/start`);
  await callApi(company.staff, 'POST', `${orderPath}/complete`);
  const page = await openApp(company.staff);
  await openScreen(page, 'OrderDetail', { id });

  await findText(page, '0h 00').waitFor();
  await pressButton(page, 'Mais ações');
  await pressButton(page, 'Remover o turno futuro');
  await pressButton(page, 'Remover');

  await expect(findText(page, 'Turnos futuros removidos')).toBeVisible();
  expect((await callApi(company.staff, 'GET', '/shifts')).results).toEqual([]);
});

test('staff undo a mistaken start', async ({ company, openApp }) => {
  const { id, orderPath } = await createScheduledOrder(company);
  await callApi(company.provider, 'POST', `${orderPath}/start`);
  const page = await openApp(company.staff);
  await openScreen(page, 'OrderDetail', { id });

  await pressButton(page, 'Mais ações');
  await pressButton(page, 'Desfazer início');

  await expect(findButton(page, 'Iniciar ordem')).toBeVisible();
});

test('a new location moves the future shifts of the order', async ({ company, openApp }) => {
  const { id } = await createScheduledOrder(company);
  await callApi(company.staff, 'POST', '/locations', { name: 'Torre Sul', address: 'Rua 2' });
  const page = await openApp(company.staff);
  await openScreen(page, 'OrderEditor', { id });

  await pickOption(page, 'Local', /Torre Sul/);
  await findText(page, 'Levar o turno futuro para o novo local').waitFor();
  await pressButton(page, 'Salvar');

  await expect(findText(page, 'OS 1 salva')).toBeVisible();
  const { results } = await callApi(company.staff, 'GET', '/shifts');
  expect(results).toMatchObject([{ location: { name: 'Torre Sul' } }]);
});

test.describe('a sent comment', () => {
  let page: Page;

  test.beforeEach(async ({ company, openApp }) => {
    const { id, orderPath } = await createScheduledOrder(company);
    await callApi(company.provider, 'POST', `${orderPath}/comments`, { text: 'Quadro desligado.' });
    page = await openApp(company.provider);
    await openScreen(page, 'OrderDetail', { id });
    await pressButton(page, 'Ações do comentário');
  });

  test('is corrected by its author', async () => {
    await pressButton(page, 'Editar comentário');
    await fillField(page, 'Comentário', 'Quadro religado.');
    await pressButton(page, 'Salvar');

    await expect(findText(page, /· editado$/)).toBeVisible();
    await expect(findText(page, 'Quadro religado.')).toBeVisible();
  });

  test('is removed by its author', async () => {
    await pressButton(page, 'Remover comentário');
    await pressButton(page, 'Remover');

    await expect(findText(page, 'Quadro desligado.')).toBeHidden();
  });
});
