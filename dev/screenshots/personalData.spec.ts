import { randomUUID } from 'node:crypto';

import { findButton, findText, openScreen, pressButton } from '../../e2e/support/actions';
import { callApi, getDate, type Member } from '../../e2e/support/api';
import { defineFlow } from './flows';

function logEntry(admin: Member, memberId: string): Promise<unknown> {
  const interval = { date: getDate(-1), start: '08:00', end: '12:00' };
  return callApi(admin, 'POST', '/time-entries', {
    client_id: randomUUID(),
    member_id: memberId,
    ...interval,
  });
}

defineFlow('deletion', async ({ company: { admin, provider }, texts, openApp, capture }) => {
  const { people, privacy, common } = texts;
  const { id } = await callApi(admin, 'POST', '/members', {
    name: 'Bruno Reis',
    email: 'bruno@example.com',
    role: 'provider',
    hourly_rate: '45.00',
  });
  await logEntry(admin, id);
  await logEntry(admin, provider.id);
  await callApi(provider, 'POST', '/me/deletion-request', { password: provider.password });

  const page = await openApp(admin);
  await openScreen(page, 'People');
  await findText(page, 'Bruno Reis').waitFor();
  await capture(page, 'admin-People-invited');
  await findText(page, 'Bruno Reis').click();
  await findText(page, people.history.title).waitFor();
  await capture(page, 'admin-PersonDetail-invited');

  await pressButton(page, common.moreActions);
  await capture(page, 'admin-PersonDetail-menu');
  await findText(page, privacy.anonymization.title).click();
  await findButton(page, privacy.anonymization.submit).waitFor();
  await capture(page, 'admin-DeletionRequestEditor-without-account');
  await page.getByLabel(privacy.request.password).fill(admin.password);
  await pressButton(page, privacy.anonymization.submit);
  await findButton(page, privacy.anonymization.submit).waitFor({ state: 'hidden' });
  await capture(page, 'admin-PersonDetail-anonymized');

  await openScreen(page, 'DeletionRequests');
  await findButton(page, privacy.requests.records.time).waitFor();
  await capture(page, 'admin-DeletionRequests-open');

  const providerPage = await openApp(provider);
  await openScreen(providerPage, 'PersonalData');
  await findButton(providerPage, privacy.own.withdraw).waitFor();
  await capture(providerPage, 'provider-PersonalData-requested');
});
