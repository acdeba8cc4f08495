import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Page, Schemas } from '../../api/types';
import { useQueueItems } from '../../offline/useQueue';
import { useRuntime } from '../../runtime';
import type { EntryDraft } from '../../utils/timeEntryForm';
import {
  calculateWorkedMinutes,
  DAILY_MIN_MINUTES,
  findRateInForce,
  priceEntry,
  type EntryPrice,
} from '../../utils/timeEntryValue';
import { usePagedQuery } from '../api/usePagedQuery';
import { useContractOptions } from '../contracts/useContracts';
import { useMe } from '../session/useMe';
import { useTimeEntries } from './useTimeEntries';

type Entry = Schemas['TimeEntry'];

/** Undefined while they load, and for staff who log for someone else. */
function useVisibleRates(memberId: string): Schemas['MemberRate'][] | undefined {
  const me = useMe();
  const isOwn = memberId === me.member_id;
  const { data: rates } = usePagedQuery('/members/{id}/rates', {
    id: memberId,
    entities: ['member_rate'],
    loadAll: true,
    enabled: !isOwn && me.role === 'admin',
  });
  return isOwn ? me.rates : rates;
}

function listCachedEntries(queryClient: QueryClient): Entry[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Entry>>>({ queryKey: ['/time-entries', 'pages'] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.results);
}

function isLikelyDaily(draft: EntryDraft): boolean {
  return draft.kind ? draft.kind === 'daily' : calculateWorkedMinutes(draft) >= DAILY_MIN_MINUTES;
}

/** Looks at the stored entries (the cached ones when offline) and those queued before `clientId`. */
function useHasOtherDaily(memberId: string, date: string, clientId: string): boolean {
  const me = useMe();
  const { queryClient } = useRuntime();
  const dayQuery = useTimeEntries({ member_id: memberId, date_from: date, date_to: date });
  const items = useQueueItems<EntryDraft>('time_entry');

  const hasStoredDaily = (dayQuery.data ?? listCachedEntries(queryClient))
    .filter((entry) => entry.member_id === memberId && entry.date === date)
    .filter((entry) => entry.client_id !== clientId && entry.status !== 'rejected')
    .some((entry) => entry.kind === 'daily');
  const ownIndex = items.findIndex((item) => item.clientId === clientId);
  const hasQueuedDaily = (ownIndex < 0 ? items : items.slice(0, ownIndex))
    .filter(({ body }) => (body.member_id ?? me.member_id) === memberId && body.date === date)
    .some(({ body, state }) => state !== 'failed' && isLikelyDaily(body));
  return hasStoredDaily || hasQueuedDaily;
}

/** The price that the server is expected to give `draft`, or null when its rate is unknown. */
export function useEntryPrice(draft: EntryDraft, clientId: string): EntryPrice | null {
  const me = useMe();
  const memberId = draft.member_id ?? me.member_id;
  const rates = useVisibleRates(memberId);
  const hasOtherDaily = useHasOtherDaily(memberId, draft.date, clientId);
  const contract = useContractOptions().data?.find(({ id }) => id === draft.contract_id);

  const { date, kind = null, quantity = null } = draft;
  const minutes = calculateWorkedMinutes(draft);
  const isPieceRateUnknown = kind === 'piecework' && Boolean(draft.contract_id) && !contract;
  const pieceRate = contract?.piece_rate ?? '0';
  return useMemo(() => {
    if (!rates || isPieceRateUnknown) return null;
    const rate = findRateInForce(rates, date);
    return priceEntry({
      minutes,
      kind,
      quantity,
      hourlyRate: rate?.hourly_rate ?? '0',
      dailyRate: rate?.daily_rate ?? '0',
      pieceRate,
      hasOtherDaily,
    });
  }, [rates, isPieceRateUnknown, date, minutes, kind, quantity, pieceRate, hasOtherDaily]);
}
