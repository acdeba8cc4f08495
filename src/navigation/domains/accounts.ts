import { SetupCard } from '../../components/company/SetupCard';
import { useLanguageSync } from '../../hooks/profile/useProfile';
import { AboutScreen } from '../../screens/profile/AboutScreen';
import { CompaniesScreen } from '../../screens/profile/CompaniesScreen';
import { DevicesScreen } from '../../screens/profile/DevicesScreen';
import { HelpScreen } from '../../screens/profile/HelpScreen';
import { NameEditorScreen } from '../../screens/profile/NameEditorScreen';
import { PasswordEditorScreen } from '../../screens/profile/PasswordEditorScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { AcceptInvitationScreen } from '../../screens/session/AcceptInvitationScreen';
import { NoAccessScreen } from '../../screens/session/NoAccessScreen';
import { OpenCompanyScreen } from '../../screens/session/OpenCompanyScreen';
import { PasswordResetScreen } from '../../screens/session/PasswordResetScreen';
import { UnsentItemsScreen } from '../../screens/session/UnsentItemsScreen';
import type { Domain } from '../domain';

export const accounts: Domain = {
  screens: {
    About: AboutScreen,
    Companies: CompaniesScreen,
    Devices: DevicesScreen,
    Help: HelpScreen,
    NameEditor: NameEditorScreen,
    PasswordEditor: PasswordEditorScreen,
    Profile: ProfileScreen,
  },
  publicScreens: {
    AcceptInvitation: AcceptInvitationScreen,
    NoAccess: NoAccessScreen,
    OpenCompany: OpenCompanyScreen,
    PasswordReset: PasswordResetScreen,
    UnsentItems: UnsentItemsScreen,
  },
  homeCards: { admin: [SetupCard] },
  sessionHooks: [useLanguageSync],
};
