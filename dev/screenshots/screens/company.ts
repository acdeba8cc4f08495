import { listRecordRoutes, listRoutes, type RoleScreens } from './specs';

export const company: RoleScreens = {
  admin: [
    ...listRoutes('Assistant', 'People', 'PersonEditor', 'CompanySettings'),
    ...listRecordRoutes(
      '/members?role=provider',
      'PersonDetail',
      'RateEditor',
      'PersonDeactivation',
    ),
    ...listRoutes('AuditLog', 'DeletionRequests'),
    ...listRecordRoutes('/audit-logs', 'AuditLogDetail'),
  ],
  provider: [
    ...listRoutes('Profile', 'NameEditor', 'PasswordEditor', 'Companies', 'Devices'),
    ...listRoutes('PersonalData', 'DeletionRequestEditor', 'Privacy', 'Help', 'About'),
    ...listRoutes('AcceptInvitation'),
    { route: 'PasswordReset', params: { email: 'diego@example.com' } },
  ],
};
