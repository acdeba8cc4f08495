import type { Tenant } from '../../api/types';

export type AccountRoutes = {
  TenantEntry: undefined;
  SignIn: undefined;
  AccessRevoked: undefined;
  NoAccess: { tenant: Tenant; email: string };
  /** With `tenant`, the new password signs in to it. */
  PasswordReset: { email: string; tenant?: Tenant };
  AcceptInvitation: { code: string } | undefined;
  /** `company` is a code or a domain. */
  OpenCompany: { company: string };
  UnsentItems: { memberId: string };
  Profile: undefined;
  NameEditor: undefined;
  PasswordEditor: undefined;
  Companies: undefined;
  Devices: undefined;
  Help: undefined;
  About: undefined;
};
