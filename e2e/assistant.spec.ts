import { randomUUID } from 'node:crypto';

import { fillField, findText, pressButton } from './support/actions';
import { callApi, getDate } from './support/api';
import { expect, test } from './support/fixtures';

test('acceptance 12: a provider who asks for the cash flow is declined', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.provider);
  await pressButton(page, 'Assistente');
  await fillField(page, 'Pergunte sobre seu trabalho', 'Qual o fluxo de caixa da empresa?');
  await pressButton(page, 'Enviar pergunta');

  await expect(findText(page, 'Seu perfil não tem permissão')).toBeVisible();
});

test('a reference in an answer opens its record', async ({ company, openApp }) => {
  await callApi(company.admin, 'POST', '/contracts', {
    customer: 'Torre Sul',
    start_date: getDate(),
  });
  const page = await openApp(company.admin);
  await pressButton(page, 'Assistente');
  await pressButton(page, 'Como estão os contratos?');
  await pressButton(page, /^Torre Sul/);

  await expect(page.getByRole('heading', { name: 'Torre Sul' })).toBeVisible();
});

test('"See all" under pending hours opens the pending entries', async ({ company, openApp }) => {
  for (let dayOffset = -7; dayOffset < 0; dayOffset += 1) {
    const entry = {
      client_id: randomUUID(),
      date: getDate(dayOffset),
      start: '08:00',
      end: '12:00',
    };
    await callApi(company.provider, 'POST', '/time-entries', entry);
  }
  const page = await openApp(company.provider);
  await pressButton(page, 'Assistente');
  await pressButton(page, 'Quais horas estão pendentes?');
  await pressButton(page, /^Ver todos/);

  await expect
    .poll(() => page.evaluate('navigationRef.getCurrentRoute()'))
    .toMatchObject({ name: 'TimeEntries', params: { status: 'pending' } });
});
