import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

import {
  chooseOption,
  fillField,
  findText,
  openTab,
  pickDateTime,
  pickOption,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { launchWithLink } from './support/links';
import { receiveMail } from './support/mail';

const PASSWORD = 'nivel-de-bolha-31';

test('a new company goes from create_tenant to its first approved entry', async ({ openApp }) => {
  test.slow();
  const code = `clima-${randomBytes(4).toString('hex')}`;
  const adminEmail = `carlos@${code}.example.com`;
  const providerEmail = `bruno@${code}.example.com`;
  const [admin, provider] = await Promise.all([
    openApp(),
    openApp(),
    promisify(execFile)('dev/scripts/python.sh', [
      'server/manage.py',
      'create_tenant',
      `--code=${code}`,
      '--name=Clima Norte',
      '--admin-name=Carlos Nunes',
      `--admin-email=${adminEmail}`,
    ]),
  ]);

  await test.step('the admin accepts by code', async () => {
    await pressButton(admin, 'Tenho um convite');
    await fillField(admin, 'Código do convite', (await receiveMail(adminEmail)).code);
    await pressButton(admin, 'Continuar');
    await fillField(admin, 'Crie uma senha', PASSWORD);
    await pressButton(admin, 'Aceitar convite');
  });

  await test.step('the admin brands the company', async () => {
    await pressButton(admin, /^Aplique sua marca/);
    await chooseOption(admin, 'Laranja');
    const fileChooser = admin.waitForEvent('filechooser');
    await pressButton(admin, 'Escolher imagem');
    await (await fileChooser).setFiles('assets/icon.png');
    await expect(findText(admin, 'Logotipo salvo')).toBeVisible();
    await pressButton(admin, 'Salvar');
  });

  await test.step('the admin adds a contract and invites a provider', async () => {
    await pressButton(admin, /^Cadastre um contrato/);
    await fillField(admin, 'Cliente', 'Condomínio Aurora');
    await pressButton(admin, 'Salvar');
    await pressButton(admin, /^Convide a equipe/);
    await fillField(admin, 'Nome', 'Bruno Reis');
    await fillField(admin, 'E-mail', providerEmail);
    await fillField(admin, 'Valor da hora', '50');
    await pressButton(admin, 'Enviar convite');
    await expect(findText(admin, '3 de 4 concluídos')).toBeVisible();
  });

  await test.step('the provider accepts by link', async () => {
    await provider.goto((await receiveMail(providerEmail)).link);
    const appUrl = await provider.getByRole('link', { name: 'Abrir no app' }).getAttribute('href');
    await launchWithLink(provider, new URL(appUrl!).searchParams.toString());
    await fillField(provider, 'Crie uma senha', PASSWORD);
    await pressButton(provider, 'Aceitar convite');
  });

  await test.step('the provider logs work', async () => {
    await pressButton(provider, 'Registrar atividade');
    await pickDateTime(provider, 'Início', '08:00');
    await pickDateTime(provider, 'Fim', '12:00');
    await pickOption(provider, 'Contrato', 'Condomínio Aurora');
    await pressButton(provider, 'Salvar');
    await openTab(provider, 'Horas');
  });

  await test.step('the admin approves it', async () => {
    await openTab(admin, 'Horas');
    await admin.getByRole('checkbox', { name: /^Selecionar Bruno Reis/ }).click();
    await pressButton(admin, /^Aprovar/);
  });

  await expect(findText(provider, /^Aprovado$/)).toBeVisible();
  await expect(findText(provider, 'R$ 200,00')).toBeVisible();
});
