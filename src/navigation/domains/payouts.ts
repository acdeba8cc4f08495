import { PayoutDetailScreen } from '../../screens/payouts/PayoutDetailScreen';
import { PayoutEditorScreen } from '../../screens/payouts/PayoutEditorScreen';
import { PayoutsScreen } from '../../screens/payouts/PayoutsScreen';
import { PixKeyScreen } from '../../screens/payouts/PixKeyScreen';
import { SettlementScreen } from '../../screens/payouts/SettlementScreen';
import { DeletionRequestEditorScreen } from '../../screens/privacy/DeletionRequestEditorScreen';
import { DeletionRequestsScreen } from '../../screens/privacy/DeletionRequestsScreen';
import { PersonalDataScreen } from '../../screens/privacy/PersonalDataScreen';
import { PrivacyScreen } from '../../screens/privacy/PrivacyScreen';
import type { Domain } from '../domain';

export const payouts: Domain = {
  screens: {
    Payouts: PayoutsScreen,
    PayoutDetail: PayoutDetailScreen,
    PayoutEditor: PayoutEditorScreen,
    PixKey: PixKeyScreen,
    Settlement: SettlementScreen,
    PersonalData: PersonalDataScreen,
    DeletionRequestEditor: DeletionRequestEditorScreen,
    DeletionRequests: DeletionRequestsScreen,
  },
  publicScreens: { Privacy: PrivacyScreen },
};
