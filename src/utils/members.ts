import { t } from 'i18next';

import type { Schemas } from '../api/types';
import type { Tone } from '../theme/theme';
import { formatCurrency } from './numbers';
import { joinDetails } from './text';

type Member = Schemas['Member'];

export const ROLES = ['provider', 'staff', 'admin'] as const;

const INVITATION_TONES = {
  sending: 'warning',
  sent: 'warning',
  expired: 'danger',
  revoked: 'neutral',
} as const;

/** The state of the invitation while an active person has not accepted it. */
export function getOpenInvitationStatus({ active, invitation_status: status }: Member) {
  return active && status !== 'accepted' ? status : null;
}

/** Null for an active person who can sign in. */
export function getMemberStatus(member: Member): { label: string; tone: Tone } | null {
  if (!member.active) return { label: t('people.status.inactive'), tone: 'neutral' };
  const status = getOpenInvitationStatus(member);
  return status && { label: t(`people.status.${status}`), tone: INVITATION_TONES[status] };
}

/** `R$ 50,00/h · R$ 300,00/dia`, without a rate of zero. */
export function describeRates(rates: Pick<Member, 'hourly_rate' | 'daily_rate'>): string {
  const describeRate = (rate: string | null, unit: 'perHour' | 'perDay') =>
    rate && rate !== '0.00' && t(`people.rates.${unit}`, { rate: formatCurrency(rate) });
  return joinDetails(
    describeRate(rates.hourly_rate, 'perHour'),
    describeRate(rates.daily_rate, 'perDay'),
  );
}
