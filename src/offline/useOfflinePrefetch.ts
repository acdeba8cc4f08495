import { useContractOptions } from '../hooks/contracts/useContracts';
import { useMemberOptions } from '../hooks/members/useMemberOptions';
import { useOrderOptions } from '../hooks/orders/useOrderOptions';
import { useRole } from '../hooks/session/useMe';

/** Keeps the entry form's options cached, even for a member who has never opened the form. */
export function useOfflinePrefetch(): void {
  useContractOptions();
  useOrderOptions();
  useMemberOptions(useRole().isManager);
}
