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
import { API_URL, callApi } from './support/api';
import { expect, test } from './support/fixtures';

const EVENTS_URL = `${API_URL}/events`;
// Shorter than the polling interval, so that only the stream can meet it.
const LIVE_TIMEOUT_MS = 8_000;
const POLLING_TIMEOUT_MS = 25_000;

async function fillEntry(page: Page) {
  await pressButton(page, 'Registrar atividade');
  await chooseOption(page, 'Ontem');
  await pickDateTime(page, 'Início', '08:00');
  await pickDateTime(page, 'Fim', '12:00');
}

/** Both screens are open before the entry exists, and neither is refreshed by its user. */
async function logAndApproveEntry(providerPage: Page, adminPage: Page, timeout: number) {
  await openTab(adminPage, 'Horas');
  await expect(findText(adminPage, /Nenhuma hora registrada|Aprovações em dia/)).toBeVisible();
  await openTab(providerPage, 'Horas');
  await expect(findText(providerPage, 'Nenhuma hora registrada')).toBeVisible();
  await fillEntry(providerPage);
  await pressButton(providerPage, 'Salvar');
  await expect(findText(providerPage, /^Pendente$/)).toBeVisible();

  await adminPage.getByRole('checkbox', { name: /Diego Souza/ }).click({ timeout });
  await pressButton(adminPage, /^Aprovar/);

  await expect(findText(providerPage, /^Aprovado$/)).toBeVisible({ timeout });
}

async function blockEventStream(page: Page) {
  await page.route(EVENTS_URL, (route) => route.abort());
  await page.reload();
}

/** The stream replays nothing, so a push that precedes its opening is never shown. */
async function reopenEventStream(page: Page) {
  await expect(findText(page, /, Diego$/)).toBeVisible();
  await Promise.all([page.waitForResponse(EVENTS_URL), page.reload()]);
}

test('an entry and its approval cross between two phones live', async ({ company, openApp }) => {
  const pages = await Promise.all([openApp(company.provider), openApp(company.admin)]);

  await logAndApproveEntry(...pages, LIVE_TIMEOUT_MS);
});

test('they also cross by polling when the stream is blocked', async ({ company, openApp }) => {
  const pages = await Promise.all([openApp(company.provider), openApp(company.admin)]);
  await Promise.all(pages.map(blockEventStream));

  await logAndApproveEntry(...pages, POLLING_TIMEOUT_MS);
});

test('a cold start without the server opens Home and the entry form', async ({
  company,
  openApp,
}) => {
  const contract = { customer: 'Condomínio Aurora', start_date: '2020-01-01' };
  await callApi(company.admin, 'POST', '/contracts', contract);
  await callApi(company.admin, 'POST', '/announcements', { title: 'Feriado', body: 'Sem turnos.' });
  const page = await openApp(company.provider);
  await page.waitForFunction(() =>
    ['Aurora', 'Feriado'].every((text) => localStorage.getItem('@prumo/cache:v1')?.includes(text)),
  );

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(findText(page, 'Última atualização')).toBeVisible();
  await expect(findText(page, 'Feriado')).toBeVisible();
  await openTab(page, 'Horas');
  await fillEntry(page);
  await pickOption(page, 'Contrato', /Condomínio Aurora/);
  await expect(findText(page, 'R$ 200,00')).toBeVisible();
});

test('an announcement is pushed, and opening it sends the receipt', async ({
  company,
  openApp,
}) => {
  const [providerPage, adminPage] = await Promise.all([
    openApp(company.provider),
    openApp(company.admin),
  ]);
  await reopenEventStream(providerPage);
  await pressButton(providerPage, 'Notificações');
  await pressButton(providerPage, 'Ativar alertas');
  await pressButton(providerPage, 'Voltar');
  await openMoreTile(adminPage, 'Comunicados');
  await pressButton(adminPage, 'Novo comunicado');
  await fillField(adminPage, 'Título', 'Treinamento de NR-10');
  await fillField(adminPage, 'Mensagem', 'Sexta-feira, às 8h.');

  await Promise.all([
    providerPage.waitForEvent('console', (message) => message.text().includes('NR-10')),
    pressButton(adminPage, 'Publicar'),
  ]);
  await pressButton(providerPage, 'Notificações, 1 não lida');
  await pressButton(providerPage, /^Novo comunicado/);

  await expect(findText(adminPage, 'Lido por 2 de 4')).toBeVisible();
});

test('turning a kind off clears it from the badge', async ({ company, openApp }) => {
  await callApi(company.admin, 'POST', '/announcements', { title: 'Feriado', body: 'Sem turnos.' });
  const page = await openApp(company.provider);
  await pressButton(page, 'Notificações, 1 não lida');
  await pressButton(page, 'Ajustes de notificações');

  await page.getByRole('switch', { name: 'Comunicados' }).click();
  await pressButton(page, 'Voltar');
  await pressButton(page, 'Voltar');

  await expect(findButton(page, 'Notificações')).toBeVisible();
});
