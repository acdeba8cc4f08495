import { fillField, findText, pressButton } from '../../../e2e/support/actions';
import { callApi } from '../../../e2e/support/api';
import {
  listRecordRoutes,
  listRoutes,
  type RoleScreens,
  type Scene,
  type ScreenSpec,
} from './specs';

const PROVIDERS_PATH = '/members?role=provider';

/** Clears the stored history afterwards, so that every variant starts from an empty one. */
function buildConversation(...questions: string[]): ScreenSpec {
  async function askQuestions({ page, member, texts }: Scene): Promise<void> {
    for (const question of questions) {
      await fillField(page, texts.assistant.placeholder, question);
      const answer = page.waitForResponse(
        (response) =>
          response.url().endsWith('/assistant') && response.request().method() === 'POST',
      );
      await pressButton(page, texts.assistant.send);
      await answer;
    }
    await callApi(member, 'DELETE', '/assistant/messages');
  }
  return { route: 'Assistant', step: { name: 'conversation', run: askQuestions } };
}

export const company: RoleScreens = {
  admin: [
    ...listRoutes('Assistant', 'People', 'PersonEditor', 'CompanySettings'),
    buildConversation(
      'Como está o caixa este mês?',
      'Quais faturas estão vencidas?',
      'Aprove as horas',
    ),
    {
      route: 'PersonEditor',
      step: {
        name: 'errors',
        run: ({ page, texts }) => pressButton(page, texts.people.invitation.send),
      },
    },
    ...listRecordRoutes(PROVIDERS_PATH, 'PersonDetail', 'RateEditor', 'PersonDeactivation'),
    {
      route: 'PersonDetail',
      listPath: `${PROVIDERS_PATH}&search=Albuquerque`,
      step: { name: 'long-name', run: ({ page }) => findText(page, 'Albuquerque').waitFor() },
    },
    ...listRoutes('AuditLog', 'DeletionRequests', 'DeletionRequestEditor'),
    ...listRecordRoutes('/audit-logs?entity=time_entry', 'AuditLogDetail'),
    {
      route: 'PersonDeactivation',
      listPath: PROVIDERS_PATH,
      step: {
        name: 'confirmation',
        run: ({ page, texts }) => pressButton(page, texts.people.deactivation.action),
      },
    },
  ],
  staff: [...listRoutes('People'), ...listRecordRoutes(PROVIDERS_PATH, 'PersonDetail')],
  provider: [
    ...listRoutes('Profile', 'NameEditor', 'PasswordEditor', 'Companies', 'Devices'),
    ...listRoutes('PersonalData', 'DeletionRequestEditor', 'Privacy', 'Help', 'About'),
    buildConversation('Quais horas estão pendentes?', 'E o fluxo de caixa da empresa?'),
    { route: 'OpenCompany', params: { company: 'clima' } },
    { route: 'OpenCompany', params: { company: 'unknown' } },
    {
      route: 'Profile',
      step: {
        name: 'sign-out',
        run: ({ page, texts }) => pressButton(page, texts.session.signOut.action),
      },
    },
  ],
};
