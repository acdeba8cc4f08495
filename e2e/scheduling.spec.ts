import type { Locator, Page } from '@playwright/test';

import { HOUR_HEIGHT } from '../src/utils/calendarLayout';
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openTab,
  pickDateTime,
  pressButton,
} from './support/actions';
import { callApi, getDate } from './support/api';
import { expect, test, type Company } from './support/fixtures';

type Booking = { name: string; start: string; end: string; date?: string };

async function bookShift(company: Company, booking: Booking) {
  const { name, start, end, date = getDate() } = booking;
  const location = await callApi(company.staff, 'POST', '/locations', { name, address: 'Rua 1' });
  return callApi(company.staff, 'POST', '/shifts', {
    member_id: company.provider.id,
    location_id: location.id,
    starts_at: `${date}T${start}-03:00`,
    ends_at: `${date}T${end}-03:00`,
  });
}

async function getCenter(locator: Locator) {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** The grid renders from midnight, then scrolls to the morning, which moves every element in it. */
async function waitForGridScroll(page: Page) {
  await expect(findText(page, /^15:00$/)).toBeInViewport();
}

/** Long-presses the shift at `locationName`, and returns the point that is held. */
async function liftShift(page: Page, locationName: string) {
  await waitForGridScroll(page);
  const center = await getCenter(findButton(page, new RegExp(locationName)));
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  await findText(page, 'Solte em outro horário').waitFor();
  return center;
}

test('dragging a shift onto another is blocked with a conflict message', async ({
  company,
  openApp,
}) => {
  await bookShift(company, { name: 'Torre Sul', start: '13:00', end: '17:00' });
  const shift = await bookShift(company, { name: 'Escola Sol', start: '09:00', end: '11:00' });
  const page = await openApp(company.staff);
  await openTab(page, 'Agenda');

  const { x, y } = await liftShift(page, 'Escola Sol');
  await page.mouse.move(x, y + 7 * HOUR_HEIGHT, { steps: 4 });
  await expect(findText(page, '16:00–18:00')).toBeVisible();
  await expect(findText(page, 'Diego já tem um turno')).toBeVisible();
  await page.mouse.up();

  await expect(findText(page, /já tem um turno em Torre Sul .* das 13:00 às 17:00/)).toBeVisible();
  expect((await callApi(company.staff, 'GET', `/shifts/${shift.id}`)).start).toBe('09:00');
});

test('dragging a shift to a free column reassigns it', async ({ company, openApp }) => {
  await bookShift(company, { name: 'Escola Sol', start: '09:00', end: '11:00' });
  const page = await openApp(company.staff);
  await openTab(page, 'Agenda');

  const { y } = await liftShift(page, 'Escola Sol');
  const { x } = await getCenter(findText(page, 'Ana Lima'));
  await page.mouse.move(x, y + HOUR_HEIGHT, { steps: 4 });
  await page.mouse.up();

  await expect(findButton(page, 'Ana Lima · Escola Sol · 10:00–12:00')).toBeVisible();
});

test('dragging a shift away from the location of its order asks first', async ({
  company,
  openApp,
}) => {
  const { staff } = company;
  const shift = await bookShift(company, { name: 'Escola Sol', start: '09:00', end: '11:00' });
  const order = await callApi(staff, 'POST', '/service-orders', {
    customer: 'Colégio Sol',
    location_id: shift.location_id,
  });
  await callApi(staff, 'PATCH', `/shifts/${shift.id}`, { order_id: order.id });
  await callApi(staff, 'POST', '/locations', { name: 'Torre Sul', address: 'Rua 2' });
  const page = await openApp(staff);
  await openTab(page, 'Agenda');
  await pressButton(page, 'Por técnico');

  const { x } = await getCenter(findText(page, 'Torre Sul'));
  const { y } = await liftShift(page, 'Escola Sol');
  await page.mouse.move(x, y, { steps: 4 });
  await page.mouse.up();
  await expect(findText(page, 'A OS 1 é em outro local')).toBeVisible();
  await pressButton(page, 'Mover turno');

  await expect(findButton(page, 'Diego Souza · Torre Sul · 09:00–11:00')).toBeVisible();
});

test('tapping a free slot books a shift at a new location', async ({ company, openApp }) => {
  const page = await openApp(company.staff);
  await openTab(page, 'Agenda');
  await waitForGridScroll(page);

  const { x } = await getCenter(findText(page, 'Ana Lima'));
  const { y } = await getCenter(findText(page, '10:00'));
  await page.mouse.click(x, y + HOUR_HEIGHT / 4);
  await pressButton(page, /^Local:/);
  await pressButton(page, 'Novo local');
  await fillField(page, 'Nome do local', 'Clínica Vida');
  await fillField(page, 'Endereço', 'Av. Brasil, 10');
  await pressButton(page, 'Salvar local');
  await findButton(page, 'Local: Clínica Vida').waitFor();
  await pressButton(page, 'Salvar');

  await expect(findButton(page, 'Ana Lima · Clínica Vida · 10:00–12:00')).toBeVisible();
});

test("a provider's month view lists and counts their shifts offline", async ({
  company,
  openApp,
}) => {
  await bookShift(company, { name: 'Torre Sul', start: '13:00', end: '17:00' });
  const page = await openApp(company.provider);
  await findText(page, 'Torre Sul').waitFor();
  await page.context().setOffline(true);

  await openTab(page, 'Agenda');
  await chooseOption(page, 'Mês');

  await expect(findButton(page, /^Hoje.* 1 turno$/)).toBeVisible();
  await expect(findButton(page, /^13:00 17:00 Torre Sul/)).toBeVisible();
});

test('a past shift is logged in two taps', async ({ company, openApp }) => {
  const date = getDate(-1);
  await bookShift(company, { name: 'Torre Sul', start: '08:00', end: '12:00', date });
  const page = await openApp(company.provider);

  await pressButton(page, 'Registrar turno');
  await pressButton(page, 'Salvar');

  await expect(findText(page, 'Turnos de hoje')).toBeVisible();
  await expect(findText(page, 'Turnos sem apontamento')).toBeHidden();
  // The form closes once the entry is queued, which can be before the server has stored it.
  await expect
    .poll(() => callApi(company.provider, 'GET', '/time-entries'))
    .toMatchObject({ results: [{ date, value: '200.00' }] });
});

test('a stopped timer is kept across a restart until its entry is saved', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.provider);
  await pressButton(page, 'Iniciar');
  await pressButton(page, 'Encerrar');
  await findButton(page, 'Salvar').waitFor();

  await page.reload();
  await pressButton(page, 'Registrar');
  await pressButton(page, 'Salvar');

  await expect(findButton(page, 'Iniciar')).toBeVisible();
});

test('a timer left running past 16 hours asks for the real end', async ({ company, openApp }) => {
  const page = await openApp(company.provider);
  await page.clock.setFixedTime(`${getDate(-1)}T08:00-03:00`);
  // A clock installed in a running page cannot clear the timers that the page already set.
  await page.reload();
  await pressButton(page, 'Iniciar');
  await findText(page, 'Em andamento').waitFor();

  await page.clock.setFixedTime(`${getDate()}T07:00-03:00`);
  await page.reload();
  await pickDateTime(page, 'Hora', '12:00');
  await pressButton(page, 'Encerrar neste horário');

  await expect(findText(page, 'R$ 200,00')).toBeVisible();
});
