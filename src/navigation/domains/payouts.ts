import { PayoutDetailScreen } from '../../screens/payouts/PayoutDetailScreen';
import { PayoutEditorScreen } from '../../screens/payouts/PayoutEditorScreen';
import { PayoutsScreen } from '../../screens/payouts/PayoutsScreen';
import { PixKeyScreen } from '../../screens/payouts/PixKeyScreen';
import { SettlementScreen } from '../../screens/payouts/SettlementScreen';
import type { Domain } from '../domain';

export const payouts: Domain = {
  screens: {
    Payouts: PayoutsScreen,
    PayoutDetail: PayoutDetailScreen,
    PayoutEditor: PayoutEditorScreen,
    PixKey: PixKeyScreen,
    Settlement: SettlementScreen,
  },
};
