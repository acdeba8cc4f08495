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

  await expect(findText(page, 'Consumido (aprovado)')).toBeVisible();
});
