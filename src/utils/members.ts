import { t } from 'i18next';

import type { Schemas } from '../api/types';
import type { Tone } from '../theme/theme';
import { formatCurrency } from './numbers';
import { joinDetails } from './text';

type Member = Schemas['Member'];
export type Rates = Pick<Member, 'hourly_rate' | 'daily_rate'>;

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

export function isAnonymized(member: Member): boolean {
  return member.email === '';
}

/** Null for an active person who can sign in. */
export function getMemberStatus(member: Member): { label: string; tone: Tone } | null {
  if (isAnonymized(member)) return { label: t('people.status.anonymized'), tone: 'neutral' };
  if (!member.active) return { label: t('people.status.inactive'), tone: 'neutral' };
  const status = getOpenInvitationStatus(member);
  return status && { label: t(`people.status.${status}`), tone: INVITATION_TONES[status] };
}

export function hasRate(rate: string | null): rate is string {
  return rate !== null && rate !== '0.00';
}

/** `R$ 50,00/h · R$ 300,00/dia`, without a rate of zero. */
export function describeRates(rates: Rates): string {
  const describeRate = (rate: string | null, unit: 'perHour' | 'perDay') =>
    hasRate(rate) && t(`people.rates.${unit}`, { rate: formatCurrency(rate) });
  return joinDetails(
    describeRate(rates.hourly_rate, 'perHour'),
    describeRate(rates.daily_rate, 'perDay'),
  );
}
