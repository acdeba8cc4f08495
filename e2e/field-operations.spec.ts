import { fillField, findText, pickOption, pressButton } from './support/actions';
import { callApi, getDate } from './support/api';
import { expect, test } from './support/fixtures';

test('a request becomes an order, a shift, a stock request, an entry and a done order', async ({
  company,
  openApp,
}) => {
  // Three apps run at once, which can take most of the default timeout on a busy machine.
  test.slow();
  const { admin, staff, provider } = company;
  await callApi(admin, 'POST', '/locations', { name: 'Sala 2', address: 'Rua do Sol, 18' });
  const contract = await callApi(admin, 'POST', '/contracts', {
    customer: 'Manutenção Vida',
    start_date: getDate(-30),
  });
  const item = await callApi(admin, 'POST', '/stock-items', {
    sku: 'CP-35',
    name: 'Capacitor',
    unit: 'un',
  });
  await callApi(admin, 'POST', '/stock-movements', { item_id: item.id, type: 'in', qty: '5' });
  const [staffPage, providerPage, adminPage] = await Promise.all([
    openApp(staff),
    openApp(provider),
    openApp(admin),
  ]);

  await test.step('staff record the call, convert it and schedule a technician', async () => {
    await pressButton(staffPage, 'Novo chamado');
    await fillField(staffPage, 'Cliente', 'Clínica Vida');
    await fillField(staffPage, 'O que o cliente precisa', 'Ar-condicionado sem gelar');
    await pressButton(staffPage, 'Salvar');
    await pressButton(staffPage, 'Converter em OS');
    await pickOption(staffPage, 'Local', /Sala 2/);
    await pickOption(staffPage, 'Contrato', /Manutenção Vida/);
    await pressButton(staffPage, 'Criar ordem');
    await pressButton(staffPage, 'Agendar técnico');
    await pickOption(staffPage, 'Técnico', /Diego Souza/);
    await pressButton(staffPage, 'Salvar');
    await expect(findText(staffPage, /^Agendada$/)).toBeVisible();
  });

  await test.step('the technician starts the order and requests material', async () => {
    await pressButton(providerPage, /^Clínica Vida Agendada/);
    await pressButton(providerPage, 'Iniciar ordem');
    await pressButton(providerPage, 'Pedir material');
    await pickOption(providerPage, 'Item', /Capacitor/);
    await fillField(providerPage, 'Quantidade', '2');
    await pressButton(providerPage, 'Enviar pedido');
  });

  await test.step('the admin approves the material', async () => {
    await pressButton(adminPage, /^Pedidos de material/);
    await pressButton(adminPage, 'Aprovar');
    await expect(findText(adminPage, 'Nenhum pedido pendente')).toBeVisible();
  });

  await test.step('the technician logs the hours and completes the order', async () => {
    await pressButton(providerPage, 'Apontar horas');
    await pressButton(providerPage, 'Salvar');
    await pressButton(providerPage, 'Concluir ordem');
    await pressButton(providerPage, 'Concluir');
  });

  await expect(findText(staffPage, /^Concluída$/)).toBeVisible();
  await expect(findText(staffPage, /^2\sun$/)).toBeVisible();
  const entries = await callApi(admin, 'GET', '/time-entries');
  expect(entries.results).toMatchObject([{ member_id: provider.id, contract_id: contract.id }]);
});
