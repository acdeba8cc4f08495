import {
  fillField,
  findButton,
  findText,
  openScreen,
  pressButton,
} from '../../e2e/support/actions';
import { API_URL, callApi, getDate } from '../../e2e/support/api';
import { defineFlow } from './flows';

defineFlow('sign-in', async ({ company, texts: { session, common }, openApp, capture }) => {
  const { email, password } = company.provider;
  const page = await openApp();
  await fillField(page, session.tenantEntry.field, 'volt');
  await capture(page, 'public-TenantEntry');
  await pressButton(page, session.continue);
  await fillField(page, session.email, 'diego@example.com');
  await capture(page, 'public-SignIn');

  // Failed attempts would lock the sample account, so the rest uses the new company.
  await pressButton(page, common.back);
  await fillField(page, session.tenantEntry.field, company.code);
  await pressButton(page, session.continue);
  await fillField(page, session.email, email);
  await fillField(page, session.password, 'wrong-password');
  await pressButton(page, session.signIn.submit);
  await page.getByRole('alert').waitFor();
  await capture(page, 'public-SignIn-error');

  await pressButton(page, session.signIn.forgot);
  await findButton(page, session.reset.send).waitFor();
  await capture(page, 'public-PasswordReset');
  await pressButton(page, session.reset.send);
  await pressButton(page, session.reset.submit);
  await capture(page, 'public-PasswordReset-errors');
  await pressButton(page, common.back);
  await pressButton(page, common.back);

  await callApi(company.admin, 'PATCH', `/members/${company.provider.id}`, { active: false });
  await fillField(page, session.password, password);
  await pressButton(page, session.signIn.submit);
  await findText(page, session.noAccess.title).waitFor();
  await capture(page, 'public-NoAccess');

  // The real code goes only to the mailbox.
  const { tenant } = await callApi(company.admin, 'GET', '/me');
  await page.route(`${API_URL}/auth/invitation`, (route) =>
    route.fulfill({
      json: { name: 'Bruno Reis', email: 'bruno@example.com', has_account: false, tenant },
    }),
  );
  await pressButton(page, session.invitation.open);
  await fillField(page, session.invitation.code, 'K7MQ-2XBD-9RTW');
  await capture(page, 'public-AcceptInvitation');
  await pressButton(page, session.continue);
  await findButton(page, session.invitation.accept).waitFor();
  await capture(page, 'public-AcceptInvitation-password');
});

defineFlow('lost access', async ({ company, texts: { session, common }, openApp, capture }) => {
  const page = await openApp(company.provider);
  const prefill = {
    date: getDate(-1),
    start: '08:00',
    end: '12:00',
    notes: 'Troca dos disjuntores.',
  };
  await openScreen(page, 'TimeEntryEditor', { prefill });
  await findButton(page, common.save).waitFor();
  await page.context().setOffline(true);
  await pressButton(page, common.save);
  await page.getByRole('tablist').waitFor();
  await callApi(company.admin, 'PATCH', `/members/${company.provider.id}`, { active: false });
  await page.context().setOffline(false);
  await findText(page, session.noAccess.title).waitFor();
  await capture(page, 'public-AccessRevoked');

  await findText(page, session.unsent.open).click();
  await capture(page, 'public-UnsentItems');
});
