import type { ComponentType } from 'react';

import type { Role } from '../../api/types';
import { UnreadAnnouncementsCard } from '../../components/announcements/UnreadAnnouncementsCard';
import { SetupCard } from '../../components/company/SetupCard';
import { ContractProgressCard } from '../../components/contracts/ContractProgressCard';
import { MonthBalanceCard } from '../../components/finance/MonthBalanceCard';
import { HomeHeader } from '../../components/home/HomeHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { OperationTiles } from '../../components/orders/OperationTiles';
import { ProviderOrdersCard } from '../../components/orders/ProviderOrdersCard';
import { UnassignedOrdersCard } from '../../components/orders/UnassignedOrdersCard';
import { NewRequestsCard } from '../../components/requests/NewRequestsCard';
import { TodayShiftsCard } from '../../components/scheduling/TodayShiftsCard';
import { UnloggedShiftsCard } from '../../components/scheduling/UnloggedShiftsCard';
import { WorkCard } from '../../components/scheduling/WorkCard';
import { TimerCard } from '../../components/timer/TimerCard';
import { EntriesToFixCard } from '../../components/timesheets/EntriesToFixCard';
import { PendingApprovalsCard } from '../../components/timesheets/PendingApprovalsCard';
import { ProviderWeekCard } from '../../components/timesheets/ProviderWeekCard';
import { PendingStockRequestsCard } from '../../components/warehouse/PendingStockRequestsCard';
import { useMe } from '../../hooks/session/useMe';

// Each card fetches its own data, and renders nothing when it has nothing to say.
const CARDS_BY_ROLE: Record<Role, ComponentType[]> = {
  admin: [
    TimerCard,
    SetupCard,
    MonthBalanceCard,
    PendingApprovalsCard,
    OperationTiles,
    PendingStockRequestsCard,
    UnreadAnnouncementsCard,
    ContractProgressCard,
  ],
  staff: [
    TimerCard,
    NewRequestsCard,
    UnassignedOrdersCard,
    PendingApprovalsCard,
    UnreadAnnouncementsCard,
    PendingStockRequestsCard,
  ],
  provider: [
    WorkCard,
    TodayShiftsCard,
    EntriesToFixCard,
    UnloggedShiftsCard,
    UnreadAnnouncementsCard,
    ProviderWeekCard,
    ProviderOrdersCard,
  ],
};

export function HomeScreen() {
  const cards = CARDS_BY_ROLE[useMe().role];
  return (
    <Screen header={<HomeHeader />}>
      <ScrollBody>
        {cards.map((Card, index) => (
          <Card key={index} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
